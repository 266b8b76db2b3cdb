import type { Feature } from '../platform/http/feature';
import { auth } from './auth/routes';
import { help } from './coach/help-routes';
import { media } from './media/routes';
import { meta } from './meta/routes';
import { webApps } from './meta/web-apps';
import { profile } from './profile/routes';
import { sessions } from './sessions/routes';
import { staff } from './staff/routes';

// prettier-ignore
export const FEATURES: Feature[] = [
  auth,
  help,
  media,
  meta,
  profile,
  sessions,
  staff,
  webApps,
];
