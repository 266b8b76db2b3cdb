import { beforeEach } from 'vitest';
import { HAS_POSTGRES, onPostgres } from './databases';

beforeEach(({ skip }) => skip(onPostgres && !HAS_POSTGRES, 'Postgres is not installed'));
