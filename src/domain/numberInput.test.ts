import { parseIntegerInput, parseNumberInput } from './numberInput';

it.each(['1000', '1,000', ' 1000 ', '１０００', '１，０００'])(
  'parseIntegerInput reads "%s" as 1000',
  (text) => {
    expect(parseIntegerInput(text)).toBe(1000);
  },
);

it.each(['', '-3', '1.5', '1.000', '1,5', '1 000', '1e3', '0x10', '열두'])(
  'parseIntegerInput rejects "%s"',
  (text) => {
    expect(parseIntegerInput(text)).toBeNull();
  },
);

it('parseNumberInput reads decimals', () => {
  expect(parseNumberInput('1,840.52')).toBe(1840.52);
});
