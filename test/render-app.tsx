import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/services/services';

import type { TestDevice } from './create-test-device';

type RenderedApp = ReturnType<typeof renderRouter>;

/** Starts the whole app at `url`, on fake timers. Unmounting and calling it again is a restart. */
export async function renderApp(device: TestDevice, url = '/'): Promise<RenderedApp> {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={device.services}>{children}</ServicesContext>;
  }

  const app = renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime(100);
  return app;
}

/** Runs the timers that are due within `durationMs`, with the renders and requests they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  // Effects that `act` flushes at its end start timers and requests of their own.
  const stepCount = 10;
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}
