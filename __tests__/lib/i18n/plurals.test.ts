import { LANGUAGES } from '@/lib/i18n/languages';
import { MESSAGE_LOADERS } from '@/lib/i18n/messageLoaders';

// Hermes has no Intl.PluralRules. Node's own serves only as the reference.
const ReferencePluralRules = Intl.PluralRules;
delete Intl.PluralRules;
const { createI18n } = jest.requireActual('@/lib/i18n/createI18n');

const COUNTS = [1, 2, 3, 4, 5, 10, 11, 12, 20, 21, 22, 40, 100, 101, 102, 111];

test.each(LANGUAGES)(
  "%s selects its plural forms without the runtime's Intl.PluralRules",
  (language) => {
    const i18n = createI18n(language, String);
    const { momentum } = MESSAGE_LOADERS[language]();
    const expectedTexts = COUNTS.map((count) =>
      momentum[`sessionsAgo_${new ReferencePluralRules(language).select(count)}`].replace(
        '{{count}}',
        count,
      ),
    );

    expect(COUNTS.map((count) => i18n.t('momentum.sessionsAgo', { count }))).toEqual(expectedTexts);
  },
);
