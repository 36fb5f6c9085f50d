export { HoldersScreen as default } from '@/components/features/settings/HoldersScreen';
