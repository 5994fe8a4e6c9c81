import { getI18n, getTranslator } from './index';

describe('getI18n', () => {
  it('reuses the instance of a language', () => {
    expect(getI18n('sk')).toBe(getI18n('sk'));
  });
});

describe('getTranslator', () => {
  it('keeps its language after another language is loaded', () => {
    const translateToSlovak = getTranslator('sk');
    getTranslator('de');

    expect(translateToSlovak('road.towards', { destination: 'Žilina' })).toBe('smer Žilina');
  });

  it.each(['Brno / Wien', '<b>"A" & B</b>', '$t(app.name)', '{{x}}', '{{destination}}', '$& $1'])(
    'interpolates %s as plain text',
    (destination) => {
      expect(getTranslator('en')('road.towards', { destination })).toBe(`to ${destination}`);
    },
  );
});
