import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { shiftDate } from '@veteran-fitness/core/progress';
import { bodyOf, button, expect, heading, type Member, type TestServer } from '.';
import { addRoutine } from './content';

export const TODAY = '2026-06-10';
export const MINUTE = 60_000;

/** Puts the browser at noon on TODAY, on a clock that the test can move. */
export const installClock = (page: Page) => page.clock.install({ time: `${TODAY}T12:00:00` });

/** Three exercises of 170 seconds with two rests of 15: nine minutes. They have no clips. */
export function addNineMinuteRoutine(
  server: TestServer,
  titles = ['Arm Circles', 'Seated March', 'Calf Raises'],
) {
  const steps = titles.map((title, position) => ({
    title,
    category: 'mobility' as const,
    duration_sec: 170,
    rest_sec: position < 2 ? 15 : 0,
  }));
  return addRoutine(server, 'Nine Minutes', ...steps);
}

export async function logSession(member: Member, daysAgo: number, changes = {}) {
  const local_date = shiftDate(TODAY, -daysAgo);
  const session = { client_id: randomUUID(), local_date, started_at: `${local_date}T09:00:00Z`, minutes: 10 };
  bodyOf(
    await member.post('/sessions', { ...session, completed: true, title: 'Earlier workout', ...changes }),
  );
}

export const sessionsOf = async (member: Member) => bodyOf(await member.get('/sessions')).items;

export const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function startNineMinutes(page: Page) {
  await button(page, 'Start Nine Minutes').click();
  await expect(button(page, 'Pause')).toBeVisible();
}

export async function finishNineMinutes(page: Page) {
  await startNineMinutes(page);
  await page.clock.fastForward(9 * MINUTE);
  await expect(heading(page, 'Workout complete')).toBeVisible();
}
