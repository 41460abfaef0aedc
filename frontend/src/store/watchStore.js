/** Calls `listener(value)` whenever the value of `selector` changes. Returns `unsubscribe`. */
export function watchStore(store, selector, listener) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    listener(value);
  });
}
