export const network = {
  errors: {
    offline: { title: "You're offline", detail: 'Connect to a network and try again.' },
    blocked: {
      title: 'Network use is blocked',
      detail: 'You can allow it again under More, Privacy.',
    },
    'invalid-url': {
      title: "That address won't work",
      detail: 'It must be a web address that starts with https:// or http://.',
    },
    unreachable: {
      title: "Couldn't reach the server",
      detail: 'The connection failed or was interrupted. Try again in a moment.',
    },
    timeout: { title: "The server didn't respond", detail: 'Try again in a moment.' },
    'size-limit': {
      title: 'The download is too large',
      detail: 'The server sent more than Deckle accepts for this.',
    },
    'redirect-limit': {
      title: 'The address leads nowhere',
      detail: 'The server keeps sending Deckle to another address.',
    },
    unauthorized: { title: 'Access was refused', detail: "The server didn't let Deckle in." },
    'not-found': { title: 'Nothing was found there', detail: 'It may have moved or been removed.' },
    'rate-limited': { title: 'Too many requests', detail: 'Wait a minute and try again.' },
    'upload-size-limit': {
      title: 'Too large for the server',
      detail: "Raise the server's upload size limit and try again.",
    },
    'server-full': { title: 'The server is full', detail: 'Free some space there and try again.' },
    'server-error': { title: 'The server has a problem', detail: 'Try again later.' },
    'unexpected-response': {
      title: "Couldn't understand the server",
      detail: "Its answer wasn't what Deckle expected. On public Wi-Fi, you may need to sign in.",
    },
  },
};
