import { type Context, createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './use-required-context';

type UseSelector<State> = <Value>(select: (state: State) => Value) => Value;

/** Creates the context that carries a store, and its selector hook. */
export function createStoreContext<State>(): [
  Context<StoreApi<State> | null>,
  UseSelector<State>,
] {
  const StoreContext = createContext<StoreApi<State> | null>(null);

  function useSelector<Value>(select: (state: State) => Value): Value {
    return useStore(useRequiredContext(StoreContext), select);
  }

  return [StoreContext, useSelector];
}
