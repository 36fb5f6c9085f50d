import type { ParsedContent } from './parsedMessage';

// The words of a final result for one account. A word that can qualify a result (예정, 가능, 중, 약, 외, 건)
// must stay out of these tables, as must an ending for a condition, a quotation or the future.
const COURTESY_STEMS = `안내 알림 알리미 통보 통지 공지 공고 공유 소식 메시지 서비스 실시간 제목 고객 귀하 당사 감사 축하
  소중한 이용 요청 기다리 아래 다음과 상기 해당 같이 같습니다 같아요 대한 대해 대하여 관련 따른 따라 통해 확인 조회 부탁
  알려 전해 보내 드립니다 드려요 드릴게요 드리며 드리오니 드렸 해?주신 해?주셔서 해?주세요 해?주시기 해?주십시오
  해?보세요 바랍니다 (?<=안내|감사|축하)합니다 도착 성공 방금`;
const COMMON_STEMS = `결과 내역 내용 정보 현황 사항 상세 세부 완료 정상 처리 상태 구분 유형 종류 총 모두 (?<!\\d)종목 상품 코드
  이름 주식 국내 유가증권 코스닥 코스피 코넥스 시장 공모 상장 수량 금액 대금 가격 단가 주당 수수료 잔고 잔여 남은 보유
  단위 번호 오전 오후 이번 계좌 위탁 종합 비대면 중개형 연금 퇴직 온라인 모바일 일반 신청 ISA CMA MTS HTS KRW No Web
  발신 미성년 잔액 여부 되었 되셨 됐 하였 하셨 했`;
const ALLOCATION_STEMS = `배정 미배정 청약 균등 비례 방식 추첨 당첨 최종 확정 실제 합계 총계 입고 예탁 환불 납입 입금
  증거금 경쟁률 일정 IPO 기업 공개 회사 발행 신규 액면 우대 참여 실시 진행된 상장[되하]는 종료 마무리 발표 오늘 금일
  금번 지난 마감된 받은 받으신 받았 받으셨 나왔 끝났`;
const ZERO_STEMS = `낙첨 탈락 미당첨 받지 되지 못했 못하였 못하셨 않았 않으셨 없 없어서? 아쉽게 아쉽지만 안타깝게 하셨으나 전액
  높은 높아 많아 인해`;
const SALE_STEMS = `매도 매매 판매 거래 약정 주문 예약 체결 미체결 전량 전부 일부 부분 잔량 금회 누적 누계 평균 매입 현금
  보통 지정가 최유리 최우선 정규장 장전 장후 장내 시간외 단일가 동시호가 프리마켓 애프터마켓 한국거래소 넥스트레이드
  대체거래소 KRX NXT SOR 시각 시간 팔았 팔렸 (?<=\\d)차`;

/** Syllables that complete a noun or a number (종목명, 공모가, 9월), and never start a word (가배정). */
const SUFFIX = '[명일자금액가사수량주분적소문서톡원년월시초만천백]';
const PARTICLES = '은 는 이 가 을 를 의 에 에서 에서는 께 께서 께서는 로 으로 와 과 도';
const VERB_ENDINGS = `하신 하세요 한 된 됨 하여 되어 해 던 습니다 어요 으며 으니 사오니 고 음 음을 기에
  입니다 이에요 예요 이며 이고`;
/** Known only as whole words: determiners, units, weekdays and a detached copula. */
const STANDALONE_WORDS = '및 위 내 나의 계 주 원 수 월 화 목 금 입니다';
/** Bounds backtracking, since 금일 is both a stem and two suffixes. */
const MAX_WORD_LENGTH = 24;

function toAlternation(...tables: string[]): string {
  return `(?:${tables.join(' ').split(/\s+/).join('|')})`;
}

const ENDING = toAlternation(PARTICLES, VERB_ENDINGS);
const FINAL_ENDING = new RegExp(`(?:공모주)?${ENDING}?$`);

/** A known word is a chain of stems and digits with at most one ending, such as 총배정수량은. */
function createVocabulary(...stems: string[]): RegExp {
  const chain = `(?:${toAlternation('\\d', COURTESY_STEMS, COMMON_STEMS, ...stems)}${SUFFIX}{0,2})+`;
  return new RegExp(`^(?:${chain}${ENDING}?|${toAlternation(STANDALONE_WORDS, PARTICLES)})$`, 'i');
}

const VOCABULARIES = {
  allocation: createVocabulary(ALLOCATION_STEMS),
  zeroAllocation: createVocabulary(ALLOCATION_STEMS, ZERO_STEMS),
  sale: createVocabulary(SALE_STEMS),
};

/** Returns the name in `누리셀의` or `누리셀공모주가`. */
export function removeEnding(word: string): string {
  return word.replace(FINAL_ENDING, '');
}

export function isTemplateWord(word: string, { messageType, quantity }: ParsedContent): boolean {
  const vocabulary = VOCABULARIES[quantity === 0 ? 'zeroAllocation' : messageType];
  return word.length <= MAX_WORD_LENGTH && vocabulary.test(word);
}
