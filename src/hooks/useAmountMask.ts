import { usePersonalData } from './useStores';

const MASK = '•••••';

/** Returns a function that replaces a formatted personal amount while amounts are hidden. */
export function useAmountMask(): (amountText: string) => string {
  const hideAmounts = usePersonalData(({ settings }) => settings.hideAmounts);
  return (amountText) => (hideAmounts ? MASK : amountText);
}
