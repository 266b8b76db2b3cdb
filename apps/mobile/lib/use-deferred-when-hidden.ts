import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

/** Screens that were left stay mounted. This lets them catch up after the one in view has been painted. */
export function useDeferredWhenHidden<Value>(value: Value): Value {
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}
