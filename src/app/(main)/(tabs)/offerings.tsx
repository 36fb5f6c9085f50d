export { OfferingsScreen as default } from '@/components/features/offerings/OfferingsScreen';
