import { act, screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const TAKE_WITH_CUT = { words: createWords('It is um never too late.'), autoEditOn: true };

async function openSheet(overrides: Parameters<typeof storeTake>[1] = TAKE_WITH_CUT) {
  const device = createTestDevice();
  storeTake(device, overrides);
  await renderApp(device, `/takes/${TAKE_ID}`);
  await pressButton('Share');
  return device;
}

async function goOffline({ server }: TestDevice) {
  act(() => server.setOnline(false));
  await advanceTime(100);
}

test('Save to gallery saves the captioned file', async () => {
  const { services } = await openSheet();

  await pressButton('Save to gallery');

  expect(services.mediaSharing.saveToGallery).toHaveBeenCalledWith(
    expect.stringContaining('/captioned/'),
  );
  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
});

test('offline, Share offers the cut file and says that captions need a connection', async () => {
  const device = await openSheet();
  await goOffline(device);
  expect(screen.getByText(/Captions need a connection/)).toBeOnTheScreen();

  await pressButton('Share');

  expect(device.services.mediaSharing.shareVideo).toHaveBeenCalledWith(
    expect.stringContaining('/cut/'),
  );
});

test('a captioned file that was downloaded before is shared offline', async () => {
  const device = await openSheet();
  await pressButton('Save to gallery');
  await goOffline(device);

  await pressButton('Share');
  await pressButton('Share');

  expect(device.services.mediaSharing.shareVideo).toHaveBeenCalledWith(
    expect.stringContaining('/captioned/'),
  );
});

test('with captions off, nothing is uploaded', async () => {
  const { services } = await openSheet({ ...TAKE_WITH_CUT, captionsOn: false });

  await pressButton('Share');

  expect(services.mediaSharing.shareVideo).toHaveBeenCalledWith(expect.stringContaining('/cut/'));
  expect(services.uploader.uploadFile).not.toHaveBeenCalled();
});

test('a denied gallery permission leads to Settings', async () => {
  const { services } = await openSheet();
  services.mediaSharing.saveToGallery.mockResolvedValue('denied');
  await pressButton('Save to gallery');

  await pressButton('Open Settings');

  expect(services.externalLinks.openSettings).toHaveBeenCalled();
});

test('the upload’s progress is shown', async () => {
  const { services } = await openSheet();
  services.uploader.uploadFile.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(0.62)),
  );

  await pressButton('Save to gallery');

  expect(screen.getAllByText('Uploading 62%')).not.toHaveLength(0);
});

test('a failed upload can be tried again', async () => {
  const { services } = await openSheet();
  services.uploader.uploadFile.mockResolvedValue(500);
  await pressButton('Save to gallery');
  await advanceTime(10_000);

  services.uploader.uploadFile.mockResolvedValue(200);
  await pressButton('Try again');

  expect(services.mediaSharing.saveToGallery).toHaveBeenCalledTimes(1);
});

test('nothing is saved after Cancel', async () => {
  const { services } = await openSheet();
  services.uploader.uploadFile.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, 200)),
  );
  await pressButton('Save to gallery');

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(services.mediaSharing.saveToGallery).not.toHaveBeenCalled();
});
