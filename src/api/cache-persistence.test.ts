import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeError } from '@dev/fake-server/fake-route';
import {
  acceptedNames,
  acceptWrites,
  closeClient,
  controller,
  createWrite,
  openClient,
  rejectWrite,
} from '@test/account-client-fixture';

import { getAccountStorageKey, removeAccountStorage } from './cache-persistence';

describe('stored writes', () => {
  const key = getAccountStorageKey('first', 'writes');

  test('version 1 is sent', async () => {
    const write = { method: 'PUT', url: '/notes/a', label: 'a', queryKeys: [] };
    await AsyncStorage.setItem(
      key,
      JSON.stringify({ version: 1, entries: [{ write, error: null }] }),
    );

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('an unknown version is kept aside', async () => {
    await AsyncStorage.setItem(key, '{"version":2}');

    (await openClient()).writeQueue.enqueue(createWrite('a'));

    expect(await AsyncStorage.getItem(`${key}.unreadable`)).toBe('{"version":2}');
  });

  test('a write refused for lack of a plan is sent again after a restart', async () => {
    rejectWrite('a', new FakeError(403, 'subscription_required'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();
    acceptWrites();

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
  });
});

describe('cache', () => {
  test('data whose refetch failed survives a restart', async () => {
    const { queryClient } = await openClient();
    queryClient.setQueryData(['notes'], ['a']);
    await queryClient.prefetchQuery({
      queryKey: ['notes'],
      queryFn: () => Promise.reject(new Error()),
      staleTime: 0,
    });
    await closeClient();

    expect((await openClient()).queryClient.getQueryData(['notes'])).toEqual(['a']);
  });

  test('another account starts with an empty cache', async () => {
    (await openClient('first')).queryClient.setQueryData(['notes'], ['a']);
    await closeClient();

    expect((await openClient('second')).queryClient.getQueryData(['notes'])).toBeUndefined();
  });

  test('a save that was still throttled does not recreate removed storage', async () => {
    const { queryClient } = await openClient();
    queryClient.setQueryData(['notes'], ['a']);
    await jest.advanceTimersByTimeAsync(10);
    queryClient.setQueryData(['notes'], ['a', 'b']);

    controller.abort();
    await removeAccountStorage('first');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
