import { screen } from '@testing-library/react-native';

import { ProfileCard } from '@/features/settings/profile-card';
import { createTestDevice } from '@test/create-test-device';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

jest.mock('@/features/settings/profile-card');

const renderingError = new Error('Rendering failed');

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(ProfileCard).mockImplementation(() => {
    throw renderingError;
  });
});

test('a rendering error is reported and its text is not shown', async () => {
  const device = createTestDevice();

  await renderApp(device, '/settings');

  expect(device.services.crashReporter.reportError).toHaveBeenCalledWith(renderingError);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/Rendering failed/)).toBeNull();
});

test('Try again returns to the app', async () => {
  await renderApp(createTestDevice(), '/settings');
  jest.mocked(ProfileCard).mockReturnValue(<></>);

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});
