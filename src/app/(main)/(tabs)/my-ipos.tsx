export { MyIposScreen as default } from '@/components/features/allocations/MyIposScreen';
