import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoStorage } from '../expoStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await expoStorage.setItem('first', '1');
  await expoStorage.setItem('second', '2');
});

it('reads a stored value', async () => {
  expect(await expoStorage.getItem('first')).toBe('1');
});

it('returns values in the order of the keys, with null for a missing key', async () => {
  expect(await expoStorage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

it('removes only the given keys', async () => {
  await expoStorage.removeItems(['first']);

  expect(await expoStorage.listKeys()).toEqual(['second']);
});
