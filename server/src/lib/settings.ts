import path from 'node:path';
import cron from 'node-cron';
import { z } from 'zod';

function createIntegerSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  return z.coerce
    .number({ error: `must be an integer from ${minimum} to ${maximum}` })
    .int()
    .min(minimum)
    .max(maximum);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to postgres://user:password@host:port/database',
    }),
    PORT: createIntegerSchema(0, 65_535).default(4000),
    TRUST_PROXY: createIntegerSchema(0, 10).default(0),
    // Mobile carriers put thousands of phones behind one address, and they all open the app before 09:00.
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(6000),
    CATALOGUE_SOURCE: z.string().optional(),
    FILINGS_DIRECTORY: z.string().optional(),
    SYNC_SCHEDULE: z
      .string()
      .refine((expression) => cron.validate(expression), 'must be a cron expression such as */10 * * * *')
      .default('*/10 * * * *'),
    ANALYSIS_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
    ANALYSIS_MODEL: z.string().optional(),
    ANALYSIS_API_KEY: z.string().optional(),
  })
  .refine((settings) => Boolean(settings.ANALYSIS_BASE_URL) === Boolean(settings.ANALYSIS_MODEL), {
    path: ['ANALYSIS_BASE_URL'],
    error: 'and ANALYSIS_MODEL must be set together',
  });

export type Settings = z.infer<typeof settingsSchema>;

export function isHttpUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Validates the environment. An empty variable counts as unset; errors omit values, which can be secret. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid settings: ${problems.join('; ')}`);
  }

  // npm runs a script in the package's directory. INIT_CWD is where the command was typed.
  const baseDirectory = environment.INIT_CWD ?? process.cwd();
  const { CATALOGUE_SOURCE: source, FILINGS_DIRECTORY: filingsDirectory } = result.data;
  return {
    ...result.data,
    CATALOGUE_SOURCE: source && !isHttpUrl(source) ? path.resolve(baseDirectory, source) : source,
    FILINGS_DIRECTORY: filingsDirectory && path.resolve(baseDirectory, filingsDirectory),
  };
}
