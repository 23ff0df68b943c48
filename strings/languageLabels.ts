import type { LanguagePair } from '@services/translation/languages';

import { formatLanguage } from './bookLabels';
import { getMessage } from './messages';

export function formatTranslationLanguage(language: string): string {
  if (language.startsWith('zh')) {
    return getMessage(
      language === 'zh' ? 'translation.simplifiedChinese' : 'translation.traditionalChinese',
    );
  }
  return formatLanguage(language);
}

export function formatLanguagePair({ source, target }: LanguagePair): string {
  return getMessage('translation.pair', {
    source: formatTranslationLanguage(source),
    target: formatTranslationLanguage(target),
  });
}
