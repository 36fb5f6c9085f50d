const ACCOUNT_CANDIDATE = /[\d*][\d*-]{5,24}(?![\d*.-])/g;
const ACCOUNT_LABEL = /계좌(?: ?번호)?[\]) ]{0,2}[:(]? ?$/;
const BANK_ACCOUNT_LABEL = /(?:환불|이체|입금|출금|가상) ?계좌|은행|뱅크 ?$/;
const PHONE_NUMBER = /^01\d-[\d*]{3,4}-[\d*]{4}$/;
const ORDER_NUMBER = /(?<!원)주문 ?(?:번호|No\.?)[\] :#]{0,4}(\d{1,20})(?!\d|\.\.)|체결 ?\((\d{4,20})\)/i;
const LABEL_LENGTH = 16;
const VISIBLE_DIGIT_COUNT = 4;

function maskAccount(account: string): string {
  if (account.includes('*')) return account;
  const digits = account.replace(/-/g, '');
  return digits.slice(-VISIBLE_DIGIT_COUNT).padStart(digits.length, '*');
}

/** Returns the distinct brokerage accounts in `text`. A number that arrives in full is masked here. */
export function readMaskedAccounts(text: string): string[] {
  const accounts = Array.from(text.matchAll(ACCOUNT_CANDIDATE)).flatMap(({ 0: candidate, index }) => {
    const label =
      text
        .slice(Math.max(0, index - LABEL_LENGTH), index)
        .split('\n')
        .at(-1) ?? '';
    const isAccount = /\d/.test(candidate) && (candidate.includes('**') || ACCOUNT_LABEL.test(label));
    const isOtherNumber = BANK_ACCOUNT_LABEL.test(label) || PHONE_NUMBER.test(candidate);
    return isAccount && !isOtherNumber ? [maskAccount(candidate)] : [];
  });
  return [...new Set(accounts)];
}

export function readOrderNumber(text: string): string | null {
  const match = ORDER_NUMBER.exec(text);
  return match?.[1] ?? match?.[2] ?? null;
}
