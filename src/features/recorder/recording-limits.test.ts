import { calculateRecordingLimits } from './recording-limits';

test('a recording stays under the upload limit on an empty phone', () => {
  expect(calculateRecordingLimits(100e9)?.maxSizeBytes).toBeLessThan(300e6);
});

test('a recording leaves storage free for its draft', () => {
  expect(calculateRecordingLimits(100e6)?.maxSizeBytes).toBe(50e6);
});

test('no recording fits on a full phone', () => {
  expect(calculateRecordingLimits(55e6)).toBeNull();
});
