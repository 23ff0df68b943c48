import { chromium, type Browser } from '@playwright/test';

import { createRpcChannel } from '@platform/rpc/channel';
import { PAGE_READY_MESSAGE } from '@platform/rpc/pageMessages';
import type { WorkerPageFunctions } from '@platform/rpc/workerPage';
import type { Services } from '@services/createServices';

import { getChromiumLaunchOptions } from './chromium';

async function launchWorkerPage({
  assetInstaller,
  fileSystem,
  workerPage,
}: Services): Promise<Browser> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const channel = createRpcChannel<WorkerPageFunctions>(workerPage.hostFunctions, data =>
    page.evaluate(`window.postMessage(${JSON.stringify(data)}, '*')`),
  );
  await page.exposeFunction('postToHost', (message: string) => {
    if (message === PAGE_READY_MESSAGE) {
      workerPage.store.setState({ page: channel.remote });
    } else {
      channel.receiveMessage(message);
    }
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: data => postToHost(data) }');
  const pagesDirectory = await assetInstaller.installAsset('pages');
  await page.goto(fileSystem.getUri(`${pagesDirectory}/worker/index.html`));
  return browser;
}

/** Runs the worker page in Chromium from its first job on. Returns a function that closes it. */
export function hostWorkerPage(services: Services): () => Promise<void> {
  let browser: Promise<Browser> | undefined;
  const unsubscribe = services.workerPage.store.subscribe(() => {
    browser ??= launchWorkerPage(services);
  });
  return async () => {
    unsubscribe();
    await (await browser)?.close();
  };
}
