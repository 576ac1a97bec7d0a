import type * as phone from './backButton';

interface Entry {
  index: number;
  sameDocument: boolean;
}

/** The browser's Navigation API, which tells the user's Back from the app's own. */
const { navigation } = window as unknown as {
  navigation?: {
    currentEntry: Entry;
    entries(): Entry[];
    addEventListener(
      type: 'navigate',
      listener: (event: {
        navigationType: string;
        userInitiated: boolean;
        destination: Entry;
      }) => void,
    ): void;
  };
};

const closers = new Set<() => void>();
let stepsBack = 0;
let afterReturn: (() => void) | undefined;

navigation?.addEventListener('navigate', event => {
  const isByUser = event.navigationType === 'traverse' && event.userInitiated;
  stepsBack = isByUser
    ? navigation.currentEntry.index - event.destination.index
    : 0;
});

// The step is undone before the navigator hears of it.
window.addEventListener(
  'popstate',
  event => {
    if (afterReturn) {
      event.stopImmediatePropagation();
      afterReturn();
      afterReturn = undefined;
    } else if (stepsBack !== 0 && closers.size > 0) {
      event.stopImmediatePropagation();
      afterReturn = [...closers].at(-1);
      window.history.go(stepsBack);
    }
  },
  { capture: true },
);

export const keepInHistory: typeof phone.keepInHistory = () =>
  window.history.pushState(window.history.state, '');

export const takeBackButton: typeof phone.takeBackButton = close => {
  const before = navigation?.entries()[navigation.currentEntry.index - 1];
  // From the app's first page, Back would leave without a word.
  if (navigation && !before?.sameDocument) {
    keepInHistory();
  }
  closers.add(close);
  return () => void closers.delete(close);
};
