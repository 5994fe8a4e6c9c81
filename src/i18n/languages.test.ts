import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it('prefers the chosen language to the device languages', () => {
    expect(resolveLanguage('hu', ['sk', 'de'])).toBe('hu');
  });

  it('follows the order of the device languages', () => {
    expect(resolveLanguage('system', ['pl', 'en', 'sk'])).toBe('pl');
  });

  it('skips unsupported device languages', () => {
    expect(resolveLanguage('system', ['uk', 'fr', 'cs'])).toBe('cs');
  });

  it('follows the device when the chosen language is unsupported', () => {
    expect(resolveLanguage('fr', ['de'])).toBe('de');
  });

  it('falls back to English when no device language is supported', () => {
    expect(resolveLanguage('system', ['uk', 'fr'])).toBe('en');
  });

  it('falls back to English when the device reports no language', () => {
    expect(resolveLanguage('system', [])).toBe('en');
  });
});
