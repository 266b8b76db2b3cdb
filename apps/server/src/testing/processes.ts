import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PATHS } from '../paths';
import { SETTING_NAMES, type Environment } from '../platform/settings';
import { visitor } from './client';

export interface ProcessOptions {
  /** Usually holds a test database's `env`. */
  env: Environment;
  args?: string[];
  /** Runs dist/cli.mjs, which starts sooner but must have been built, in place of the source. */
  built?: boolean;
}

/** Runs the command line in a process of its own, with none of this shell's settings. */
export function runCommand({ env, args = [], built = false }: ProcessOptions) {
  const program = built ? 'dist/cli.mjs' : process.env.TEST_BUNDLE;
  const inherited = Object.entries(process.env).filter(([name]) => !SETTING_NAMES.includes(name));
  const child = spawn(
    process.execPath,
    [...(program ? [program] : ['--import', 'tsx', 'src/cli.ts']), ...args],
    {
      cwd: join(PATHS.migrations, '..'),
      env: { ...Object.fromEntries(inherited), PORT: '0', ...env },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return { code: code as number | null, output };
  });
  return { child, exited, output: () => output };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** A real server process with the starter library. Resolves once it listens. */
export async function spawnServer(options: ProcessOptions) {
  const { child, exited, output } = runCommand(options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = output().match(/http:\/\/127\.0\.0\.1:\d+(?=\D)/);
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address[0]);
    });
    void exited.then(() => reject(new Error(`The server stopped:\n${output()}`)));
  });

  return {
    ...visitor(url),
    pid: child.pid!,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
