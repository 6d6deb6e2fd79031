import { useLayoutEffect, useRef } from 'react';

/** Lets an effect read the newest value without running again for each one. */
export function useLatest<Value>(value: Value): { readonly current: Value } {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
