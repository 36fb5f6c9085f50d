import { expect, it } from 'vitest';
import { parseSettings } from '../../src/lib/settings.ts';

const DATABASE_URL = 'postgres://localhost/gongmo_bell';

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SYNC_SCHEDULE', 'every hour'],
  ['ANALYSIS_BASE_URL', 'localhost:8000'],
])('rejects %s=%j, naming the variable', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(`Invalid settings: ${name} must be`);
});

it('rejects a model name without an address', () => {
  expect(() => parseSettings({ DATABASE_URL, ANALYSIS_MODEL: 'model' })).toThrow('must be set together');
});

it('treats an empty variable as unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(4000);
});

it('resolves relative paths against the directory in which npm was started', () => {
  const environment = {
    DATABASE_URL,
    INIT_CWD: '/project',
    CATALOGUE_SOURCE: 'offerings.csv',
    FILINGS_DIRECTORY: '../filings',
  };
  expect(parseSettings(environment)).toMatchObject({
    CATALOGUE_SOURCE: '/project/offerings.csv',
    FILINGS_DIRECTORY: '/filings',
  });
});

it('leaves a source URL unchanged', () => {
  const CATALOGUE_SOURCE = 'https://localhost/offerings.csv';
  expect(parseSettings({ DATABASE_URL, CATALOGUE_SOURCE })).toMatchObject({ CATALOGUE_SOURCE });
});
