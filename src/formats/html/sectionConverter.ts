import { memoize, uniq } from 'lodash-es';

import type { LinkTarget } from '../bookParser';
import { encodePathAsUrl } from '../resourcePath';
import type { Section } from '../section';
import { sanitizeStylesheet, type SanitizedStylesheet, type UrlRewriter } from './sanitizeCss';
import { sanitizeMarkup, type StyleSource } from './sanitizeMarkup';

/** How a format resolves the references in its markup. `basePath` is the referring document. */
export interface ReferenceResolver {
  /** Returns a path relative to the resource directory, or null if the book has no such file. */
  resolveResource(href: string, basePath: string): string | null;
  resolveLink(href: string, basePath: string): LinkTarget | null;
  /** Reads a path that `resolveResource` returned. */
  readStylesheet(path: string): Promise<string>;
}

/** For markup that can refer to nothing outside itself. */
export const NULL_RESOLVER: ReferenceResolver = {
  resolveResource: () => null,
  resolveLink: () => null,
  readStylesheet: async () => '',
};

interface SourceDocument {
  markup: string;
  path: string;
  isFixedLayout?: boolean;
}

export type SectionConverter = (document: SourceDocument) => Promise<Section>;

interface Stylesheet extends SanitizedStylesheet {
  resourcePaths: string[];
}

const EMBEDDED_RESOURCE_PATTERN = /^data:(image|font|application\/(x-)?font)/i;

/** Creates the function that converts the HTML documents of one book to sections. */
export function createSectionConverter(resolver: ReferenceResolver): SectionConverter {
  /** The returned function appends each resource that it resolves to `resourcePaths`. */
  function createUrlRewriter(basePath: string, resourcePaths: string[]): UrlRewriter {
    return href => {
      if (EMBEDDED_RESOURCE_PATTERN.test(href)) {
        return href;
      }
      const path = resolver.resolveResource(href, basePath);
      if (path === null) {
        return null;
      }
      resourcePaths.push(path);
      return encodePathAsUrl(path);
    };
  }

  function convertStylesheet(css: string, path: string): Stylesheet {
    const resourcePaths: string[] = [];
    return { ...sanitizeStylesheet(css, createUrlRewriter(path, resourcePaths)), resourcePaths };
  }

  // The formats without files repeat one style element in every section.
  const convertStyleElement = memoize(convertStylesheet, (css, path) => `${path}\n${css}`);

  const loadStylesheetFile = memoize(async (path: string) =>
    convertStylesheet(await resolver.readStylesheet(path), path),
  );

  /** Loads `sources` in cascade order, each after the stylesheets that it imports. */
  async function loadStylesheets(
    sources: StyleSource[],
    basePath: string,
    visitedPaths: Set<string>,
  ): Promise<Stylesheet[]> {
    const stylesheets: Stylesheet[] = [];
    for (const source of sources) {
      const path = 'href' in source ? resolver.resolveResource(source.href, basePath) : basePath;
      if (path === null || ('href' in source && visitedPaths.has(path))) {
        continue;
      }
      visitedPaths.add(path);
      const stylesheet =
        'css' in source ? convertStyleElement(source.css, path) : await loadStylesheetFile(path);
      const imports = stylesheet.importHrefs.map(href => ({ href }));
      stylesheets.push(...(await loadStylesheets(imports, path, visitedPaths)), stylesheet);
    }
    return stylesheets;
  }

  return async ({ markup, path, isFixedLayout = false }) => {
    const resourcePaths: string[] = [];
    const rewriters = {
      rewriteUrl: createUrlRewriter(path, resourcePaths),
      resolveLink: (href: string) => resolver.resolveLink(href, path),
    };
    let content = sanitizeMarkup(markup, rewriters);
    const stylesheets = await loadStylesheets(content.styleSources, path, new Set([path]));

    // The stylesheets are known only after the first pass, which collapsed all whitespace.
    const preformattedClasses = stylesheets
      .flatMap(stylesheet => stylesheet.preformattedClasses)
      .filter(className => markup.includes(className));
    if (preformattedClasses.length > 0) {
      content = sanitizeMarkup(markup, rewriters, preformattedClasses);
    }

    return {
      xhtml: content.xhtml,
      text: content.text,
      anchors: content.anchors,
      auxiliaryRanges: content.auxiliaryRanges,
      splitPoints: content.splitPoints,
      stylesheets: stylesheets.map(stylesheet => stylesheet.css),
      resourcePaths: uniq([...resourcePaths, ...stylesheets.flatMap(sheet => sheet.resourcePaths)]),
      fixedPageSize: isFixedLayout ? content.declaredPageSize : null,
    };
  };
}
