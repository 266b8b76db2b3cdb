/** A phone runs one copy of the app, so nothing else can touch its storage. */
export function exclusively<Result>(_key: string, task: () => Promise<Result>): Promise<Result> {
  return task();
}
