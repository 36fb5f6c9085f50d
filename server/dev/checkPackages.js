// Plain JavaScript, because it runs when tsx may not be installed.
import { existsSync } from 'node:fs';

if (!existsSync(new URL('../node_modules/tsx', import.meta.url))) {
  console.error('The server\'s packages are not installed. Run "npm ci --prefix server".');
  process.exitCode = 1;
}
