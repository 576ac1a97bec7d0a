import { chromium, type CDPSession } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { findChromium } from '../../scripts/findProgram';

/** Listens in on the page's real speaker and notifications. */
const LISTEN = `
  const notices = new Set();
  Notification = class extends Notification {
    constructor(...made) { super(...made); notices.add(this); }
    close() { super.close(); notices.delete(this); }
  };
  let meter;
  const samples = new Float32Array(32768);
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (speaker) {
    connect.call(this, (meter ??= new AnalyserNode(this.context, { fftSize: samples.length })));
    return connect.call(this, speaker);
  };
  globalThis.observe = async () => {
    meter?.getFloatTimeDomainData(samples);
    return {
      hidden: document.hidden,
      title: document.title,
      polls: performance.getEntriesByType('resource').filter(each => each.name.includes('/flags/summary')).length,
      notices: [...notices].map(each => each.title + ': ' + each.body),
      isLoud: samples.some(sample => sample > 0.5),
      hasSounded: meter !== undefined,
    };
  };`;

/** A tab that Playwright leaves alone. */
async function openBareTab(browser: CDPSession) {
  const { targetId } = await browser.send('Target.createTarget', {
    url: 'about:blank',
  });
  const { sessionId } = await browser.send('Target.attachToTarget', {
    targetId,
  });
  const awaited: ((result: any) => void)[] = [];
  browser.on('Target.receivedMessageFromTarget', event => {
    const { id, result } = JSON.parse(event.message);
    if (event.sessionId === sessionId) {
      awaited[id - 1]?.(result);
    }
  });
  return {
    close: () => browser.send('Target.closeTarget', { targetId }),
    send: (method: string, params = {}) =>
      new Promise<any>((resolve, reject) => {
        const message = JSON.stringify({
          id: awaited.push(resolve),
          method,
          params,
        });
        browser
          .send('Target.sendMessageToTarget', { sessionId, message })
          .catch(reject);
      }),
  };
}

/**
 * Chromium as people have it. Playwright's own pages always count as visible and
 * as pressed, and it switches the throttling of hidden ones off.
 */
export async function openDesk() {
  const launched = await chromium.launch({
    executablePath: findChromium(),
    ignoreDefaultArgs: [
      '--disable-background-timer-throttling',
      '--disable-backgrounding-occluded-windows',
    ],
    // One timer a minute, which otherwise begins after five minutes out of sight.
    args: [
      '--enable-features=IntensiveWakeUpThrottling:grace_period_seconds/1',
    ],
  });
  onTestFinished(() => launched.close());
  const browser = await launched.newBrowserCDPSession();
  await browser.send('Browser.grantPermissions', {
    permissions: ['notifications'],
  });

  /** As the browser restores one: with its session's storage, and never pressed. */
  async function restoreTab(url: string, storageJson: string) {
    const { send, close } = await openBareTab(browser);
    const evaluate = async (expression: string, userGesture = false) =>
      (
        await send('Runtime.evaluate', {
          expression,
          userGesture,
          awaitPromise: true,
          returnByValue: true,
        })
      )?.result.value;
    await send('Page.enable');
    await send('Page.addScriptToEvaluateOnNewDocument', {
      source: `{ ${LISTEN}; Object.assign(sessionStorage, ${storageJson}) }`,
    });
    await send('Page.navigate', { url });
    return {
      close,
      reload: () => send('Page.reload'),
      observe: () => evaluate('globalThis.observe?.()'),
      async press(text: string) {
        const button = `[...document.querySelectorAll('button')].find(each => each.innerText === ${JSON.stringify(text)})`;
        await expect
          .poll(() => evaluate(`!!${button}`), { message: text })
          .toBe(true);
        await evaluate(`${button}.click()`, true);
      },
    };
  }

  return { restoreTab, openOtherTab: () => openBareTab(browser) };
}
