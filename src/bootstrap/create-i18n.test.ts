import { createI18n } from './create-i18n';
import { en, ja } from './translations';

/** Replaces each message with the sorted names of its placeholders. */
function listPlaceholders(messages) {
  return JSON.parse(JSON.stringify(messages), (_key, value) =>
    typeof value === 'string'
      ? (value.match(/\{\{\w+/g) ?? [])
          .filter((name) => name !== '{{count')
          .sort()
      : value
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});

it.each([
  ['ja', 1, '1区間'],
  ['ja', 1200, '1,200区間'],
  ['en', 1, '1 leg'],
  ['en', 0, '0 legs'],
])(
  'pluralizes in %s for count %i without Intl.PluralRules',
  (language, count, expectedText) => {
    expect(createI18n(language).t('units.legs', { count })).toBe(expectedText);
  }
);
