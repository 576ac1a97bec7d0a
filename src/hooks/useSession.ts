import { createContext, useContext } from 'react';
import type { SignedIn } from '../services/session/session';

/** The navigator provides it to every screen behind Sign-in. */
export const SessionContext = createContext<SignedIn | null>(null);

/** The signed-in member and their agency. */
export function useSession() {
  const signedIn = useContext(SessionContext);
  if (!signedIn) {
    throw new Error('useSession is for the screens behind Sign-in.');
  }
  return signedIn;
}
