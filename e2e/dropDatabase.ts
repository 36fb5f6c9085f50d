import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { TEST_ENVIRONMENT } from './environment';

export default function dropDatabase(): void {
  execSync('npm run --silent dev:drop-database', {
    cwd: join(__dirname, '../server'),
    env: { ...process.env, ...TEST_ENVIRONMENT },
  });
}
