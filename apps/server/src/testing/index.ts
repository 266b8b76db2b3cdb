// Nothing here imports vitest, so browser tests and benchmarks can use it too.
export * from './cast';
export * from './client';
export * from './databases';
export * from './free-port';
export * from './mailbox';
export * from './model';
export * from './postgres-cluster';
export * from './processes';
export * from './server';
