export * from './accounts';
export * from './catalogue';
export * from './coach';
export * from './community';
export * from './moderation';
export * from './system';
export * from './training';
