import type * as I18nModule from './index';
import type { Language } from './languages';

describe('without a native Intl.PluralRules, as on Hermes', () => {
  let getTranslator: typeof I18nModule.getTranslator;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    // A static import would load the module before the deletion.
    ({ getTranslator } = jest.requireActual<typeof I18nModule>('./index'));
  });

  it.each<[Language, number, string]>([
    ['en', 0, '0 new articles'],
    ['en', 1, '1 new article'],
    ['en', 2, '2 new articles'],
    ['sk', 0, '0 nových článkov'],
    ['sk', 1, '1 nový článok'],
    ['sk', 2, '2 nové články'],
    ['sk', 4, '4 nové články'],
    ['sk', 5, '5 nových článkov'],
    ['sk', 22, '22 nových článkov'],
    ['cs', 1, '1 nový článek'],
    ['cs', 3, '3 nové články'],
    ['cs', 5, '5 nových článků'],
    ['de', 1, '1 neuer Artikel'],
    ['de', 2, '2 neue Artikel'],
    ['hu', 1, '1 új cikk'],
    ['hu', 2, '2 új cikk'],
    ['pl', 0, '0 nowych artykułów'],
    ['pl', 1, '1 nowy artykuł'],
    ['pl', 2, '2 nowe artykuły'],
    ['pl', 5, '5 nowych artykułów'],
    ['pl', 12, '12 nowych artykułów'],
    ['pl', 21, '21 nowych artykułów'],
    ['pl', 22, '22 nowe artykuły'],
  ])('%s formats a count of %d as "%s"', (language, count, expectedText) => {
    expect(getTranslator(language)('notifications.newsSummary', { count })).toBe(expectedText);
  });
});
