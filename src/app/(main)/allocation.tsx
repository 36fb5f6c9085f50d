export { AllocationFormScreen as default } from '@/components/features/allocations/AllocationFormScreen';
