import type { Range, Transcription, Word } from '@/api/generated/types.gen';

const DURATION_MS = 20_500;
const LEVEL_INTERVAL_MS = 100;

const TIMED_TEXTS: [text: string, startMs: number, endMs: number][] = [
  ['It', 210, 310],
  ['is', 310, 440],
  ['not', 440, 740],
  ['too', 740, 990],
  ['late', 990, 1300],
  ['to', 1300, 1390],
  ['start', 1390, 1780],
  ['investing.', 1780, 2530],
  ['Um,', 4300, 4600],
  ['you', 4680, 4780],
  ['still', 4780, 5080],
  ['have', 5080, 5290],
  ['thirty', 5290, 5620],
  ['years', 5620, 5890],
  ['for', 5890, 6020],
  ['your', 6020, 6160],
  ['money', 6160, 6520],
  ['to', 6520, 6640],
  ['grow.', 6640, 7180],
  ['Nobody', 7830, 8360],
  ['can', 8360, 8640],
  ['promise', 8640, 9120],
  ['guaranteed', 9120, 9620],
  ['returns.', 9620, 10380],
  ['So,', 12430, 12810],
  ['um,', 13010, 13280],
  ['start', 13360, 13660],
  ['with', 13660, 13780],
  ['a', 13780, 13860],
  ['small', 13860, 14340],
  ['amount', 14340, 14780],
  ['every', 14780, 15100],
  ['month.', 15100, 15540],
  ['Open', 17070, 17430],
  ['the', 17430, 17560],
  ['account', 17560, 17980],
  ['today,', 17980, 18380],
  ['and', 18520, 18720],
  ['let', 18720, 18910],
  ['time', 18910, 19170],
  ['do', 19170, 19290],
  ['the', 19290, 19410],
  ['work.', 19410, 19800],
];

const SILENCES: Range[] = [
  { startMs: 0, endMs: 210 },
  { startMs: 2530, endMs: 4270 },
  { startMs: 7330, endMs: 7830 },
  { startMs: 10410, endMs: 12430 },
  { startMs: 15550, endMs: 17060 },
  { startMs: 19820, endMs: 20520 },
];

const WORDS: Word[] = TIMED_TEXTS.map(([text, startMs, endMs]) => ({
  text,
  startMs,
  endMs,
  filler: text.toLowerCase() === 'um,',
}));

/** The transcript of dev/public/sample-take.mp4, with an invented waveform. */
export const SAMPLE_TRANSCRIPTION: Transcription = {
  status: 'ready',
  words: WORDS,
  silences: SILENCES,
  levels: Array.from({ length: DURATION_MS / LEVEL_INTERVAL_MS }, (_, index) => {
    const timeMs = index * LEVEL_INTERVAL_MS;
    const isSpoken = WORDS.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    return isSpoken ? 45 + ((index * 37) % 55) : 0;
  }),
};
