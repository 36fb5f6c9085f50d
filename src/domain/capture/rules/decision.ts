import type { Allocation } from '../../allocation';
import type { ReviewReason } from '../capturedMessage';
import type { AllocationResult, SaleExecution } from '../classification';

/** What a message does to the user's records. Every action except `ignore` also stores the message's hash. */
export type Decision =
  | { action: 'ignore' }
  | { action: 'keepRecords' }
  | { action: 'requestReview'; reason: ReviewReason; heldStockName?: string }
  | { action: 'addAllocation'; message: AllocationResult; holderId: string | null }
  | { action: 'updateAllocation'; allocation: Allocation }
  | { action: 'addZeroNotice'; message: AllocationResult }
  | { action: 'addSale'; message: SaleExecution; allocationId: string; quantity: number };
