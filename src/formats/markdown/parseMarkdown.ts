import MarkdownIt from 'markdown-it';

import type { BookContent, LinkTarget } from '../bookParser';
import { getHeadingDepths } from '../headingDepths';
import { addDefaultStylesheet } from '../html/defaultStylesheet';
import { extractPlainText } from '../html/sanitizeMarkup';
import { createSectionConverter, NULL_RESOLVER } from '../html/sectionConverter';
import { resolveReference } from '../resourcePath';
import { TARGET_SECTION_LENGTH } from '../section';

// Raw HTML is allowed because the output passes the sanitizer like any other markup.
const markdown = new MarkdownIt({ html: true });

type Token = ReturnType<typeof markdown.parse>[number];

interface MarkdownSection {
  tokens: Token[];
  length: number;
}

interface Heading {
  title: string;
  level: number;
  target: LinkTarget;
}

/** A heading starts a new page only after this much text, so that notes do not become slides. */
const MIN_CHAPTER_LENGTH = 3000;

function splitSections(tokens: Token[]): MarkdownSection[] {
  let section: MarkdownSection = { tokens: [], length: 0 };
  const sections = [section];
  for (const token of tokens) {
    const isBlockStart = token.level === 0 && token.nesting !== -1;
    const isChapterHeading = token.tag === 'h1' || token.tag === 'h2';
    const maxLength = isChapterHeading ? MIN_CHAPTER_LENGTH : TARGET_SECTION_LENGTH;
    if (isBlockStart && section.length > maxLength) {
      section = { tokens: [], length: 0 };
      sections.push(section);
    }
    section.tokens.push(token);
    section.length += token.content.length;
  }
  return sections;
}

function getInlineText(token: Token): string {
  const markup = markdown.renderer.render([token], markdown.options, {});
  return extractPlainText(markup).replaceAll('\n', ' ');
}

/** Lists the headings, and gives each the id by which GitHub links to it. */
function indexHeadings(sections: MarkdownSection[]): Heading[] {
  const countsBySlug = new Map<string, number>();
  return sections.flatMap(({ tokens }, sectionIndex) =>
    tokens.flatMap((token, tokenIndex) => {
      const title = token.type === 'heading_open' ? getInlineText(tokens[tokenIndex + 1]) : '';
      if (title === '') {
        return [];
      }
      const slug = title
        .toLowerCase()
        .replace(/[^\p{L}\p{N} _-]/gu, '')
        .replaceAll(' ', '-');
      const count = countsBySlug.get(slug) ?? 0;
      const anchorId = count === 0 && slug !== '' ? slug : `${slug}-${count}`;
      countsBySlug.set(slug, count + 1);
      token.attrSet('id', anchorId);
      return { title, level: Number(token.tag[1]), target: { sectionIndex, anchorId } };
    }),
  );
}

/** Returns the text of the first heading if it is of the first level. */
export function findTitleHeading(source: string): string | null {
  const [heading] = indexHeadings(splitSections(markdown.parse(source, {})).slice(0, 1));
  return heading?.level === 1 ? heading.title : null;
}

export function parseMarkdown(source: string): BookContent {
  const sections = splitSections(markdown.parse(source, {}));
  const headings = indexHeadings(sections);
  const depths = getHeadingDepths(headings.map(heading => heading.level));
  const targetsById = new Map(headings.map(({ target }) => [target.anchorId, target]));
  const convertDocument = createSectionConverter({
    ...NULL_RESOLVER,
    resolveLink(href) {
      const reference = resolveReference(href, '');
      return reference?.path === '' ? (targetsById.get(reference.fragment) ?? null) : null;
    },
  });

  return {
    structure: {
      sectionSourceSizes: sections.map(section => section.length),
      tableOfContents: headings.map(({ title, target }, index) => ({
        title,
        target,
        depth: depths[index],
      })),
      readingDirection: 'ltr',
    },

    convertSection(sectionIndex) {
      const markup = markdown.renderer.render(sections[sectionIndex].tokens, markdown.options, {});
      return convertDocument({ markup: addDefaultStylesheet(markup), path: '' });
    },
  };
}
