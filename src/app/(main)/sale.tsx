export { SaleFormScreen as default } from '@/components/features/returns/SaleFormScreen';
