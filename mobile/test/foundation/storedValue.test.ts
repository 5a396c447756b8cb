import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearStorageScope, createStoredValue } from '../../src/services/storage/storedValue';

const options = { scope: 'user', key: 'count', version: 1, schema: z.int() } as const;

it.each([
  ['is not JSON', '{"version":1,"val'],
  ['has another version', '{"version":2,"value":3}'],
  ['fails the schema', '{"version":1,"value":"three"}'],
])('drops a value that %s', async (_description, text) => {
  await AsyncStorage.setItem('user/count', text);

  expect(await createStoredValue(options).read()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('clears one scope and keeps the other', async () => {
  const userValue = createStoredValue(options);
  const deviceValue = createStoredValue({ ...options, scope: 'device' });
  await userValue.write(1);
  await deviceValue.write(2);

  await clearStorageScope('user');

  expect([await userValue.read(), await deviceValue.read()]).toEqual([null, 2]);
});
