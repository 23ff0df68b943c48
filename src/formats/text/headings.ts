import { removeAozoraMarkup } from './aozora';

export interface Heading {
  lineIndex: number;
  title: string;
  level: number;
}

const VOLUME_LEVEL = 1;
const PART_LEVEL = 2;
const CHAPTER_LEVEL = 3;
const NUMERAL_LEVEL = 4;

const MAX_HEADING_LENGTH = 90;
/** Bare numerals that are closer together than this, on average, number stanzas or pages. */
const MIN_NUMERAL_INTERVAL = 3000;

const ENGLISH_NUMBER =
  '(?:the )?(?:(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ieth)(?:[- ][a-z]+)?|' +
  '(?:thir|four|fif|six|seven|eigh|nine)teen(?:th)?|(?:four|six|seven|ten|eleven)(?:th)?|' +
  'one|two|three|five|eighth?|nine|twelve|first|second|third|fifth|ninth|twelfth|last)';
const RUSSIAN_NUMBER =
  '(?:[а-я]+(?:дцать|десят) |сорок )?' +
  '(?:перв|втор|трет|четв[её]рт|пят|шест|седьм|восьм|девят|[а-я]*десят|[а-я]+дцат|сороков|последн)' +
  '(?:ая|ья|яя|ое|ье|ый|ой|ий)';
const NUMBER = `(?:\\d{1,4}|[ivxlc]{1,9}|${ENGLISH_NUMBER}|${RUSSIAN_NUMBER})`;
const CJK_NUMBER = '第\\s*[\\d０-９〇零一二两三四五六七八九十百千]+\\s*';

/** `keywords` precede a number in English and Russian. `counters` follow it in CJK. */
function createHeadingPatterns(keywords: string, counters: string): RegExp[] {
  return [
    new RegExp(`^(?:${keywords})\\s+${NUMBER}(?:\\s*[.:—–-].*|\\s.*[^.,;:])?$`, 'i'),
    new RegExp(`^(?:${keywords.toUpperCase()})\\s+\\p{Lu}+$`, 'u'),
    new RegExp(`^${CJK_NUMBER}[${counters}](?:[\\s：:、].{0,40}|[^。，、]{0,20})$`),
  ];
}

const PATTERNS_BY_LEVEL: [number, RegExp[]][] = [
  [VOLUME_LEVEL, createHeadingPatterns('volume|book|том|книга', '卷巻')],
  [PART_LEVEL, createHeadingPatterns('part|act|часть|действие', '部篇編幕')],
  [CHAPTER_LEVEL, createHeadingPatterns('chapter|canto|stave|letter|глава|песнь', '章回节節話话')],
  [
    CHAPTER_LEVEL,
    [
      /^(?:prologue|epilogue|preface|foreword|afterword|introduction)(?:\.|:.+)?$/i,
      /^(?:пролог|эпилог|предисловие|послесловие|введение)(?:\.|:.+)?$/i,
      /^(?:序章|序言|楔子|尾声|后记|終章|プロローグ|エピローグ|あとがき)(?:\s.+)?$/,
      /［＃[^］]*見出し］/,
    ],
  ],
  [NUMERAL_LEVEL, [/^(?:\d{1,3}|[IVXLC]{1,9})\.?$/]],
];

function isBlank(line: string | undefined): boolean {
  return !line || line.trim() === '';
}

function getHeadingLevel(lines: string[], lineIndex: number): number | undefined {
  const line = lines[lineIndex].trim();
  if (line === '' || line.length > MAX_HEADING_LENGTH || /^\p{Ll}/u.test(line)) {
    return undefined;
  }
  const level = PATTERNS_BY_LEVEL.find(([, patterns]) =>
    patterns.some(pattern => pattern.test(line)),
  )?.[0];
  const isIsolated = isBlank(lines[lineIndex - 1]) && isBlank(lines[lineIndex + 1]);
  return level === NUMERAL_LEVEL && !isIsolated ? undefined : level;
}

/** True for a wrapped line of prose that happens to start with words such as "Chapter 3." */
function continuesSentence(lines: string[], heading: Heading, previous?: Heading): boolean {
  const previousLineIndex = heading.lineIndex - 1;
  const lastCharacter = lines[previousLineIndex]?.trimEnd().slice(-1) ?? '';
  return previous?.lineIndex !== previousLineIndex && /[\p{Ll},]/u.test(lastCharacter);
}

/** True for a line of a printed table of contents, where no text separates the headings. */
function isListed(lines: string[], heading: Heading, previous?: Heading, next?: Heading): boolean {
  const { lineIndex, level } = heading;
  return (
    (previous?.level === level && previous.lineIndex === lineIndex - 1) ||
    (!!next && next.level <= level && lines.slice(lineIndex + 1, next.lineIndex).every(isBlank))
  );
}

export function findHeadings(lines: string[], textLength: number): Heading[] {
  const candidates = lines.flatMap((line, lineIndex) => {
    const level = getHeadingLevel(lines, lineIndex);
    return level === undefined
      ? []
      : { lineIndex, level, title: removeAozoraMarkup(line).replace(/\s+/g, ' ').trim() };
  });
  const numeralCount = candidates.filter(({ level }) => level === NUMERAL_LEVEL).length;
  const areNumeralsChapters = numeralCount * MIN_NUMERAL_INTERVAL <= textLength;
  return candidates
    .filter(({ level }) => level !== NUMERAL_LEVEL || areNumeralsChapters)
    .filter(
      (heading, index, headings) =>
        !continuesSentence(lines, heading, headings[index - 1]) &&
        !isListed(lines, heading, headings[index - 1], headings[index + 1]),
    );
}
