import { spawn } from 'node:child_process';

import { chromium, expect } from '@playwright/test';
import getPort from 'get-port';

import { getChromiumLaunchOptions } from '@dev/headless/chromium';

export interface BrowserEngine {
  loadUrl(url: string): Promise<unknown>;
  evaluateExpression<Value>(expression: string): Promise<Value>;
  closeEngine(): Promise<void>;
}

export async function launchChromium(extraArguments: string[] = []): Promise<BrowserEngine> {
  const options = getChromiumLaunchOptions();
  const browser = await chromium.launch({ ...options, args: [...options.args, ...extraArguments] });
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  // Android's WebView cannot fetch a file URL under any setting.
  await page.addInitScript('window.fetch = () => Promise.reject(new TypeError("Failed to fetch"))');
  return {
    loadUrl: url => page.goto(url),
    evaluateExpression: expression => page.evaluate(expression),
    closeEngine: () => browser.close(),
  };
}

/** Drives WebKitGTK, the nearest open-source engine to the iOS WebView, over WebDriver. */
export async function launchWebKit(): Promise<BrowserEngine> {
  const port = await getPort({ host: '127.0.0.1' });
  const driver = spawn(
    'xvfb-run',
    ['-a', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
    },
  );

  async function sendCommand(method: string, path: string, body?: object) {
    const url = `http://127.0.0.1:${port}${path}`;
    const response = await fetch(url, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) {
      throw new Error(`WebDriver ${path} returned ${value.error}: ${value.message}`);
    }
    return value;
  }

  await expect(() => sendCommand('GET', '/status')).toPass({ timeout: 60_000 });
  const { sessionId } = await sendCommand('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;
  return {
    loadUrl: url => sendCommand('POST', `${session}/url`, { url }),
    evaluateExpression: expression =>
      sendCommand('POST', `${session}/execute/sync`, { script: `return ${expression}`, args: [] }),
    async closeEngine() {
      await sendCommand('DELETE', session);
      process.kill(-driver.pid!);
    },
  };
}
