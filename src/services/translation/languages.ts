import { getPrimaryLanguage } from '../text/language';

/** Every pack translates from or into this language. */
export const PIVOT_LANGUAGE = 'en';

/** The languages of Mozilla's models, by their codes in the registry. */
export const TRANSLATION_LANGUAGES = `af ar az be bg bn bs ca cs da de el en es et eu fa fi fr gl gu
  he hi hr hu id is it ja kn ko lt lv ml mr ms nb nl pl pt ro ru sk sl sq sr sv ta te th tl tr ug uk
  ur vi zh zh_hant`.split(/\s+/);

const TRADITIONAL_CHINESE_PATTERN = /^zh[-_](hant|hk|mo|tw)/i;

export interface LanguagePair {
  source: string;
  target: string;
}

export function getPackId({ source, target }: LanguagePair): string {
  return `${source}-${target}`;
}

/** Converts a BCP 47 tag to the registry's code. */
export function getTranslationLanguage(languageTag: string): string {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) {
    return 'zh_hant';
  }
  const language = getPrimaryLanguage(languageTag);
  return language === 'no' ? 'nb' : language;
}

/** Lists the packs that translate `pair`, in the order in which they run. */
export function listRequiredPacks({ source, target }: LanguagePair): LanguagePair[] {
  return [
    { source, target: PIVOT_LANGUAGE },
    { source: PIVOT_LANGUAGE, target },
  ].filter(pack => pack.source !== pack.target);
}

export function listMissingPacks(
  pair: LanguagePair,
  installedPacks: LanguagePair[],
): LanguagePair[] {
  const installedIds = installedPacks.map(getPackId);
  return listRequiredPacks(pair).filter(pack => !installedIds.includes(getPackId(pack)));
}

/** Prefers the user's choice, then an installed pack. The result never equals `source`. */
export function chooseTargetLanguage(
  source: string,
  preferredTarget: string | null,
  installedPacks: LanguagePair[],
): string {
  if (preferredTarget && preferredTarget !== source) {
    return preferredTarget;
  }
  const defaultTarget = source === PIVOT_LANGUAGE ? 'es' : PIVOT_LANGUAGE;
  return installedPacks.find(pack => pack.source === source)?.target ?? defaultTarget;
}
