import { EQUIPMENT_LABELS, GOAL_LABELS, LIMITS, LOCATION_LABELS } from '@veteran-fitness/core/contract';
import type { Situation } from '@veteran-fitness/core/contract';
import { validOptions, type Candidates } from '@veteran-fitness/core/generation';
import { sessionWindow } from '@veteran-fitness/core/ranking';
import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import type { WorkoutOption } from '@veteran-fitness/core/schemas/coach';
import { z } from 'zod';
import { roomAfter, tokensIn, type ModelMessage } from '../../platform/model';

const USUAL_REST_SEC = 15;

export const REPLY_SCHEMA = z.toJSONSchema(
  z.object({
    options: z
      .array(z.object({ title: z.string(), exercise_ids: z.array(z.int()), rest_sec: z.int() }))
      .max(LIMITS.generatedOptions),
  }),
  // zod's bounds on a safe integer would only swell the grammar that the model's server compiles.
  { override: ({ jsonSchema }) => void (delete jsonSchema.minimum, delete jsonSchema.maximum) },
);

// Not every server enforces the schema, and one bad value should not cost the member the other options.
const lenientReply = z.object({
  options: z.array(
    z
      .object({
        title: z.string().catch(''),
        exercise_ids: z.array(z.union([z.number(), z.string()]).catch('')),
        rest_sec: z.number().catch(USUAL_REST_SEC),
      })
      .catch({ title: '', exercise_ids: [], rest_sec: 0 }),
  ),
});

export interface Prompt {
  messages: ModelMessage[];
  /** By the number that the model knows each by. With UUIDs, three long workouts would not fit in a reply. */
  offered: Map<string, Exercise>;
}

/** All that the model is told about a member, besides what they type. */
export function describeSituation({ equipment, location, goals, session_minutes }: Situation): string {
  return [
    `Equipment: ${equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ')}.`,
    `Place: ${LOCATION_LABELS[location]}.`,
    `Goals: ${goals.map((goal) => GOAL_LABELS[goal]).join(', ')}.`,
    `Session length: ${session_minutes} minutes.`,
  ].join(' ');
}

function instructions(sessionMinutes: number, [...sample]: Exercise[]): string {
  const { min_sec, max_sec } = sessionWindow(sessionMinutes);
  const usualSec = sample.sort((a, b) => a.duration_sec - b.duration_sec)[sample.length >> 1]!.duration_sec;
  // Small models can count, but not add up.
  const count = Math.max(2, Math.round((sessionMinutes * 60) / (usualSec + USUAL_REST_SEC)));
  return `You plan safe workouts for military veterans, many of them older or injured.
Make ${LIMITS.generatedOptions} different workouts from the listed exercises only. Each has a gentle warm-up, main work and a gentle wind-down.
Each must last ${min_sec} to ${max_sec} seconds with its rests: about ${count} ids. Repeat ids to make rounds.
Answer with JSON only, in this shape:
{"options":[{"title":"Short title","exercise_ids":[1,2,3],"rest_sec":${USUAL_REST_SEC}}]}
Exercises, best fit first (id|title|category|difficulty|seconds|equipment|places):`;
}

/** Lists as many of the candidates as fit the context. There must be at least one. */
export function promptFor({ ranking: { situation }, exercises }: Candidates, goalText: string): Prompt {
  const lines = [instructions(situation.session_minutes, exercises.slice(0, LIMITS.routineItems))];
  const request = describeSituation(situation) + (goalText && `\nIn my own words: ${goalText}`);
  const offered = new Map<string, Exercise>();
  let room = roomAfter(lines[0]!, request);
  for (const exercise of exercises) {
    const { title, category, difficulty, duration_sec, equipment, locations } = exercise;
    const id = String(offered.size + 1);
    const name = title.replace(/[\s|]+/g, ' ');
    const line = [
      id,
      name,
      category,
      difficulty,
      duration_sec,
      equipment.join(' '),
      locations.join(' '),
    ].join('|');
    room -= tokensIn(`${line}\n`);
    if (room < 0) break;
    lines.push(line);
    offered.set(id, exercise);
  }
  return {
    offered,
    messages: [
      { role: 'system', content: lines.join('\n') },
      { role: 'user', content: request },
    ],
  };
}

/** Models wrap JSON in fences and pleasantries. */
function jsonIn(reply: string): unknown {
  try {
    return JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
}

export function optionsIn(reply: string, { offered }: Prompt, sessionMinutes: number): WorkoutOption[] {
  const drafts = (lenientReply.safeParse(jsonIn(reply)).data?.options ?? []).map(
    ({ title, exercise_ids, rest_sec }) => ({
      title,
      items: exercise_ids.map((id) => ({ id: String(id), rest_sec })),
    }),
  );
  return validOptions(drafts, offered, sessionMinutes);
}
