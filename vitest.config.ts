import { defineConfig } from 'vitest/config';
import { SERVER_PROJECTS } from './apps/server/vitest.config.ts';

export default defineConfig({ test: { projects: ['packages/core', ...SERVER_PROJECTS, 'content'] } });
