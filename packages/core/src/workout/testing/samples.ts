import type { Exercise } from '../../schemas/catalogue';
import type { LoggedSession } from '../../schemas/sessions';
import type { KeyValueStorage } from '../queue-storage';
import type { WorkoutPlan } from '../timeline';

/** A plan from [exercise seconds, rest seconds] pairs, with exercises titled "Move 1", "Move 2"… */
export function planOf(...items: [number, number][]): WorkoutPlan {
  return {
    title: 'Morning routine',
    routine_id: 'routine',
    items: items.map(([duration_sec, rest_sec], index) => ({
      exercise: { id: `exercise-${index}`, title: `Move ${index + 1}`, duration_sec } as Exercise,
      rest_sec,
    })),
  };
}

export function loggedSession(client_id: string, changes: Partial<LoggedSession> = {}): LoggedSession {
  return {
    client_id,
    routine_id: null,
    exercise_id: null,
    title: 'Morning routine',
    started_at: '2027-01-06T09:00:00.000Z',
    local_date: '2027-01-06',
    minutes: 10,
    completed: true,
    effort: null,
    ...changes,
  };
}

export function memoryStorage(rows = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
  };
}
