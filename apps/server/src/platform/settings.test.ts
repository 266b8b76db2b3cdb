import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings, SETTING_NAMES } from './settings';

test('a blank setting takes its default, and outer spaces are dropped', () => {
  expect(
    readSettings('local', { PORT: ' ', DATA_DIR: '', TRUSTED_PROXIES: ' 192.0.2.1 , 10.0.0.0/8 ' }),
  ).toMatchObject({
    PORT: 3000,
    MEDIA_DIR: resolve('.data/media'),
    TRUSTED_PROXIES: ['192.0.2.1', '10.0.0.0/8'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://example.test'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/app'],
  ['SMTP_URL', 'user:secret@localhost:25'],
  ['MAIL_FROM', 'nobody'],
  ['TRUSTED_PROXIES', 'everyone'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'loud'],
])('a bad %s (%s) names itself, and is not quoted', (name, value) => {
  expect(() => readSettings('production', { [name]: value })).toThrow(
    new RegExp(`^${name} must (?!.*secret)`),
  );
});

test('docs/production.md describes every setting', () => {
  const page = readFileSync(new URL('../../../../docs/production.md', import.meta.url), 'utf8');
  expect(SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
