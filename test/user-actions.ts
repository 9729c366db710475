import { fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './create-test-device';
import { advanceTime } from './render-app';

/** Presses the last button named `name`, which is the sheet's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(100);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

export function getRequestBodies({ server }: TestDevice, method: string, path: string): unknown[] {
  return server.requests
    .filter((request) => request.method === method && request.path === path)
    .map(({ body }) => body);
}
