import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getI18n } from './index';
import { LANGUAGE_CODES, type Language } from './languages';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARRAY_INDEX_SUFFIX = /\.\d+$/;
const MAX_LOCATION_PROMPT_LENGTH = 45;

type Entry = [key: string, text: string];

/** An array element's key ends with its index, such as `safety.tunnel.steps.0`. */
function flattenEntries(node: object, keyPrefix = ''): Entry[] {
  return Object.entries(node).flatMap(([name, value]): Entry[] =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

function getEntries(language: Language): Entry[] {
  return flattenEntries(getI18n(language).getResourceBundle(language, 'translation'));
}

function getKeys(language: Language): string[] {
  return getEntries(language).map(([key]) => key);
}

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX, '');
}

function getBaseKeys(language: Language): Set<string> {
  return new Set(getKeys(language).map(removePluralSuffix));
}

function getPluralKeys(language: Language): string[] {
  return getKeys(language).filter((key) => PLURAL_SUFFIX.test(key));
}

function getPlaceholders(text = ''): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

function readProductionSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith('generated'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

/** One pattern for each template literal passed to `t`. A substitution matches one key segment. */
function findDynamicKeyPatterns(source: string): RegExp[] {
  return (source.match(/(?<=\bt\(\s*`)[^`]+/g) ?? []).map((template) => {
    const literalParts = template.split(/\${.*?}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${literalParts.join('\\w+')}$`);
  });
}

describe.each(LANGUAGE_CODES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    it('has exactly the keys and array lengths of English', () => {
      expect(getBaseKeys(language)).toEqual(getBaseKeys('en'));
    });

    it('has the placeholders of English in every value', () => {
      const englishTexts = new Map(getEntries('en'));
      const mismatchedEntries = getEntries(language).filter(([key, text]) => {
        const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
        return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
      });

      expect(mismatchedEntries).toEqual([]);
    });
  },
);

describe.each(LANGUAGE_CODES)('the %s locale', (language) => {
  const texts = new Map(getEntries(language));

  it('has exactly the plural forms that its rules need', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = getPluralKeys('en')
      .map(removePluralSuffix)
      .flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));

    expect(new Set(getPluralKeys(language))).toEqual(new Set(expectedKeys));
  });

  it('has no empty value', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has lower-case colours, which the vehicle form compares with lower-cased input', () => {
    const colours = [...texts]
      .filter(([key]) => key.startsWith('colours.'))
      .map(([, text]) => text);

    expect(colours).toEqual(colours.map((colour) => colour.toLowerCase()));
  });

  it('has a location prompt that fits in the SMS', () => {
    expect(texts.get('help.sms.locationPrompt')?.length).toBeLessThanOrEqual(
      MAX_LOCATION_PROMPT_LENGTH,
    );
  });
});

it('has no English key that the source does not use', () => {
  const source = readProductionSource();
  const dynamicKeyPatterns = findDynamicKeyPatterns(source);

  const unusedKeys = [...getBaseKeys('en')]
    .map((key) => key.replace(ARRAY_INDEX_SUFFIX, ''))
    .filter((key) => !source.includes(`'${key}'`) && !source.includes(`"${key}"`))
    .filter((key) => !dynamicKeyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
