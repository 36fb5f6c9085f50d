import { findKnownBrokerage, KNOWN_BROKERAGES } from '../brokerages';
import { normalizeText } from './parsing/messageText';

const UNLISTED_BROKERAGE = /^[가-힣A-Za-z]{2,10}증권$/;
/** Common nouns that end in 증권. */
const SECURITY_TYPE = /^(?:유가|해외|외화|수익|채무|지분|파생결합)증권$/;
const CHANNEL_WORDS =
  /(?: ?(?:알림톡|알리미|알림|안내|체결|매매|공모주|청약|공식|채널|고객센터|서비스|나무|namuh|qv)){1,3}$/i;
const BRACKETED_TITLE = /^\[([^\]]{1,30})\](.*)$/;
const HEADING_END = /(?:안내|알림|통보|통지|결과|내역|배정|체결|완료)$/;
const PERSON_OR_ROOM = /대리|과장|차장|부장|팀장|실장|매니저|교수|담당|상담|리딩|\bPB\b|VIP/;
const BRACKETED_TEXT = /(?:^|[\])] ?)[[<【(]([^\n[\]<>【】()]{1,40})(?=[\]>】)])/gm;
const SELF_INTRODUCTION = /(?:^|\s)([가-힣A-Za-z]{2,12})(?:입니다|에서 (?:안내|알려))/;

export function toBrokerage(name: string): string | null {
  const knownBrokerage = findKnownBrokerage(name);
  if (knownBrokerage) return knownBrokerage;
  if (!UNLISTED_BROKERAGE.test(name) || SECURITY_TYPE.test(name) || PERSON_OR_ROOM.test(name)) return null;
  // A listed name with a prefix is somebody's profile name, not another firm.
  return KNOWN_BROKERAGES.some((brokerage) => name.endsWith(brokerage)) ? null : name;
}

/** Accepts a name with channel words (`키움증권 체결알림`) or with its own alias (`대신증권 크레온`). */
function parseChannelName(channelName: string): string | null {
  const name = channelName
    .replace(/ ?[()]/g, ' ')
    .trim()
    .replace(CHANNEL_WORDS, '');
  const [brokerage = null, ...otherBrokerages] = name.split(' ').map(toBrokerage);
  return (
    findKnownBrokerage(name) ?? (otherBrokerages.every((other) => other === brokerage) ? brokerage : null)
  );
}

/**
 * Returns the brokerage when `title` is its channel name or its bracketed heading, and null for a person
 * or a group chat (`subText`). No field of a notification proves that a channel is genuine.
 */
export function findSenderBrokerage(title: string, subText = ''): string | null {
  if (subText.trim() !== '') return null;
  const normalizedTitle = normalizeText(title).trim();
  const [, bracketedName, heading = ''] = BRACKETED_TITLE.exec(normalizedTitle) ?? [];
  if (bracketedName === undefined) return parseChannelName(normalizedTitle);
  const isHeading = heading === '' || (HEADING_END.test(heading) && !PERSON_OR_ROOM.test(heading));
  return isHeading ? parseChannelName(bracketedName) : null;
}

/** Reads only headings and self-introductions, because a stock's name can contain a brokerage's. */
export function findHeadingBrokerage(text: string): string | null {
  const headings = Array.from(text.matchAll(BRACKETED_TEXT), ([, heading = '']) => heading.trim());
  const names = [...headings.map((heading) => heading.split(' ')[0]), SELF_INTRODUCTION.exec(text)?.[1]];
  return names.map((name) => toBrokerage(name ?? '')).find((brokerage) => brokerage !== null) ?? null;
}
