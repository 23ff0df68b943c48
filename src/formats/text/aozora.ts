// Aozora Bunko's notation, in which most Japanese text files are written: 漢字《かんじ》 is a
// reading, ｜ marks the start of its base text, and ［＃…］ is a note to the typesetter.
const RUBY_PATTERN = /(?:(｜)([^｜《<]{1,30})|([\u3400-\u9fff々〆ヶ]{1,30}))《([ぁ-ヿ]{1,40})》/g;
const NOTE_PATTERN = /［＃[^］]{1,200}］/g;

/** The notation stays in the text, inside `rp` elements, which are neither shown nor spoken. */
export function renderAozoraMarkup(escapedText: string): string {
  const markup = escapedText.replace(NOTE_PATTERN, '<rp>$&</rp>');
  return markup.includes('《')
    ? markup.replace(RUBY_PATTERN, '<rp>$1</rp><ruby>$2$3<rp>《</rp><rt>$4</rt><rp>》</rp></ruby>')
    : markup;
}

export function removeAozoraMarkup(text: string): string {
  return text.replace(NOTE_PATTERN, '').replace(RUBY_PATTERN, '$2$3');
}
