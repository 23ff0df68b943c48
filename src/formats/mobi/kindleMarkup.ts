import type { BookContent } from '../bookParser';
import type { MobiHeader } from './header';
import { getExthTexts } from './metadata';
import { createPositionMap, type NavigationPoint, type RawDocument } from './positions';
import { decodeRawText } from './rawText';
import { createSectionConverter, type ReferenceResolver } from '../html/sectionConverter';

/** What differs between MOBI 6 and KF8. */
export interface KindleMarkup extends Omit<ReferenceResolver, 'resolveLink'> {
  documents: RawDocument[];
  navigationPoints: NavigationPoint[];
  /** The target of every link in the book. */
  linkPositions: number[];
  /** Returns null if `href` is not an internal link. */
  parseLinkPosition(href: string): number | null;
  /** Converts a decoded document to standard HTML. */
  normalizeMarkup(markup: string): string;
}

export function createKindleContent(source: KindleMarkup, header: MobiHeader): BookContent {
  const { documents, navigationPoints, linkPositions, resolveResource, readStylesheet } = source;
  const { getLinkTarget, insertAnchors } = createPositionMap(documents, [
    ...linkPositions,
    ...navigationPoints.map(point => point.position),
  ]);
  const isFixedLayout = getExthTexts(header, 'fixedLayout').includes('true');
  const convertDocument = createSectionConverter({
    resolveResource,
    readStylesheet,
    resolveLink(href) {
      const position = source.parseLinkPosition(href);
      return position === null ? null : getLinkTarget(position);
    },
  });

  return {
    structure: {
      sectionSourceSizes: documents.map(({ rawMarkup }) => rawMarkup.length),
      tableOfContents: navigationPoints.map(({ title, depth, position }) => ({
        title,
        depth,
        target: getLinkTarget(position),
      })),
      readingDirection: getExthTexts(header, 'pageProgression').includes('rtl') ? 'rtl' : 'ltr',
    },

    convertSection(sectionIndex) {
      const markup = source.normalizeMarkup(decodeRawText(insertAnchors(sectionIndex), header));
      return convertDocument({ markup, path: '', isFixedLayout });
    },
  };
}
