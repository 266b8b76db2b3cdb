export const queryKeys = {
  profile: ['profile'],
  catalogue: ['catalogue'],
  personalRoutines: ['personal-routines'],
} as const;
