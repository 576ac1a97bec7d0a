import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { SessionContext } from '../../hooks/useSession';

/** Returns what a link's screen calls once it has signed someone in. */
export function useEnterApp(screen?: 'Settings') {
  const navigation = useNavigation();
  const isSignedIn = useContext(SessionContext) !== null;
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    // The tabs exist only once the navigator has seen the session.
    if (isDone && isSignedIn) {
      navigation.reset({
        routes: [{ name: 'Tabs', params: screen && { screen } }],
      });
    }
  }, [isDone, isSignedIn, navigation, screen]);
  return () => setDone(true);
}
