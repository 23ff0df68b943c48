import type { Services } from '@services/createServices';
import { addFeed } from '@services/feeds/subscriptions';

import { BLOGS_HOSTNAME } from '../standInServers/blogs';
import { CATALOG_HOSTNAME } from '../standInServers/opdsCatalog';

export async function seedDiscover(services: Services): Promise<void> {
  await services.catalogs.saveSource({
    url: CATALOG_HOSTNAME,
    name: '',
    username: '',
    password: '',
  });
  await addFeed(`${BLOGS_HOSTNAME}/type`, services);
  await addFeed(`${BLOGS_HOSTNAME}/field`, services);
}
