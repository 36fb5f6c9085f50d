/** A line break, a sentence end, a field separator, or a verb ending that joins two clauses. */
const CLAUSE_END = /\n|(?<=[.!?]) |, | \/ |\||(?<=되어|으나|지만|므로|[되이하으]며|[셔해어]야) /;

/** The topics of boilerplate, in which unknown words are expected. */
const ROUTINE_TOPICS = [
  /안녕|반갑|감사|고맙|축하|기원|좋은|아 래|다 음/, // Greetings
  /환불|환급|돌려|증거금|수수료|세금|거래세|출금|이체|예수금|결제[일됩]/, // Money
  /상장(?!이 )|입고|일정|(?:매도|매매|거래|주문).{0,20}(?:가능|수 있)/, // Listing and trading
  /문의|센터|조회|확인(?:[하해할]|이? ?가능| ?바)|참[고조]하|바로가기| 보기|앱|홈페이지|[MH]TS|http/, // Help
  /원금|손실|책임|위험|투자 ?(?:전|판단|설명서|상품)|예금자|준법|유의|사칭|송금|발신|수신|발송됩/, // Legal notes
  /방식|원칙|경쟁률|추첨(?:으로|을 통)/, // The method of allocation
  /(?:계좌|고객|성명|등급|자격|주관|점|담당|매체|경로|채널|방법|시장|거래소|업종|일|시[각간]).{0,3}:/, // Details
  /: ?[A-Z]?[\d*+-]|^\D{0,12}\d[\d,./:~ 원년월일-]*$/, // An amount, a date or a code
];
/** The only ways in which a routine footnote can mention the allocation or execution. */
const ROUTINE_MENTIONS = [
  /배정(?:된|받은|받으신)? ?(?:주식|공모주)|배정(?:된|받은|받으신) 수량/g, // 배정된 주식은 상장일에 입고됩니다
  /(?:^[^가-힣]*|(?:자세한|상세|청약|공모주|에서|및|[>/]) ?)(?:배정|체결) ?(?:결과|내역|수량|조회)(?![가이] | 변)/g, // Lookup
  /(?:배정|체결)[된과]? ?(?:금|대금|일|시|후 남|공고|관련|알림|고객|비율|번호)/g, // 배정금액, 배정 관련 문의
  /미배정|배정(?:받지 못한|되지 않은)|미체결 주문/g, // The remainder
  /(?:균등|비례) ?배정(?:은| 물량)|(?:으로|따라) 배정/g, // The method of allocation
  /^.*(?:경우|사칭.*)/g, // A general condition, or a fraud warning
];
const RESULT_WORD = /배정|체결|수량|주수|(?:위|상기|해당) (?:주식|청약|공모|주문|건)/;
/** The signs that a footnote without a routine topic may qualify the result. */
const RESULT_REFERENCES = [
  RESULT_WORD,
  /결과|내용|수치|숫자|확정|최종|실제|다시 알려드립|추첨|납입|상기|된 건|공모[가는]|(?:청약|상장|주식|주문)[은이을으]/, // Its subject
  /[었았였됐했](?:습니다|어요)/, // An event in the past tense
  /:|^\(.*\)$| 중$/, // A field, a remark in parentheses, or a pending state
];
/** A heading, or the field of the name, quantity or price. No topic makes it boilerplate. */
const RESULT_FIELD =
  /(?:배정|체결)(?! ?(?:금액|대금|일|시[각간]))|[당낙]첨|매도|종목|[사업]명|수량|주수|단가|가격|\d주|(?:안내|알림|통보|통지)[^가-힣]*$/;
/** Withdraws the message whatever the clause's topic, unlike a note on what can be cancelled. */
const RETRACTION =
  /(?:취소|정정|철회|무효|포기|정지|회수|착오|오발송|테스트|예시)(?!.*(?:가능|불가|수 [있없]))/;
/** The first item of a numbered list without its second. */
const UNFINISHED_LIST = /^[[(]?1[.)\]] (?![^]*^[[(]?2[.)\]])/m;
/** A last line that is marked as a note, or is a sentence of several clauses. */
const CUT_OFF_NOTE = /(?:\n※|[되하으]며 ).*$/;
const ACCOUNT_FIELD = /^[^가-힣]*계좌/;

function hasRoutineTopic(clause: string): boolean {
  return ROUTINE_TOPICS.some((topic) => topic.test(clause));
}

export function splitClauses(text: string): string[] {
  return text.trim().split(CLAUSE_END);
}

/** Within `statement`, boilerplate needs a routine topic. After it, any other subject is boilerplate too. */
export function isBoilerplate(clause: string, statement: string): boolean {
  if (RETRACTION.test(clause)) return false;
  if (statement.includes(clause)) return hasRoutineTopic(clause) && !RESULT_FIELD.test(clause);
  if (!hasRoutineTopic(clause)) return !RESULT_REFERENCES.some((reference) => reference.test(clause));
  return !RESULT_WORD.test(ROUTINE_MENTIONS.reduce((rest, mention) => rest.replace(mention, ''), clause));
}

/** NFKC has already expanded `…` to three periods. */
export function endsWithEllipsis(text: string): boolean {
  return text.trimEnd().endsWith('..');
}

/** A cut is harmless only in a note or a routine field. Elsewhere it can hide a value's end or another stock. */
export function isResultCutOff(text: string, statement: string): boolean {
  if (!endsWithEllipsis(text)) return false;
  const lastClause = splitClauses(text).at(-1) ?? '';
  const isInNote = CUT_OFF_NOTE.test(text) && !statement.includes(lastClause);
  const isInRoutineField = hasRoutineTopic(lastClause) && !RESULT_FIELD.test(lastClause);
  return UNFINISHED_LIST.test(statement) || ACCOUNT_FIELD.test(lastClause) || !(isInNote || isInRoutineField);
}
