import { useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

/** `select` narrows what redraws; it must not build a new object each time. */
export function useObservable<T>(source: Observable<T>): T;
export function useObservable<T, Part>(
  source: Observable<T>,
  select: (value: T) => Part,
): Part;
export function useObservable<T>(
  source: Observable<T>,
  select: (value: T) => unknown = value => value,
) {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
