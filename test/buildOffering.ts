import type { Offering } from '@/domain/offering';

export function buildOffering(overrides: Partial<Offering> = {}): Offering {
  return {
    id: 'o_101',
    name: '가나바이오',
    aliases: [],
    status: 'active',
    market: 'KOSDAQ',
    brokerages: ['샘플증권'],
    priceBandLow: 10_000,
    priceBandHigh: 12_000,
    finalPrice: 12_000,
    subStart: '2026-08-31',
    subEnd: '2026-09-01',
    refundDate: '2026-09-04',
    listingDate: '2026-09-10',
    listingTime: '09:00',
    competitionRate: 812.4,
    lockupRate: null,
    offeredShareCount: null,
    industry: null,
    stockCode: null,
    corpCode: null,
    filingReceiptNumber: null,
    updatedAt: '2026-09-02T01:00:00.000Z',
    ...overrides,
  };
}
