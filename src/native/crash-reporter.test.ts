import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporter } from './crash-reporter';

const PERSONAL_TEXTS = [
  'mara@example.com',
  'my transcript',
  'secret-token',
  'https://media.example.com/take.mp4?signature=abc',
];
const BUNDLE_FRAME = '    at saveDraft (address at index.android.bundle:1:4567)';

const sendRequest = jest.fn().mockResolvedValue({ status: 200, headers: new Map() });

beforeAll(() => {
  globalThis.fetch = sendRequest;
  // Release builds do not ask Metro to symbolicate.
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
});

afterAll(() => Sentry.close());

/** Returns what the real SDK sends to Sentry for `error`. */
async function captureReport(error: unknown): Promise<string> {
  sendRequest.mockClear();
  const crashReporter = createNativeCrashReporter('https://key@sentry.invalid/1');
  const personalText = PERSONAL_TEXTS.join(' ');
  Sentry.setUser({ email: personalText });
  Sentry.setExtra('body', personalText);
  Sentry.setTag('caption', personalText);
  Sentry.setContext('device', { model: 'Pixel 9', name: personalText });
  Sentry.addBreadcrumb({ message: personalText });
  crashReporter.reportError(error);
  await Sentry.flush();
  expect(sendRequest).toHaveBeenCalledTimes(1);
  return sendRequest.mock.calls[0][1].body;
}

function createError(message: string): Error {
  const error = new TypeError(message, { cause: new Error(message) });
  error.stack = `TypeError: ${message}\n${BUNDLE_FRAME}`;
  return error;
}

test('Sentry is not started without a DSN', () => {
  createNativeCrashReporter('').reportError(new Error('Failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

test('a report has the type, the position and the phone model', async () => {
  const report = await captureReport(createError('Failure'));

  const event = JSON.parse(report.split('\n')[2]!);
  expect(event.contexts.device).toEqual({ model: 'Pixel 9' });
  expect(
    event.exception.values.find(({ type }: Sentry.Exception) => type === 'TypeError'),
  ).toMatchObject({
    stacktrace: { frames: [{ lineno: 1, colno: 4567 }] },
  });
});

test.each([
  ['an error message', createError(PERSONAL_TEXTS.join(' '))],
  [
    'message lines that look like stack frames',
    createError(PERSONAL_TEXTS.map((text) => `\n    at ${text} (${text}:1:2)`).join('')),
  ],
  ['a thrown string', PERSONAL_TEXTS.join(' ')],
  ['a thrown object', { headers: { Authorization: PERSONAL_TEXTS.join(' ') } }],
])('no personal text is sent from %s or the scope', async (_source, error) => {
  const report = await captureReport(error);

  expect(PERSONAL_TEXTS.filter((text) => report.includes(text))).toEqual([]);
});
