import { parseSourceTable } from '../../src/source/parseSourceTable.ts';
import type { SourceRow } from '../../src/source/sourceRowSchema.ts';
import { validateSourceTable } from '../../src/source/validateSourceTable.ts';

export function parseSource(text: string, storedRows: SourceRow[] = []) {
  return validateSourceTable(parseSourceTable(text), storedRows);
}
