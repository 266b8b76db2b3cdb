#!/usr/bin/env node
import manifest from '../package.json' with { type: 'json' };
import { serve } from './commands/serve';
import { staff } from './commands/staff';
import { StartError } from './platform/errors';

const USAGE = `Usage:
  veteran-fitness                   try it on this machine
  veteran-fitness --lan             also open it to phones on this network
  veteran-fitness serve             run it for real members
  veteran-fitness staff EMAIL ROLE  make someone a curator, a moderator, or a member again

Settings are environment variables, such as PORT and DATA_DIR. docs/production.md lists them.`;

async function run(args: string[]): Promise<void> {
  const [command, email = '', role = ''] = args;
  if (command === 'staff' && args.length === 3) return staff(email, role);
  switch (args.join(' ')) {
    case '':
      return serve('local');
    case '--lan':
      return serve('lan');
    case 'serve':
      return serve('production');
    case '--version':
      return console.log(manifest.version);
    case '--help':
    case '-h':
      return console.log(USAGE);
    default:
      throw new StartError(USAGE);
  }
}

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
