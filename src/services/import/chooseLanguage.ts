import type { BookMetadata } from '@formats/bookParser';

import { detectLanguage, getPrimaryLanguage } from '../text/language';

const MIN_SAMPLE_LENGTH = 500;
/** Word processors declare this for a document in any language. */
const AUTHORING_DEFAULT_LANGUAGE = 'en-us';

/** Returns the declared language, unless that is missing or a default that the text contradicts. */
export function chooseLanguage({
  language,
  sampleText = '',
}: Pick<BookMetadata, 'language' | 'sampleText'>): string | null {
  const isReliable = language !== null && language.toLowerCase() !== AUTHORING_DEFAULT_LANGUAGE;
  const detectedLanguage =
    isReliable || sampleText.length < MIN_SAMPLE_LENGTH ? null : detectLanguage(sampleText);
  return detectedLanguage === null || detectedLanguage === getPrimaryLanguage(language ?? '')
    ? language
    : detectedLanguage;
}
