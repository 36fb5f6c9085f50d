export { BackupScreen as default } from '@/components/features/settings/BackupScreen';
