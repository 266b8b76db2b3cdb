import { spawnSync } from 'node:child_process';

const QUIET_TOOLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of our own fixed commands in view of the user, and says whether it succeeded. */
export function run(command: string, env: Record<string, string> = {}): boolean {
  const options = { stdio: 'inherit', shell: true, env: { ...process.env, ...QUIET_TOOLS, ...env } } as const;
  return spawnSync(command, options).status === 0;
}
