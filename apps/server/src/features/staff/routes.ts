import type { Feature } from '../../platform/http/feature';
import { staffLibrary } from './library/routes';
import { staffModeration } from './moderation/routes';
import { staffVideo } from './video/routes';

export const staff: Feature = async (app, platform) => {
  for (const part of [staffLibrary, staffVideo, staffModeration]) await app.register(part, { ...platform });
};
