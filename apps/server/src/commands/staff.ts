import { cleanEmail, emailProblem, ROLES } from '@veteran-fitness/core/contract';
import { setRole } from '../features/profile/queries';
import { StartError } from '../platform/errors';
import { openPlatform } from '../platform/platform';
import { readSettings, requireSettings } from '../platform/settings';

export async function staff(typedEmail: string, typedRole: string): Promise<void> {
  const problem = emailProblem(typedEmail);
  if (problem) throw new StartError(problem);
  const role = ROLES.find((known) => known === typedRole.toLowerCase());
  if (!role) throw new StartError(`ROLE must be one of ${ROLES.join(', ')}.`);
  const settings = readSettings('production', process.env);
  requireSettings(settings, ['DATABASE_URL']);

  const email = cleanEmail(typedEmail);
  const platform = await openPlatform(settings);
  await setRole(platform.db, email, role).finally(platform.close);
  console.log(`${email} is now a ${role}.`);
}
