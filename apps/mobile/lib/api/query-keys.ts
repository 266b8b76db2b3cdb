export const queryKeys = {
  profile: ['profile'],
  catalogue: ['catalogue'],
  personalRoutines: ['personal-routines'],
  progress: ['progress'],
  sessions: ['sessions'],
} as const;

/** The queries that are stored on the device, for use offline. Any other lives in memory only. */
export const STORED_QUERIES: readonly (readonly string[])[] = [
  queryKeys.profile,
  queryKeys.catalogue,
  queryKeys.personalRoutines,
  queryKeys.progress,
  queryKeys.sessions,
];
