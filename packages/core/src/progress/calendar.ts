// Dates are "2027-01-31" strings. Sums are done in UTC, where every day is 24 hours long.
export const DAY_MS = 86_400_000;

export function utcDateOf(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** The date on the device's own calendar. */
export function localDateOf(instant: Date): string {
  return utcDateOf(new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function shiftDate(date: string, days: number): string {
  return utcDateOf(new Date(Date.parse(date) + days * DAY_MS));
}

export function mondayOf(date: string): string {
  return shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));
}
