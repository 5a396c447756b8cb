import { createChangeNotifier } from '@third-exit/mobile/src/utils/createChangeNotifier';
import { useSyncExternalStore } from 'react';

export interface ObservableValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const { subscribe, notifyListeners } = createChangeNotifier();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      notifyListeners();
    },
    subscribe,
  };
}

export function useObservableValue<Value>({ subscribe, getValue }: ObservableValue<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
