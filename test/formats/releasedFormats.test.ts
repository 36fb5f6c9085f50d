import { parseBackup } from '@/domain/backup';
import { createTestDevice } from '../createTestDevice';
import backupV1 from './backup-v1.json';
import personalV1 from './personal-v1.json';

// The samples are what users have stored. When a test here fails, add a migration; never edit a sample.

it('loads every record of version 1 personal data', async () => {
  const { storage, startProcess } = createTestDevice();
  storage.values.set('gongmo-bell/personal', JSON.stringify(personalV1));

  expect(await startProcess().personalStore.read()).toMatchObject(personalV1.data);
});

it('reads every record of a version 1 backup', () => {
  expect(parseBackup(JSON.stringify(backupV1))).toMatchObject({
    status: 'valid',
    backup: { data: backupV1.data },
  });
});
