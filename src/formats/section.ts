/** A range of a section's text. `endOffset` is exclusive. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

export interface Anchor extends TextRange {
  id: string;
}

/** A position at which the markup can be cut into well-formed documents. */
export interface SplitPoint {
  textOffset: number;
  markupOffset: number;
  /** The number of elements that start before this position. */
  elementCount: number;
  /** Start tags of the elements that are open at this position. */
  openingMarkup: string;
  /** End tags of the same elements. */
  closingMarkup: string;
}

export interface PageSize {
  width: number;
  height: number;
}

/**
 * One chapter, as sanitized XHTML and as plain text with matching offsets. In `text`, each block
 * ends with one `\n`, and each `img`, `svg` and `hr` element is one space.
 */
export interface Section {
  xhtml: string;
  text: string;
  /** Sanitized CSS, in cascade order. */
  stylesheets: string[];
  /** Images and fonts that the markup and the CSS use, relative to the resource directory. */
  resourcePaths: string[];
  anchors: Anchor[];
  /** Text that is not part of the prose: note markers, ruby readings and print page numbers. */
  auxiliaryRanges: TextRange[];
  splitPoints: SplitPoint[];
  /** The authored size of a fixed-layout page, in CSS pixels. Null if the section reflows. */
  fixedPageSize: PageSize | null;
}

export const EMPTY_SECTION: Section = {
  xhtml: '',
  text: '',
  stylesheets: [],
  resourcePaths: [],
  anchors: [],
  auxiliaryRanges: [],
  splitPoints: [],
  fixedPageSize: null,
};

/** Text without chapters is cut into sections of about this many characters. */
export const TARGET_SECTION_LENGTH = 100_000;

/** A part of a section, as a well-formed document. */
export interface SectionSlice extends TextRange {
  xhtml: string;
}

/** Returns the smallest slice of `section` that contains `range`. */
export function sliceSection(section: Section, range: TextRange): SectionSlice {
  const start = section.splitPoints.findLast(point => point.textOffset <= range.startOffset);
  const end = section.splitPoints.find(point => point.textOffset >= range.endOffset);
  const markup = section.xhtml.slice(start?.markupOffset, end?.markupOffset);
  return {
    xhtml: (start?.openingMarkup ?? '') + markup + (end?.closingMarkup ?? ''),
    startOffset: start?.textOffset ?? 0,
    endOffset: end?.textOffset ?? section.text.length,
  };
}
