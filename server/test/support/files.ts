import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export async function createTemporaryDirectory(files: Record<string, string | Uint8Array>) {
  const directory = await mkdtemp(join(tmpdir(), 'gongmo-bell-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) await writeFile(join(directory, name), content);
  return directory;
}

export async function writeSourceFile(content: string | Uint8Array) {
  return join(await createTemporaryDirectory({ source: content }), 'source');
}
