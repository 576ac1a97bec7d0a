import type * as phone from './closeWarning';

export const warnBeforeClosing: typeof phone.warnBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
