import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Values in the `user` scope are removed at sign-out, at deletion, and when another account signs in. */
export type StorageScope = 'device' | 'user';

interface StoredValueOptions<Value> {
  scope: StorageScope;
  key: string;
  /** The format version. A value that was written with another version is dropped. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StoredValue<Value> {
  /** Resolves to null when the value is absent, corrupt or of another version. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Returns typed, versioned access to one AsyncStorage key. */
export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { scope, key, version, schema } = options;
  const storageKey = `${scope}/${key}`;
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });

  return {
    async read() {
      const text = await AsyncStorage.getItem(storageKey);
      if (text === null) return null;
      try {
        return envelopeSchema.parse(JSON.parse(text)).value;
      } catch {
        await AsyncStorage.removeItem(storageKey);
        return null;
      }
    },
    write: (value) => AsyncStorage.setItem(storageKey, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(storageKey),
  };
}

/** Returns the keys in `scope` that start with `keyPrefix`, in the form that `createStoredValue` takes. */
export async function getStoredKeys(scope: StorageScope, keyPrefix = ''): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((key) => key.startsWith(`${scope}/${keyPrefix}`)).map((key) => key.slice(scope.length + 1));
}

export async function clearStorageScope(scope: StorageScope): Promise<void> {
  const keys = await getStoredKeys(scope);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(`${scope}/${key}`)));
}
