import { defineConfig } from 'vitest/config';

// Property tests take a second or so, and several times that on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000 } });
