import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStableCallback } from './useStableCallback';

/** Screens stay mounted behind others, while the records they show change. */
export function useRefetchOnReturn(refetch: () => unknown) {
  const navigation = useNavigation();
  const refetchLatest = useStableCallback(refetch);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && refetchLatest()),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, refetchLatest]);
}
