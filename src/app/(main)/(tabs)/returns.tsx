export { ReturnsScreen as default } from '@/components/features/returns/ReturnsScreen';
