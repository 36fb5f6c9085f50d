export const KAKAOTALK_PACKAGE = 'com.kakao.talk';

// Twice the limit of a KakaoTalk template. It bounds the parsing time and the size of an inbox item.
const MAX_RAW_TEXT_LENGTH = 2_000;

export interface NotificationContent {
  packageName: string;
  title: string;
  body: string;
  /** The room name of a group chat. */
  subText?: string;
}

/** Returns the text that is parsed and that the inbox shows: the title on the first line, then the body. */
export function toRawText({ title, body }: NotificationContent): string {
  const text = `${title.replace(/\n/g, ' ')}\n${body}`;
  return text.length > MAX_RAW_TEXT_LENGTH ? `${text.slice(0, MAX_RAW_TEXT_LENGTH - 1)}…` : text;
}

/** Reverses `toRawText`. `subText` is not restored, so the result says nothing about a group chat. */
export function fromRawText(rawText: string): NotificationContent {
  const [title = '', ...bodyLines] = rawText.split('\n');
  return { packageName: KAKAOTALK_PACKAGE, title, body: bodyLines.join('\n') };
}
