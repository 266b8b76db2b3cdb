import type { Feature } from '../platform/http/feature';
import { auth } from './auth/routes';
import { catalogue } from './catalogue/routes';
import { chat } from './chat/routes';
import { help } from './coach/help-routes';
import { coach } from './coach/routes';
import { generation } from './generation/routes';
import { feed } from './feed/routes';
import { media } from './media/routes';
import { meta } from './meta/routes';
import { webApps } from './meta/web-apps';
import { notices } from './notices/routes';
import { profile } from './profile/routes';
import { reports } from './reports/routes';
import { personalRoutines } from './routines/routes';
import { sessions } from './sessions/routes';
import { staff } from './staff/routes';

// prettier-ignore
export const FEATURES: Feature[] = [
  auth,
  catalogue,
  chat,
  feed,
  coach,
  generation,
  help,
  media,
  meta,
  notices,
  personalRoutines,
  profile,
  reports,
  sessions,
  staff,
  webApps,
];
