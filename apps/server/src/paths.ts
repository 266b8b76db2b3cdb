import { fileURLToPath } from 'node:url';

// This file is as deep as dist/cli.mjs, so these hold in the source and in the bundle.
const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const PATHS = {
  migrations: fromHere('../migrations'),
  phoneApp: fromHere('../../mobile/dist'),
  staffArea: fromHere('../../admin/dist'),
  starterClips: fromHere('../../../content/clips'),
};
