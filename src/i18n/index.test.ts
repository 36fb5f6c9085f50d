import en from './en.json';
import ko from './ko.json';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages: object) {
  return flattenMessages(messages).map(([key]) => key);
}

function listPlaceholders(messages: object) {
  return flattenMessages(messages).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
}

it('has the same keys in Korean and English', () => {
  expect(listKeys(ko)).toEqual(listKeys(en));
});

it('has the same placeholders in Korean and English', () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  jest.isolateModules(() => {
    const { t } = jest.requireActual('.').I18N_INSTANCES.en;
    expect([t('units.stocks', { count: 1 }), t('units.stocks', { count: 2 })]).toEqual([
      '1 stock',
      '2 stocks',
    ]);
  });
  pluralRules.mockRestore();
});
