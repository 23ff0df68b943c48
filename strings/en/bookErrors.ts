import type { BookOpenErrorCode } from '@formats/bookOpenError';

export const bookErrors = {
  'unsupported-format': {
    title: "Can't open this file",
    detail: "It isn't in a format that Deckle reads.",
  },
  'corrupt-file': {
    title: "Can't open this file",
    detail: 'It is damaged or incomplete. Try getting a new copy.',
  },
  'drm-protected': {
    title: 'This book is DRM-protected',
    detail: "Only the seller's app can open it.",
  },
  'encrypted-archive': {
    title: 'This file is password-protected',
    detail: 'Save a copy without the password and import that.',
  },
  'password-required': {
    title: 'This PDF needs its password',
    detail: 'Open it and enter the password first.',
  },
  'no-text': {
    title: 'No text to convert',
    detail: 'This PDF is a scan: its pages are pictures.',
  },
  interrupted: {
    title: 'Deckle was closed before this finished',
    detail: 'Retry to carry on.',
  },
  'unknown-encoding': {
    title: "Can't read this text",
    detail: "Deckle doesn't recognise its encoding. Save it as UTF-8 and try again.",
  },
  'empty-book': {
    title: 'Nothing to read in this file',
    detail: 'It has no text and no pages.',
  },
  'missing-file': {
    title: "This book's file is missing",
    detail: 'Import it again to carry on where you left off.',
  },
  'insufficient-storage': {
    title: 'Not enough storage',
    detail: 'Free some space on your phone and try again.',
  },
  'file-size-limit': {
    title: 'This file is too large',
    detail: 'The limit is 2 GB.',
  },
  'kindle-size-limit': {
    title: 'This file is too large',
    detail: 'The limit for a Kindle book is 500 MB.',
  },
  'document-size-limit': {
    title: 'This text is too large',
    detail: 'The limit for one text file, chapter or page is 100 MB.',
  },
  'entry-count-limit': {
    title: 'This book has too many parts',
    detail: 'The limit is 50,000 files in one book.',
  },
  'expanded-size-limit': {
    title: 'This book is too large to unpack',
    detail: 'The limit is 20 times its file size plus 200 MB.',
  },
  'nesting-depth-limit': {
    title: "This book's formatting is too complex",
    detail: 'The limit is 512 nested levels.',
  },
} satisfies Record<BookOpenErrorCode, { title: string; detail: string }>;
