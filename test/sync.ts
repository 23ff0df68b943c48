import express, { type RequestHandler } from 'express';

import { insertAnnotation } from '@database/queries/annotations';
import { listNoteConflicts, listNoteTexts } from '@database/queries/noteConflicts';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { createWebDavApp, WEBDAV_PASSWORD, type StoredResource } from '@dev/standInServers/webDav';
import { saveNote } from '@services/annotations/editAnnotation';
import type { Services } from '@services/createServices';

const HIGHLIGHTED_TEXT = 'The sea keeps no record of the ships that cross it.';

/** Starts a WebDAV stand-in that logs each request. Set `intercept` to inject a fault. */
export async function startSyncServer() {
  const resources = new Map<string, StoredResource>();
  const state = { resources, requests: [] as string[], intercept: null as RequestHandler | null };
  const app = express()
    .use((request, response, next) => {
      state.requests.push(`${request.method} ${request.path}`);
      return state.intercept ? state.intercept(request, response, next) : next();
    })
    .use(createWebDavApp(resources));
  const url = `${await startLoopbackServer(app)}/dav`;
  return Object.assign(state, {
    account: { url, username: 'reader', password: WEBDAV_PASSWORD },
    listArchivePaths: () => [...resources.keys()].filter(path => path.includes('/archive-')),
  });
}

/** Syncs the devices one after another, and throws the first failure. */
export async function syncInOrder(...devices: Services[]) {
  for (const { sync } of devices) {
    await sync.runSync();
    const { error } = sync.store.getState();
    if (error) {
      throw error;
    }
  }
}

export function addNote({ database }: Services, bookId: string, id: string, note = id) {
  return insertAnnotation(database, {
    id,
    bookId,
    note,
    type: 'note',
    locatorStart: { sectionIndex: 0, offset: 0, quote: '' },
    locatorEnd: { sectionIndex: 0, offset: 4, quote: '' },
    text: HIGHLIGHTED_TEXT,
    color: 'yellow',
    chapterTitle: 'Part 1',
    progress: 0,
    searchText: note,
    createdAt: Date.now(),
  });
}

export function editNote({ database }: Services, id: string, note: string) {
  return saveNote(database, { id, text: HIGHLIGHTED_TEXT }, note);
}

export async function listNotes({ database }: Services) {
  return (await listNoteTexts(database)).map(({ note }) => note).sort();
}

export async function listConflictNotes({ database }: Services) {
  return (await listNoteConflicts(database)).map(({ conflict }) => conflict.note);
}
