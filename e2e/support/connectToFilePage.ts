import { setTimeout as sleep } from 'node:timers/promises';

import { createRpcChannel } from '@platform/rpc/channel';
import { PAGE_READY_MESSAGE } from '@platform/rpc/pageMessages';
import type { Services } from '@services/createServices';

import type { BrowserEngine } from './browserEngine';

const POLL_INTERVAL_MS = 10;
const BRIDGE_SCRIPT = `window.outbox = [];
window.ReactNativeWebView = { postMessage: message => outbox.push(message) };`;

/** Loads a bundled page from `file://`, as a phone does, and connects to it over RPC. */
export async function connectToFilePage<PageFunctions extends object>(
  engine: BrowserEngine,
  { assetInstaller, fileSystem }: Services,
  pageName: string,
  hostFunctions: object,
) {
  const directory = await assetInstaller.installAsset('pages');
  const firstScriptPath = `${directory}/engineCheck.js`;
  await fileSystem.writeFile(
    firstScriptPath,
    BRIDGE_SCRIPT + (await fileSystem.readText(firstScriptPath)),
  );
  await engine.loadUrl(fileSystem.getUri(`${directory}/${pageName}/index.html`));

  const inbox: string[] = [];
  const channel = createRpcChannel<PageFunctions>(hostFunctions, message => inbox.push(message));
  let isConnected = true;

  async function relayMessages() {
    while (isConnected) {
      const delivery = `${JSON.stringify(inbox.splice(0))}.forEach(data => postMessage(data, '*'))`;
      const messages = await engine.evaluateExpression<string[]>(`(${delivery}, outbox.splice(0))`);
      messages.filter(message => message !== PAGE_READY_MESSAGE).forEach(channel.receiveMessage);
      await sleep(POLL_INTERVAL_MS);
    }
  }
  const relay = relayMessages();

  async function closePage() {
    isConnected = false;
    await relay;
    await engine.closeEngine();
  }

  return { page: channel.remote, closePage };
}
