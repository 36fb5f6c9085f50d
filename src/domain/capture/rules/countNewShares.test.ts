import { buildSale } from '../../../../test/builders';
import type { OrderProgress } from '../parsing/parsedMessage';
import { countNewShares } from './countNewShares';

const RECORDED_SALE = buildSale({ quantity: 3, orderNumber: '77' });

/** Counts an execution that follows a recorded sale of 3 shares at 30,000 KRW. */
function countAfterThreeShares(
  quantity: number,
  progress: Partial<OrderProgress>,
  overrides = {},
  sales = [RECORDED_SALE],
) {
  const orderProgress = {
    orderedQuantity: null,
    cumulativeQuantity: null,
    isComplete: false,
    hasAveragePrice: false,
    ...progress,
  };
  return countNewShares(
    { quantity, unitPrice: 30_000, orderNumber: '77', orderProgress, ...overrides },
    sales,
  );
}

describe('countNewShares', () => {
  it('counts the next partial execution', () => {
    expect(countAfterThreeShares(4, { orderedQuantity: 10 })).toBe(4);
  });

  it('counts the execution that completes the order', () => {
    expect(countAfterThreeShares(7, { orderedQuantity: 10, isComplete: true })).toBe(7);
  });

  it('subtracts the recorded shares from a summary of the order', () => {
    expect(countAfterThreeShares(10, { orderedQuantity: 10 })).toBe(7);
  });

  it('subtracts the recorded shares from a running total', () => {
    expect(countAfterThreeShares(8, { cumulativeQuantity: 8 })).toBe(5);
  });

  it('counts nothing once the whole order is recorded', () => {
    expect(countAfterThreeShares(3, { orderedQuantity: 3, isComplete: true })).toBe(0);
  });

  it('is uncertain about a summary with a different price', () => {
    expect(countAfterThreeShares(10, { orderedQuantity: 10 }, { unitPrice: 30_700 })).toBeNull();
  });

  it('is uncertain about a completion that does not state the ordered quantity', () => {
    expect(countAfterThreeShares(10, { isComplete: true })).toBeNull();
  });

  it('is uncertain about executions that add up to more than the order', () => {
    expect(countAfterThreeShares(8, { orderedQuantity: 10 })).toBeNull();
  });

  it('is uncertain about a possible summary without an order number', () => {
    expect(countAfterThreeShares(10, { orderedQuantity: 10 }, { orderNumber: null })).toBeNull();
  });

  it('is uncertain about a larger quantity at an average price', () => {
    expect(countAfterThreeShares(5, { hasAveragePrice: true }, { orderNumber: null })).toBeNull();
  });

  it('counts a quantity at an average price that is too small for a running total', () => {
    expect(countAfterThreeShares(2, { hasAveragePrice: true }, { orderNumber: null })).toBe(2);
  });

  it('is uncertain about a larger part of an order without an order number', () => {
    expect(countAfterThreeShares(6, { orderedQuantity: 10 }, { orderNumber: null })).toBeNull();
  });

  it('is uncertain about a summary without an order number after another order', () => {
    const sales = [buildSale({ quantity: 5 }), buildSale({ quantity: 3 })];

    expect(countAfterThreeShares(4, { isComplete: true }, { orderNumber: null }, sales)).toBeNull();
  });

  it('is uncertain about a summary when the recorded sale has no order number', () => {
    expect(countAfterThreeShares(10, { orderedQuantity: 10 }, {}, [buildSale({ quantity: 3 })])).toBeNull();
  });

  it('counts a complete order with a different order number', () => {
    expect(countAfterThreeShares(5, { orderedQuantity: 5 }, { orderNumber: '78' })).toBe(5);
  });

  it('counts a plain execution without an order number', () => {
    expect(countAfterThreeShares(5, {}, { orderNumber: null })).toBe(5);
  });
});
