import { TransferError } from '@formats/transferError';

import { parseListing, type RemoteEntry } from './parseListing';
import { formatBasicAuthorization } from '../http/authorization';
import type { HttpClient, HttpRequest } from '../http/httpClient';
import type { HttpResponse } from '../http/httpResponse';

export interface WebDavAccount {
  url: string;
  username: string;
  password: string;
}

/** A `path` is relative to the account's URL, and that of a directory ends with a slash. */
export interface WebDavClient {
  /** Returns null if the directory does not exist. */
  listDirectory(path: string): Promise<RemoteEntry[] | null>;
  findEntry(path: string): Promise<RemoteEntry | null>;
  createDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns false if the file does not exist. */
  downloadFile(
    path: string,
    localPath: string,
    onProgress?: (receivedBytes: number) => void,
  ): Promise<boolean>;
  uploadFile(path: string, localPath: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

const NOT_FOUND = 404;
const METHOD_NOT_ALLOWED = 405;
const LOCKED = 423;
const UNSUPPORTED_METHOD_STATUSES = [METHOD_NOT_ALLOWED, 501];
const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><getcontentlength/><getlastmodified/></prop></propfind>';

export function createWebDavClient(
  { url, username, password }: WebDavAccount,
  httpClient: HttpClient,
  signal?: AbortSignal,
): WebDavClient {
  const { origin, pathname } = new URL(url);
  const baseUrl = origin + pathname.replace(/\/?$/, '/');
  const authorization = formatBasicAuthorization({ username, password });
  const credentials = username || password ? { origin, authorization } : undefined;

  function sendRequest(path: string, options: Partial<HttpRequest>): Promise<HttpResponse> {
    return httpClient.sendRequest({
      ...options,
      url: baseUrl + path,
      purpose: 'sync',
      credentials,
      signal,
    });
  }

  async function requestText(
    path: string,
    options: Partial<HttpRequest>,
  ): Promise<{ status: number; text: string }> {
    const response = await sendRequest(path, options);
    return { status: response.status, text: new TextDecoder().decode(await response.readBytes()) };
  }

  async function findProperties(path: string, depth: '0' | '1'): Promise<RemoteEntry[] | null> {
    const { status, text } = await requestText(path, {
      method: 'PROPFIND',
      headers: { depth, 'content-type': 'application/xml; charset=utf-8' },
      body: PROPFIND_BODY,
      handledStatuses: [NOT_FOUND, ...UNSUPPORTED_METHOD_STATUSES],
    });
    if (UNSUPPORTED_METHOD_STATUSES.includes(status)) {
      throw new TransferError('not-webdav', `PROPFIND status is ${status}, expected 207`);
    }
    return status === NOT_FOUND ? null : parseListing(text);
  }

  return {
    listDirectory: path => findProperties(path, '1'),
    findEntry: async path => (await findProperties(path, '0'))?.[0] ?? null,

    async createDirectory(path) {
      // These statuses mean that the directory exists, or that another device is creating it.
      await requestText(path, { method: 'MKCOL', handledStatuses: [METHOD_NOT_ALLOWED, LOCKED] });
    },

    async readText(path) {
      const { status, text } = await requestText(path, { handledStatuses: [NOT_FOUND] });
      return status === NOT_FOUND ? null : text;
    },

    async writeText(path, body) {
      await requestText(path, { method: 'PUT', headers: { 'content-type': 'text/plain' }, body });
    },

    async downloadFile(path, localPath, onProgress) {
      const response = await sendRequest(path, {
        handledStatuses: [NOT_FOUND],
        maxSizeBytes: Infinity,
      });
      if (response.status === NOT_FOUND) {
        await response.readChunks(() => {});
        return false;
      }
      await response.saveToFile(localPath, onProgress);
      return true;
    },

    async uploadFile(path, bodyPath) {
      const headers = { 'content-type': 'application/octet-stream' };
      await requestText(path, { method: 'PUT', headers, bodyPath });
    },

    async deleteFile(path) {
      // A file is locked while another device deletes it.
      await requestText(path, { method: 'DELETE', handledStatuses: [NOT_FOUND, LOCKED] });
    },
  };
}
