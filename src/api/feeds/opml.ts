import { escapeXml, findElement, findElements, getAttribute, parseXml } from '@formats/xml';

import { DiscoverError } from '../discoverError';

export interface Subscription {
  title: string;
  url: string;
}

/** Nested outlines are flattened. Each `url` is as the file has it. */
export function parseOpml(xml: string): Subscription[] {
  const root = /<opml[\s>]/i.test(xml) && findElement(parseXml(xml), 'opml');
  if (!root) {
    throw new DiscoverError('not-opml', 'Document has no opml element');
  }
  return findElements(root, 'outline')
    .map(outline => ({
      title: getAttribute(outline, 'title') || getAttribute(outline, 'text') || '',
      url: getAttribute(outline, 'xmlurl')?.trim() ?? '',
    }))
    .filter(({ url }) => url !== '');
}

export function formatOpml(subscriptions: Subscription[]): string {
  const outlines = subscriptions.map(
    ({ title, url }) =>
      `    <outline type="rss" text="${escapeXml(title)}" xmlUrl="${escapeXml(url)}"/>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head><title>Deckle</title></head>
  <body>
${outlines.join('')}  </body>
</opml>
`;
}
