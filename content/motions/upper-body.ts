// Arm and trunk movements that are the same seated or standing.
import { arm, arms, hand, type ArmPose, type Pose } from '../animation/pose';
import { bothSides, hold, move, type Step } from '../animation/timeline';
import { armsCrossed, repetition, stretch, thereAndBack } from './stances';

export const armRepetition = (
  stance: Pose,
  rest: ArmPose,
  effort: ArmPose,
  trunk: Partial<Pose> = {},
): Step[] => repetition({ ...stance, ...arms(rest) }, { ...stance, ...trunk, ...arms(effort) });

export const curl = (stance: Pose, out: number, from = 12): Step[] =>
  armRepetition(
    stance,
    arm({ out, elbow: from, palm: 80, grip: 0.9 }),
    arm({ forward: 8, out, elbow: 128, palm: 85, grip: 0.9 }),
  );

export function pullApart(stance: Pose): Step[] {
  const holding = (x: number, z: number): ArmPose =>
    hand('chest', [x, -5, z], [0, -1, 0], { elbow: [1, -0.6, -0.3], grip: 0.9 });
  const rest = { ...stance, ...arms(holding(19, 57)), hunch: 1 };
  const halfway = { ...stance, ...arms(holding(44, 51)) };
  const apart = { ...stance, ...arms(holding(67, 27)), hunch: -2, bend: -3 };
  return [move(2.25, halfway, apart), hold(1), move(2.25, halfway, rest), hold(0.5)];
}

export function overheadPress(stance: Pose, grip: number): Step[] {
  const pressing = (x: number, y: number): ArmPose =>
    hand('chest', [x, y, 9], [0, 0, 1], { elbow: [1, -0.7, 0.25], grip });
  return armRepetition(stance, pressing(42, 19), pressing(25, 64));
}

export const chestStretch = (rest: Pose): Step[] =>
  stretch(rest, {
    ...rest,
    bend: -11,
    nod: -2,
    hunch: -2.5,
    ...arms(arm({ out: 62, forward: -20, roll: 55, palm: 35, elbow: 12, grip: 0.05 })),
  });

export function trunkTurns(stance: Pose, turn: number): Step[] {
  const rest = { ...stance, ...armsCrossed };
  // The same arm stays on top for both turns.
  return [-1, 1].flatMap((side) =>
    thereAndBack(rest, { ...rest, turn: turn * side, twist: 36 * side, headTurn: 18 * side }),
  );
}

export function sideBends(rest: Pose, shift: number): Step[] {
  const armOut = { ...rest, rightArm: arm({ out: 85, forward: 12, roll: 45, elbow: 18 }) };
  const over = {
    ...rest,
    x: -shift,
    sideBend: -27,
    headTilt: -5,
    rightArm: arm({ out: 160, forward: 14, roll: 85, elbow: 35, grip: 0.1 }),
  };
  return bothSides([move(2.75, armOut, over), hold(1.75), move(2.75, armOut, rest), hold(0.25)]);
}

/** Four seconds in and six out. */
export const breath = (rest: Pose, lifted: ArmPose): Step[] => [
  move(4, { ...rest, ...arms(lifted), bend: -6, nod: -5, shrug: 0.6 }),
  move(6, rest),
];
