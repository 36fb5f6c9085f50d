import {
  applyBackup,
  createBackup,
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
  type BackupParseResult,
} from '@/domain/backup';
import { toKstDate } from '@/domain/kst';
import type { AppContext } from './appContext';
import { reconcileAlerts } from './reconcileAlerts';

export async function exportBackup({ personalStore, fileGateway }: AppContext): Promise<void> {
  const now = new Date();
  await fileGateway.shareFile({
    name: `gongmo-bell-backup-${toKstDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(createBackup(await personalStore.read(), now)),
  });
}

/** Changes nothing. Resolves to null when the user cancels the picker. */
export async function pickBackup({ fileGateway }: AppContext): Promise<BackupParseResult | null> {
  const file = await fileGateway.pickFile();
  if (!file) return null;
  return file.byteCount > MAX_BACKUP_BYTES ? { status: 'tooLarge' } : parseBackup(await file.readText());
}

/** Replaces the phone's records in one write, also when they are unreadable. */
export async function restoreBackup(context: AppContext, backup: Backup): Promise<void> {
  const { personalStore } = context;
  await personalStore.overwrite(applyBackup(personalStore.state.getState().data, backup));
  await reconcileAlerts(context);
}
