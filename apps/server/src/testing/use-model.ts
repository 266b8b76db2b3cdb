import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startMockModel, type MockModel } from './model';

/** One mock model for a vitest file, reset before each test. Call it before the `useServer` that needs its address. */
export function useMockModel() {
  const model = {} as MockModel;
  beforeAll(async () => void Object.assign(model, await startMockModel()));
  beforeEach(() => model.reset());
  afterAll(() => model.stop());
  return model;
}
