import { parseSettings, type Settings } from '../src/lib/settings.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/gongmo_bell_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function readDevelopmentSettings(): Settings {
  return parseSettings({ ...process.env, DATABASE_URL: getDevelopmentDatabaseUrl() });
}
