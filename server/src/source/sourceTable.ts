import { normalizeToken } from './parseCellText.ts';
import type { SourceRow } from './sourceRowSchema.ts';

export interface SourceRecord {
  rowNumber: number;
  /** In the order of the table's headers. */
  cells: unknown[];
  /** True if a CSV source ends in this record's last cell, with no line break or closing quote. */
  isUnterminated?: boolean;
}

/** A CSV or JSON source before validation. */
export interface SourceTable {
  headers: string[];
  records: SourceRecord[];
}

export type SourceField = keyof SourceRow;

export const REQUIRED_FIELDS: SourceField[] = ['id', 'name', 'market', 'subStart', 'subEnd'];

/** The headers that are accepted besides the field's own name. */
const HEADER_ALIASES: Record<SourceField, string[]> = {
  id: ['아이디', '식별자', '관리번호'],
  name: ['종목명', '기업명', '회사명', '종목'],
  aliases: ['별칭', '다른 이름'],
  status: ['상태', '진행상태'],
  market: ['시장', '시장구분', '상장시장'],
  brokerages: ['증권사', '주관사', '주간사', '청약증권사'],
  priceBandLow: ['희망공모가 하단', '공모가 하단', '밴드 하단'],
  priceBandHigh: ['희망공모가 상단', '공모가 상단', '밴드 상단'],
  finalPrice: ['확정공모가', '공모가'],
  subStart: ['청약시작일', '청약시작', 'subscription start'],
  subEnd: ['청약종료일', '청약종료', '청약마감일', '청약마감', 'subscription end'],
  refundDate: ['환불일'],
  listingDate: ['상장일', '상장예정일'],
  listingTime: ['상장시각', '상장시간'],
  competitionRate: ['기관경쟁률', '수요예측 경쟁률', '경쟁률'],
  lockupRate: ['의무보유확약', '의무보유확약 비율', '의무보유확약률', '확약비율'],
  offeredShareCount: ['공모주식수', '공모수량'],
  industry: ['업종'],
  stockCode: ['종목코드'],
  corpCode: ['고유번호', 'DART 고유번호'],
  filingReceiptNumber: ['접수번호', '공시 접수번호'],
  businessSummary: ['사업개요', '사업내용'],
  financialPeriods: [],
};

/** Also removes a trailing unit, as in "공모가(원)". */
function normalizeHeader(header: string): string {
  return normalizeToken(header).replace(/\((원|주|%|:1|KRW|KST)\)$|[-_\p{Format}]/gu, '');
}

const FIELDS_BY_HEADER = new Map(
  Object.entries(HEADER_ALIASES).flatMap(([field, aliases]) =>
    [field, ...aliases].map((header) => [normalizeHeader(header), field as SourceField] as const),
  ),
);

export function findField(header: string): SourceField | undefined {
  return FIELDS_BY_HEADER.get(normalizeHeader(header));
}
