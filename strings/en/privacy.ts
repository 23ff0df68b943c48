import type { RequestPurpose } from '@api/http/httpClient';

export const privacy = {
  title: 'Privacy',
  summary: 'See and block network use',
  blockedSummary: 'Network blocked',
  intro:
    'Deckle has no server and collects nothing. It goes online only for what you set up or ask for.',
  block: 'Block all network use',
  blockDescription: 'Reading, listening and your notes keep working',
  hosts: 'Contacted so far',
  emptyTitle: 'No one so far',
  emptyMessage: 'Every server that Deckle contacts will be listed here, with the reason.',
  requestCount: { one: '1 request', other: '%{count} requests' },
  purpose: {
    assistant: 'Asking your custom assistant',
    languagePack: 'Downloading a language pack',
    hardcover: 'Sending progress to Hardcover',
    sync: 'Syncing with your server',
    nearby: 'Sharing a book nearby',
    catalog: 'Browsing a catalog',
    feed: 'Refreshing a feed',
    article: 'Saving an article',
    metadata: 'Fetching book details',
  } satisfies Record<RequestPurpose, string>,
};
