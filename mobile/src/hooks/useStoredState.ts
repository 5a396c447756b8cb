import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../platform/adapters';
import type { StoredValue } from '../services/storage/storedValue';

/**
 * Returns state that is kept in `storedValue`; it is undefined until the first read ends.
 * Both arguments must be constants. A storage failure is reported, and the state then lasts until the app closes.
 */
export function useStoredState<Value>(
  storedValue: StoredValue<Value>,
  defaultValue: Value,
): [Value | undefined, (value: Value) => void] {
  const { crashReporter } = useAdapters();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    void storedValue
      .read()
      .catch(crashReporter.recordError)
      .then((initialValue) => setValue(initialValue ?? defaultValue));
  }, [storedValue, defaultValue, crashReporter]);

  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      storedValue.write(nextValue).catch(crashReporter.recordError);
    },
    [storedValue, crashReporter],
  );

  return [value, storeValue];
}
