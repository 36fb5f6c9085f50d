export { OfferingDetailScreen as default } from '@/components/features/offerings/OfferingDetailScreen';
