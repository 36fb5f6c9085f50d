import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Reads the source maps of `expo export --source-maps`.
for (const platform of ['android', 'ios']) {
  const directory = join('dist/_expo/static/js', platform);
  const sourcePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );

  if (!sourcePaths.includes('/src/registerApp.tsx')) {
    throw new Error(`${directory} has no source map of the app`);
  }
  const forbiddenPaths = sourcePaths.filter((path) => /^\/(dev|test|e2e|bench)\//.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
