import type { DiscoverErrorCode } from '@api/discoverError';

export const discover = {
  title: 'Discover',
  tabs: { Catalogs: 'Catalogs', Feeds: 'Feeds' },
  address: 'Address',
  addressRequired: 'Enter an address.',
  remove: 'Remove',
  removeTitle: 'Remove “%{name}”?',
  errors: {
    'not-a-catalog': {
      title: 'No catalog was found there',
      detail: 'Check the address. On public Wi-Fi, you may need to sign in first.',
    },
    'not-a-feed': {
      title: 'No feed was found there',
      detail: "Look for an RSS or Atom link on the site, and enter that link's address.",
    },
    'not-opml': {
      title: "That isn't an OPML file",
      detail: 'Export one from your other feed reader.',
    },
    'credentials-required': {
      title: 'This catalog needs a login',
      detail: 'Enter your username and password.',
    },
    'credentials-refused': {
      title: 'Wrong username or password',
      detail: "If they are right, your account isn't allowed to do this.",
    },
    'credentials-in-url': {
      title: 'That address contains a password',
      detail: "Feed addresses go into backups, so Deckle doesn't store one with a password.",
    },
    'foreign-challenge': {
      title: 'Another address asked for your login',
      detail:
        "Deckle didn't send it there. If the catalog has moved, or uses https://, enter its new address.",
    },
    'missing-secret': {
      title: 'Enter the address again',
      detail: "A backup doesn't include a catalog's full address or its login.",
    },
    'html-response': {
      title: 'The server sent a web page, not the book',
      detail: 'It may be asking you to sign in. Check the login for this catalog.',
    },
  } satisfies Record<DiscoverErrorCode, { title: string; detail: string }>,
};
