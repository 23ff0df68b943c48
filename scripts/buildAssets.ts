import { buildStaleAssets } from './assets/buildStaleAssets';

void buildStaleAssets();
