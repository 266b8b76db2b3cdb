// Chromium passes a write to the other tabs' copies of localStorage a moment after it is made.
const SETTLE_MS = 50;

/** Tabs share their storage, so they take turns. Plain HTTP, as with --lan, has no locks. */
export function exclusively<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
  if (!navigator.locks) return task();
  return new Promise((resolve, reject) => {
    void navigator.locks.request(key, async () => {
      await task().then(resolve, reject);
      await new Promise((settled) => setTimeout(settled, SETTLE_MS));
    });
  });
}
