import { findElements, parseXml } from '@formats/xml';

const DEFAULT_VALUES: Record<string, string | undefined> = {
  count: '50',
  startPage: '1',
  startIndex: '1',
};

/** Returns the URL template of an OpenSearch description, or null if it has none for catalogs. */
export function parseOpenSearchTemplate(xml: string): string | null {
  const urls = findElements(parseXml(xml), 'url').map(({ attribs }) => attribs);
  const url =
    urls.find(({ type }) => type?.includes('opds')) ??
    urls.find(({ type }) => type?.includes('atom'));
  return url?.template ?? null;
}

/** Fills OpenSearch's `{searchTerms}` or OPDS 2.0's `{?query}`, and removes optional parameters. */
export function fillSearchTemplate(template: string, query: string): string {
  const encodedQuery = encodeURIComponent(query);
  return template.replace(/\{([?&]?)([^}?]*)\??\}/g, (_match, operator: string, name: string) => {
    if (operator) {
      return name.split(',').includes('query') ? `${operator}query=${encodedQuery}` : '';
    }
    return ['searchTerms', 'query'].includes(name) ? encodedQuery : (DEFAULT_VALUES[name] ?? '');
  });
}
