/** Holds the listeners of a store. `subscribe` has the signature that `useSyncExternalStore` takes. */
export function createChangeNotifier() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(): void {
      listeners.forEach((listener) => listener());
    },
  };
}
