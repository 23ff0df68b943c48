import { DiscoverError } from '@api/discoverError';
import type { HttpClient } from '@api/http/httpClient';
import { findCatalog } from '@api/opds/findCatalog';
import { createOpdsClient, type CatalogAccount, type OpdsClient } from '@api/opds/opdsClient';
import type { Database } from '@database/database';
import {
  deleteCatalogSource,
  upsertCatalogSource,
  type CatalogSource,
} from '@database/queries/catalogs';
import type { PlatformAdapters } from '@platform/adapters';

import type { DataChanges } from '../dataChanges';
import type { Secrets } from '../storage/secrets';

export interface SourceDraft extends CatalogAccount {
  /** Omitted for a new source. */
  id?: string;
  /** If empty, the catalog's own title is used. */
  name: string;
}

export interface Catalogs {
  /** Stores the source only if its catalog answers. */
  saveSource(draft: SourceDraft): Promise<CatalogSource>;
  removeSource(sourceId: string): Promise<void>;
  /** Returns null after a restore on another device, because a backup has no secrets. */
  findAccount(sourceId: string): Promise<CatalogAccount | null>;
  getClient(sourceId: string): Promise<OpdsClient>;
}

interface CatalogsDependencies extends Pick<PlatformAdapters, 'crypto'> {
  database: Database;
  dataChanges: DataChanges;
  httpClient: HttpClient;
  secrets: Secrets;
}

const getSecretKey = (sourceId: string): string => `catalog.${sourceId}`;

export function createCatalogs({
  crypto,
  database,
  dataChanges,
  httpClient,
  secrets,
}: CatalogsDependencies): Catalogs {
  // A client keeps its server's Digest challenge.
  const clientsById = new Map<string, OpdsClient>();

  async function findAccount(sourceId: string): Promise<CatalogAccount | null> {
    return JSON.parse((await secrets.getSecret(getSecretKey(sourceId))) ?? 'null');
  }

  return {
    findAccount,

    async saveSource({ id = crypto.createUuid(), name, ...typedAccount }) {
      const { account, rootPage } = await findCatalog(typedAccount, httpClient, crypto.createUuid);
      const { origin, host } = new URL(account.url);
      const kind = rootPage.searchLink?.href.endsWith('/opds/osd') ? 'calibreweb' : 'opds';
      const source: CatalogSource = { id, name: name || rootPage.title || host, kind, origin };
      await secrets.setSecret(getSecretKey(id), JSON.stringify(account));
      await upsertCatalogSource(database, source);
      clientsById.delete(id);
      dataChanges.notifyChange('catalogs');
      return source;
    },

    async removeSource(sourceId) {
      await secrets.deleteSecret(getSecretKey(sourceId));
      await deleteCatalogSource(database, sourceId);
      clientsById.delete(sourceId);
      dataChanges.notifyChange('catalogs');
    },

    async getClient(sourceId) {
      const cachedClient = clientsById.get(sourceId);
      if (cachedClient) {
        return cachedClient;
      }
      const account = await findAccount(sourceId);
      if (!account) {
        throw new DiscoverError(
          'missing-secret',
          `Secure storage has no account for source ${sourceId}`,
        );
      }
      const client = createOpdsClient(account, httpClient, crypto.createUuid);
      clientsById.set(sourceId, client);
      return client;
    },
  };
}
