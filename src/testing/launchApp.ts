import type * as TestingLibrary from '@testing-library/react-native';
import type { TestMember } from '../../server/testing/testAgency';
import { afterThisTest } from './cleanUp';
import { appSurroundings } from './native/appSurroundings';
import type { BareWorld } from './world';

interface Options {
  /** Starts as though this member had signed in earlier. */
  as?: TestMember;
  /** The link that opens the app. */
  link?: string;
}

const FRAME_MS = 20;

/**
 * Starts the whole app from index.js, as a phone does. Each launch loads React
 * afresh, so use the `screen` that comes back rather than an imported one.
 */
export async function launchApp(world: BareWorld, { as, link }: Options = {}) {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
  appSurroundings.launchUrl = link ?? null;
  // Otherwise loading the library installs the fake timers anew, and resets the clocks.
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
  const library: typeof TestingLibrary = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  const { act, fireEvent, within } = library;

  if (as) {
    await require('../services/device/storage').storage.unlock();
    await require('../services/session/session').beginSession(as.session);
  }
  require('../../index');
  const screen = library.render(
    require('react').createElement(require('../../App').default),
  );

  /** Waits until requests are answered and the screen has stopped changing. */
  async function waitForIdle() {
    // React draws only as an `act` ends, and what it draws may fetch in turn.
    for (let round = 0; round < 4; round++) {
      await act(() => world.waitForIdle(FRAME_MS));
    }
  }

  /** Does something to the phone, such as `fakePhone.set`, and lets the app react. */
  async function after(change: () => unknown) {
    await act(async () => void (await change()));
    await waitForIdle();
  }

  let isOpen = true;
  function close() {
    if (isOpen) {
      isOpen = false;
      screen.unmount();
    }
  }
  afterThisTest(close);
  await waitForIdle();

  return {
    screen,
    fireEvent,
    within,
    waitForIdle,
    after,
    pass: (milliseconds: number, stepMs?: number) =>
      after(() => world.pass(milliseconds, stepMs)),
    async press(name: string | RegExp, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name }));
      await waitForIdle();
    },
    async type(label: string | RegExp, text: string) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await waitForIdle();
    },
    /** Launch again afterwards to restart with what was stored. */
    kill() {
      close();
      world.killApp();
    },
  };
}
export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;
