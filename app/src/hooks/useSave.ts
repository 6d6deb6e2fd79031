import { loadResource } from '../stores/resources';
import type { Resource } from '../stores/resources';
import { useAction } from './useAction';

/** A save whose reply was lost may have gone through, so what it touches is then read again. */
export function useSave<Data, Args extends unknown[]>(
  touched: Resource<Data>,
  save: (...args: Args) => Promise<unknown>
) {
  return useAction((...args: Args) =>
    save(...args).catch((failure: unknown) => {
      void loadResource(touched);
      throw failure;
    })
  );
}
