import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@veteran-fitness/core/workout';
import { exclusively } from './exclusively';

/** Every cached row starts with this, whatever its version or member. */
export const CACHE_PREFIX = 'cache.';
// At up to three bytes each this keeps a row under 1 MB. Android cannot read back one of about 2 MB.
const ROW_CHARACTERS = 300_000;

let lastCacheTask: Promise<unknown> = Promise.resolve();

/** A cached value spans rows, so tasks on the cache take turns. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastCacheTask.then(task);
  lastCacheTask = result.catch(() => undefined);
  return result;
}

async function rowKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeRows(prefix: string, except?: string): Promise<void> {
  const keys = (await rowKeys(prefix)).filter((key) => !except || !key.startsWith(except));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function toRows(key: string, value: string): [string, string][] {
  const rows: [string, string][] = [];
  for (let start = 0; start < value.length;) {
    let end = start + ROW_CHARACTERS;
    // Half of an emoji would not survive the trip to native storage.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    rows.push([`${key}#${String(rows.length).padStart(3, '0')}`, value.slice(start, end)]);
    start = end;
  }
  return rows;
}

async function readValues(prefix: string): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  for (const [rowKey, part] of await AsyncStorage.multiGet((await rowKeys(prefix)).sort())) {
    const key = rowKey.slice(0, rowKey.lastIndexOf('#'));
    values.set(key, (values.get(key) ?? '') + (part ?? ''));
  }
  return values;
}

/** For what can be fetched again. Values may be of any size; one that does not fit is simply not kept. */
export const cacheStorage = {
  getItem: (key: string): Promise<string | undefined> => inTurn(async () => (await readValues(key)).get(key)),
  entries: (): Promise<[string, string][]> => inTurn(async () => [...(await readValues(CACHE_PREFIX))]),
  removeItem: (key: string): Promise<void> => inTurn(() => removeRows(`${key}#`)),
  setItem: (key: string, value: string): Promise<void> =>
    inTurn(async () => {
      await removeRows(`${key}#`);
      await AsyncStorage.multiSet(toRows(key, value)).catch(() => removeRows(`${key}#`));
    }),
};

export function clearCache(exceptPrefix?: string): Promise<void> {
  return inTurn(() => removeRows(CACHE_PREFIX, exceptPrefix));
}

/** For what exists nowhere else. When the disk is full, the cache makes way. */
export const durableStorage: KeyValueStorage = {
  exclusively,
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() =>
      inTurn(async () => {
        await removeRows(CACHE_PREFIX);
        await AsyncStorage.setItem(key, value);
      }),
    ),
};
