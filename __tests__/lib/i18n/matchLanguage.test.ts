import { matchLanguage } from '@/lib/i18n/matchLanguage';

test.each([
  [['de-AT'], 'de'],
  [['iw-IL'], 'he'],
  [['in-ID'], 'id'],
  [['no-NO'], 'nb'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['pt'], 'pt-BR'],
  [['pt-AO'], 'pt-PT'],
  [['cy-GB', 'fr-FR'], 'fr'],
  [['cy-GB'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});
