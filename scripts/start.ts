import './build';

// In this process, so that Ctrl-C reaches the server and it closes its database.
await import(new URL('../apps/server/dist/cli.mjs', import.meta.url).href);
