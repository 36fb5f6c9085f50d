const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

export const APP_PORT = 8091;
export const SERVER_PORT = 4010;
export const OFFERINGS_URL = `http://localhost:${SERVER_PORT}/offerings`;

const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
databaseUrl.pathname = '/gongmo_bell_browser_test';

/** Makes the development entries use their own database and the sample catalogue. */
export const TEST_ENVIRONMENT = {
  PORT: String(SERVER_PORT),
  DATABASE_URL: databaseUrl.href,
  CATALOGUE_SOURCE: '',
  FILINGS_DIRECTORY: '',
  ANALYSIS_BASE_URL: '',
};
