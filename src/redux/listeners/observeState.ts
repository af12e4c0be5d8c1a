import type { Store, StoreState } from '../store';

/** Calls `listener` after every action that changes a selected value. */
export function observeState(
  store: Store,
  selectors: ((state: StoreState) => unknown)[],
  listener: (state: StoreState, previousState: StoreState) => void,
): void {
  let lastState = store.getState();
  store.subscribe(() => {
    const previousState = lastState;
    const state = store.getState();
    lastState = state;
    if (selectors.some(select => select(state) !== select(previousState))) {
      listener(state, previousState);
    }
  });
}
