import { findRoutine, prepareCatalogue, type PreparedCatalogue } from '@veteran-fitness/core/ranking';
import { sha256, type Caller } from '../../platform/callers';
import type { Database } from '../../platform/database/connection';
import { readCatalogue } from './queries';

export interface CurrentCatalogue {
  /** For `rankCatalogue`, `findExercise` and `resolveItems`. It holds no personal routines. */
  prepared: PreparedCatalogue;
  /** The body of `GET /catalogue`. */
  json: Buffer;
  etag: string;
}

const cache = new WeakMap<Database, { version: string; loading: Promise<CurrentCatalogue> }>();

async function load(db: Database): Promise<CurrentCatalogue> {
  const { exercises, routines } = await readCatalogue(db);
  const prepared = prepareCatalogue({ exercises, routines });
  const json = JSON.stringify({
    exercises,
    routines: routines.filter(({ id }) => findRoutine(prepared, id)),
  });
  // From the content, so that editing a draft makes no phone download again. Weak, as the body may be compressed.
  return { prepared, json: Buffer.from(json), etag: `W/"${sha256(json)}"` };
}

/**
 * What members can see, loaded once per process and version. The version came with the caller's token, so a
 * change made through any process shows on the next request, at no extra query. Pass the platform's `db`,
 * and call it outside any transaction.
 */
export function currentCatalogue(
  db: Database,
  { catalogue_version }: Pick<Caller, 'catalogue_version'>,
): Promise<CurrentCatalogue> {
  const cached = cache.get(db);
  if (cached?.version === catalogue_version) return cached.loading;

  const loading = load(db);
  cache.set(db, { version: catalogue_version, loading });
  loading.catch(() => cache.delete(db));
  return loading;
}
