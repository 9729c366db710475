import { QueryClient } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import type { EventListener, Transport } from '@/services/transport';

import { subscribeToLiveUpdates } from './live-updates';

let queryClient: QueryClient;
let controller: AbortController;
let sockets: { listener: EventListener; isOpen: boolean }[];
let setAppState: (state: AppStateStatus) => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    setAppState = listener;
    return { remove: jest.fn() };
  });
  sockets = [];
  const transport = {
    subscribeToEvents(_token, listener) {
      const socket = { listener, isOpen: true };
      sockets.push(socket);
      return () => void (socket.isOpen = false);
    },
  } as Transport;
  queryClient = new QueryClient();
  controller = new AbortController();
  const { signal } = controller;
  subscribeToLiveUpdates({ transport, token: '', signal, onSessionEnd: jest.fn() }, queryClient);
});

afterEach(() => controller.abort());

test('a return from the background replaces the socket', () => {
  setAppState('background');
  setAppState('active');

  expect(sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test('a system dialog keeps the socket', () => {
  setAppState('inactive');
  setAppState('active');

  expect(sockets.map(({ isOpen }) => isOpen)).toEqual([true]);
});

test.each([
  [100, false],
  [5000, true],
])('on connect, a response from %i ms ago is invalidated: %s', (ageMs, expected) => {
  queryClient.setQueryData(['posts'], [], { updatedAt: Date.now() - ageMs });

  sockets[0]!.listener.onConnect();

  expect(queryClient.getQueryState(['posts'])?.isInvalidated).toBe(expected);
});
