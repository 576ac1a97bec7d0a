import type * as phone from './splash';

export const hideSplash: typeof phone.hideSplash = async () =>
  document.getElementById('splash')?.remove();
