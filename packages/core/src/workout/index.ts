export * from './cues';
export * from './player';
export * from './queue';
export * from './queue-storage';
export * from './timeline';
