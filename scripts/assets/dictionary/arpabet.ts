const VOWELS: Record<string, string> = {
  AA: 'ɑ',
  AE: 'æ',
  AH: 'ʌ',
  AH0: 'ə',
  AO: 'ɔ',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'ɛ',
  ER: 'ɜr',
  ER0: 'ər',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'u',
};

/** Every other consonant is its own letter in lowercase. */
const CONSONANTS: Record<string, string> = {
  CH: 'tʃ',
  DH: 'ð',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};

const STRESS_MARKS: Record<string, string> = { 0: '', 1: 'ˈ', 2: 'ˌ' };

/** The longest ending of a consonant cluster with which an English syllable can start. */
const ONSET_PATTERN =
  /(?:s?[pk][lrj]|s?[tk][rw]|[bfg][lr]|[dθʃ]r|[bfhmv]j|s[ptkmnlw]|tʃ|dʒ|[^ŋ])?$/;

/** Converts a CMUdict transcription, such as `B UH1 K`, to IPA. */
export function convertArpabetToIpa(transcription: string): string {
  const phonemes = transcription.split(' #')[0].split(' ');
  const isMonosyllabic = phonemes.filter(phoneme => /\d/.test(phoneme)).length === 1;
  let ipa = '';
  let cluster = '';
  for (const phoneme of phonemes) {
    const stress = phoneme.at(2);
    if (stress === undefined) {
      cluster += CONSONANTS[phoneme] ?? phoneme.toLowerCase();
    } else {
      const stressMark = isMonosyllabic ? '' : STRESS_MARKS[stress];
      ipa += cluster.replace(ONSET_PATTERN, onset => stressMark + onset);
      ipa += VOWELS[phoneme] ?? VOWELS[phoneme.slice(0, 2)];
      cluster = '';
    }
  }
  return ipa + cluster;
}
