export * from './community';
export * from './curation';
export * from './labels';
export * from './limits';
export * from './sign-in';
export * from './text';
export * from './vocabulary';
