import { FORMATTERS } from './formatter';

const { ko, en } = FORMATTERS;

it.each([
  [1_284_300, '+1,284,300원'],
  [-12_300, '−12,300원'],
  [0, '0원'],
])('formats the profit %d as %s', (amount, expectedText) => {
  expect(ko.formatSignedWon(amount)).toBe(expectedText);
});

it.each([
  [{ low: 24e9, high: 24e9 }, '240억원', '₩24B'],
  [{ low: 8.96e9, high: 11.2e9 }, '89.6 – 112억원', '₩9 – 11.2B'],
  [{ low: 12.75e12, high: 12.75e12 }, '12.8조원', '₩12.8T'],
])('formats the size %j as %s and %s', (size, expectedKorean, expectedEnglish) => {
  expect([ko.formatCompactWonRange(size), en.formatCompactWonRange(size)]).toEqual([
    expectedKorean,
    expectedEnglish,
  ]);
});

it('formats a date with its Korean weekday', () => {
  expect(ko.formatDate('2026-09-10', 'long')).toBe('9월 10일 목요일');
});

it("formats an instant in Korean time, not the device's", () => {
  expect(en.formatInstant('2026-09-09T23:30:00Z')).toBe('Sep 10, 08:30 KST');
});
