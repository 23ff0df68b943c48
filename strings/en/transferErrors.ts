import type { TransferErrorCode } from '@formats/transferError';

export const transferErrors = {
  'not-a-backup': {
    title: 'That isn’t a Deckle backup',
    detail: 'It’s another kind of file, or it was only partly copied. Nothing has been changed.',
  },
  'corrupt-backup': {
    title: 'This backup is damaged',
    detail: 'Nothing has been changed. Try another copy of it.',
  },
  'insufficient-storage': {
    title: 'Not enough free space',
    detail:
      'Free some space and try again. Backing up or restoring needs about twice your library’s size.',
  },
  'storage-failure': {
    title: 'A file couldn’t be read or saved',
    detail: 'Your library is safe. Check that there’s free space and try again.',
  },
  'newer-version': {
    title: 'Update Deckle',
    detail: 'This was saved by a newer version of Deckle. Nothing has been changed.',
  },
  'corrupt-sync-archive': {
    title: 'The synced data can’t be read',
    detail:
      'Your library is safe. Delete the archive files in the server’s Deckle folder, then sync each phone.',
  },
  'not-webdav': {
    title: 'That isn’t a WebDAV address',
    detail: 'Look for the WebDAV address in your server’s file settings.',
  },
  'not-connected': {
    title: 'This book isn’t on this phone',
    detail: 'Set up Cloud sync under More to download it, or import its file again.',
  },
  'not-uploaded': {
    title: 'This book isn’t on your server yet',
    detail: 'Sync the phone that has it over Wi-Fi, then try again.',
  },
  'incomplete-transfer': {
    title: 'The transfer was cut short',
    detail: 'Nothing was lost. Try again in a moment.',
  },
} satisfies Record<TransferErrorCode, { title: string; detail: string }>;
