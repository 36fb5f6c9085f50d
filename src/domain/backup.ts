import * as z from 'zod';
import { allocationSchema, getUniquenessKey } from './allocation';
import { isUnmatched } from './capture/capturedMessage';
import { personalDataSchema, type PersonalData } from './personalData';
import { sumSoldQuantities } from './sale';
import { settingsSchema } from './settings';

const BACKUP_FORMAT = 'gongmo-bell-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 5_000_000;

const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

// Consent and alert ids belong to one phone, so a backup does not carry them.
const backupDataSchema = personalDataSchema.omit({ notices: true }).extend({
  settings: settingsSchema.omit({ disclaimerAcceptedAt: true, autoCapture: true }),
  allocations: z.array(allocationSchema.omit({ scheduledAlertIds: true })),
});

const backupSchema = backupHeaderSchema.extend({ exportedAt: z.iso.datetime(), data: backupDataSchema });

export type Backup = z.infer<typeof backupSchema>;
type BackupData = Backup['data'];

export type BackupParseResult =
  { status: 'valid'; backup: Backup } | { status: 'notBackup' | 'newerVersion' | 'damaged' | 'tooLarge' };

function toBackupData(data: PersonalData): BackupData {
  // Only unmatched captures hold message text, which is never exported.
  return backupDataSchema.parse({
    ...data,
    captures: data.captures.filter((capture) => !isUnmatched(capture)),
  });
}

export function createBackup(data: PersonalData, now: Date): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    data: toBackupData(data),
  };
}

function isUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function isConsistent({ allocations, sales, holders }: BackupData): boolean {
  const holderIds = new Set(holders.map(({ id }) => id));
  const allottedQuantities = new Map(allocations.map(({ id, quantity }) => [id, quantity]));
  return (
    [allocations, sales, holders].every((records) => isUnique(records.map(({ id }) => id))) &&
    isUnique(allocations.map(getUniquenessKey)) &&
    allocations.every(({ holderId }) => holderId === null || holderIds.has(holderId)) &&
    [...sumSoldQuantities(sales)].every(
      ([id, soldQuantity]) => soldQuantity <= (allottedQuantities.get(id) ?? 0),
    )
  );
}

export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    // trim also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { status: text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup' };
  }
  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) return { status: 'notBackup' };
  if (header.version > BACKUP_VERSION) return { status: 'newerVersion' };
  const backup = backupSchema.safeParse(json).data;
  return backup && isConsistent(backup.data) ? { status: 'valid', backup } : { status: 'damaged' };
}

export function applyBackup(currentData: PersonalData, { data }: Backup): PersonalData {
  return {
    ...data,
    settings: { ...currentData.settings, ...data.settings },
    allocations: data.allocations.map((allocation) => ({ ...allocation, scheduledAlertIds: [] })),
    notices: [],
  };
}

const PREVIEWED_COLLECTIONS = ['allocations', 'sales', 'favorites', 'holders'] as const;

export interface RestorePreviewRow {
  collection: (typeof PREVIEWED_COLLECTIONS)[number] | 'inbox';
  restoredCount: number;
  /** The phone's records that the backup lacks or holds with other values. */
  lostCount: number;
}

export function previewRestore(currentData: PersonalData, backup: Backup): RestorePreviewRow[] {
  const comparableData = toBackupData(currentData);
  const rows = PREVIEWED_COLLECTIONS.map((collection): RestorePreviewRow => {
    const restoredRecords = new Set(backup.data[collection].map((record) => JSON.stringify(record)));
    const lostRecords = comparableData[collection].filter(
      (record) => !restoredRecords.has(JSON.stringify(record)),
    );
    return { collection, restoredCount: restoredRecords.size, lostCount: lostRecords.length };
  });
  const inboxCount = currentData.captures.filter(isUnmatched).length;
  return inboxCount === 0
    ? rows
    : [...rows, { collection: 'inbox', restoredCount: 0, lostCount: inboxCount }];
}
