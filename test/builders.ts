import { createAllocation, type Allocation } from '@/domain/allocation';
import type { UnmatchedCapture } from '@/domain/capture/capturedMessage';
import type { Analysis } from '@/domain/offeringDetails';
import { EMPTY_PERSONAL_DATA, type PersonalData } from '@/domain/personalData';
import type { Sale } from '@/domain/sale';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** The day after the subscription of `buildOffering()` ended, eight days before its listing. */
export const NOW = new Date('2026-09-02T17:00:00+09:00');

export const EXAMPLE_NOTIFICATION = {
  packageName: 'com.kakao.talk',
  title: '[샘플증권] 공모주 배정 안내',
  body: '종목명: 가나바이오 / 배정수량: 12주 / 환불일: 2026-09-04',
};

export function buildAllocation(overrides: Partial<Allocation> = {}): Allocation {
  return createAllocation(
    {
      id: 'a_1',
      offeringId: 'o_101',
      nameText: '가나바이오',
      brokerage: '샘플증권',
      holderId: null,
      quantity: 12,
      alertLeadMinutes: [30, 15, 5],
      ...overrides,
    },
    NOW,
  );
}

export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    id: 's_1',
    allocationId: 'a_1',
    date: '2026-09-10',
    quantity: 12,
    unitPrice: 30_000,
    commission: 0,
    tax: 720,
    source: 'manual',
    orderNumber: null,
    ...overrides,
  };
}

export function buildUnmatchedCapture(overrides: Partial<UnmatchedCapture> = {}): UnmatchedCapture {
  return {
    id: 'c_1',
    hash: 'hash-1',
    receivedAt: NOW.toISOString(),
    status: 'unmatched',
    messageType: 'allocation',
    reason: 'noMatch',
    rawText: '[샘플증권] 공모주 배정 안내\n종목명: 라온테크 / 배정수량: 3주',
    offeringId: null,
    parsedName: '라온테크',
    parsedBrokerage: '샘플증권',
    parsedQuantity: 3,
    parsedUnitPrice: null,
    maskedAccount: null,
    orderNumber: null,
    ...overrides,
  };
}

export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    offeringId: 'o_101',
    overview: 'The company develops antibody drugs.',
    financials: 'Revenue grew in both years.',
    demand: 'Institutional demand was 812.4:1.',
    generatedAt: '2026-09-02T01:20:00.000Z',
    modelVersion: 'test-model',
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: '2026-08-01T00:00:00.000Z', ...overrides };
}

/** Builds the data of a user who has completed onboarding. */
export function buildPersonalData(overrides: Partial<PersonalData> = {}): PersonalData {
  return { ...EMPTY_PERSONAL_DATA, settings: buildSettings(), ...overrides };
}
