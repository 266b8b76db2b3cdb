import { buildStale } from './lib/build-stale';

if (!buildStale()) process.exit(1);
