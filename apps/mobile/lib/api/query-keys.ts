export const queryKeys = {
  profile: ['profile'],
  helpContacts: ['help-contacts'],
  coach: ['coach'],
  generated: ['generated'],
  catalogue: ['catalogue'],
  personalRoutines: ['personal-routines'],
  progress: ['progress'],
  sessions: ['sessions'],
  feed: ['feed'],
  post: ['post'],
  comments: ['comments'],
  chat: ['chat'],
} as const;

/** The queries that are stored on the device, for use offline. Any other lives in memory only. */
export const STORED_QUERIES: readonly (readonly string[])[] = [
  queryKeys.profile,
  queryKeys.helpContacts,
  queryKeys.catalogue,
  queryKeys.personalRoutines,
  queryKeys.progress,
  queryKeys.sessions,
];
