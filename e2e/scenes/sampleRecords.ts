import type { Allocation } from '@/domain/allocation';
import { addDays, toKstDate } from '@/domain/kst';
import type { PersonalData } from '@/domain/personalData';
import { calculateSaleTax } from '@/domain/sale';
import { buildAllocation, buildSale, buildUnmatchedCapture } from '../../test/builders';

export const TODAY = toKstDate(new Date());
const LONG_NAME =
  '대한민국차세대친환경에너지저장장치및스마트물류인프라개발투자운용을위한아주긴이름의위탁관리부동산투자회사주식회사제일호사';

const RECEIVED_AT = `${addDays(TODAY, -1)}T08:42:00.000Z`;
const LAST_YEAR = Number(TODAY.slice(0, 4)) - 1;

// The offering ids are those of the server's sample catalogue.
const SOLD_POSITIONS = [
  { offeringId: 'o_130', brokerage: '한화투자증권', day: '02-12', quantity: 14, unitPrice: 16_400 },
  { offeringId: 'o_129', brokerage: 'KB증권', day: '04-09', quantity: 21, unitPrice: 15_350 },
  { offeringId: 'o_128', brokerage: '삼성증권', day: '05-21', quantity: 9, unitPrice: 41_200 },
  { offeringId: 'o_127', brokerage: '유안타증권', day: '07-16', quantity: 6, unitPrice: 27_900 },
  { offeringId: 'o_125', brokerage: '한국투자증권', day: '09-17', quantity: 4, unitPrice: 88_500 },
  { offeringId: 'o_123', brokerage: 'NH투자증권', day: '10-29', quantity: 5, unitPrice: 37_050 },
  { offeringId: 'o_122', brokerage: '대신증권', day: '11-19', quantity: 7, unitPrice: 31_500 },
  { offeringId: 'o_120', brokerage: '미래에셋증권', day: '12-10', quantity: 10, unitPrice: 20_950 },
  { offeringId: 'o_119', brokerage: '한국투자증권', day: '12-17', quantity: 4, unitPrice: 52_300 },
  { offeringId: 'o_118', brokerage: 'KB증권', day: '12-23', quantity: 8, unitPrice: 31_450 },
];

function buildHolding(
  id: string,
  offeringId: string,
  brokerage: string,
  quantity: number,
  overrides: Partial<Allocation> = {},
) {
  return buildAllocation({ id, offeringId, brokerage, quantity, source: 'auto', ...overrides });
}

export const SAMPLE_RECORDS = {
  favorites: ['o_101', 'o_104', 'o_107'].map((offeringId) => ({ offeringId, createdAt: RECEIVED_AT })),
  holders: [{ id: 'h_1', name: '배우자' }],
  allocations: [
    buildHolding('a_today', 'o_103', 'NH투자증권', 12),
    buildHolding('a_spouse', 'o_103', '삼성증권', 7, { source: 'manual', holderId: 'h_1' }),
    buildHolding('a_upcoming', 'o_101', '미래에셋증권', 5),
    buildHolding('a_unscheduled', 'o_106', '대신증권', 16),
    ...SOLD_POSITIONS.map(({ offeringId, brokerage, quantity }, index) =>
      buildHolding(`a_${offeringId}`, offeringId, brokerage, quantity, {
        holderId: index % 4 === 0 ? 'h_1' : null,
      }),
    ),
  ],
  sales: SOLD_POSITIONS.map(({ offeringId, day, quantity, unitPrice }) => {
    const execution = { date: `${LAST_YEAR}-${day}`, quantity, unitPrice };
    return buildSale({
      id: `s_${offeringId}`,
      allocationId: `a_${offeringId}`,
      tax: calculateSaleTax(execution, 'KOSDAQ'),
      ...execution,
    });
  }),
  captures: [
    buildUnmatchedCapture({
      id: 'c_holder',
      receivedAt: RECEIVED_AT,
      reason: 'unknownHolder',
      offeringId: 'o_101',
      parsedName: '가나바이오',
      parsedBrokerage: '미래에셋증권',
      parsedQuantity: 5,
      maskedAccount: '82***34-01',
      rawText: '[미래에셋증권] 공모주 배정 안내\n계좌번호: 82***34-01\n종목명: 가나바이오 / 배정수량: 5주',
    }),
    buildUnmatchedCapture({ id: 'c_unknown', receivedAt: RECEIVED_AT }),
  ],
} satisfies Partial<PersonalData>;

/** Long names, the largest quantity, a withdrawn offering and an unknown offer price. */
export const EDGE_CASE_RECORDS = {
  holders: [{ id: 'h_1', name: '이름이 아주 긴 가족의 두 번째 계좌' }],
  allocations: [
    buildHolding('a_long', 'o_110', '카카오페이증권', 1_000_000, { memo: LONG_NAME.repeat(3) }),
    buildHolding('a_shared', 'o_110', '카카오페이증권', 250, { holderId: 'h_1' }),
    buildAllocation({ id: 'a_free', offeringId: null, nameText: LONG_NAME }),
    buildHolding('a_withdrawn', 'o_116', '키움증권', 3),
  ],
  sales: [buildSale({ allocationId: 'a_free', quantity: 5, date: TODAY })],
  captures: [
    buildUnmatchedCapture({
      receivedAt: RECEIVED_AT,
      messageType: 'sale',
      reason: 'repeatsManualSale',
      parsedName: LONG_NAME,
      parsedQuantity: 5,
      parsedUnitPrice: 30_000,
      rawText: `[샘플증권] 매도 체결\n종목명: ${LONG_NAME}\n체결수량: 5주\n체결단가: 30,000원`,
    }),
  ],
} satisfies Partial<PersonalData>;

export const NOTICE_RECORDS = {
  notices: [
    { id: 'n_1', kind: 'hiddenContent', receivedAt: RECEIVED_AT },
    {
      id: 'n_2',
      kind: 'zeroAllocation',
      receivedAt: RECEIVED_AT,
      stockName: '가나바이오',
      brokerage: '키움증권',
    },
  ],
} satisfies Partial<PersonalData>;
