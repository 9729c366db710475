"""Signal measurements, one per 10 ms frame."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from daytake.speech.transcript import Range, Word

Samples = NDArray[np.float32]
FrameMask = NDArray[np.bool_]

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
FRAME_MS = 10
FRAME_LENGTH = FRAME_MS * SAMPLES_PER_MS
FRAMES_PER_LEVEL = 10
LEVEL_RANGE_DB = 40

MIN_ENERGY = 1e-10
MAX_GAIN = 100
# Low enough for the creaky voice in which fillers are often spoken.
MIN_VOICING = 0.3
VOICING_WINDOW_LENGTH = 40 * SAMPLES_PER_MS
PITCH_LAGS = slice(SAMPLE_RATE // 400, SAMPLE_RATE // 60)


@dataclass(frozen=True)
class Signal:
    samples: Samples

    @property
    def duration_ms(self) -> int:
        return len(self.samples) // FRAME_LENGTH * FRAME_MS

    @cached_property
    def energy_db(self) -> Samples:
        return _measure_energy_db(self.samples)

    @cached_property
    def treble_db(self) -> Samples:
        """Energy of the first difference, in which a soft "s" stands out from rumble."""
        return _measure_energy_db(np.diff(self.samples, prepend=self.samples[:1]))

    def get_samples(self, span: Range | Word) -> Samples:
        return self.samples[span.start_ms * SAMPLES_PER_MS : span.end_ms * SAMPLES_PER_MS]

    def measure_speech_level_db(self, words: list[Word]) -> float:
        """Return the energy of a typical vowel in `words`, which must not be empty."""
        energies = np.concatenate([self.energy_db[get_frames(word)] for word in words])
        return float(np.percentile(energies, 75))

    def measure_vowel_ms(self, span: Range | Word, min_energy_db: float) -> int:
        """Return the time in `span` that is voiced and louder than `min_energy_db`."""
        is_voiced = measure_voicing(self.get_samples(span)) > MIN_VOICING
        is_loud = self.energy_db[get_frames(span)] > min_energy_db
        return int(np.count_nonzero(is_voiced & is_loud)) * FRAME_MS

    def calculate_levels(self) -> list[int]:
        """Return waveform heights from 0 to 100, relative to the loudest 100 ms."""
        starts = np.arange(0, len(self.energy_db), FRAMES_PER_LEVEL)
        peaks_db = np.maximum.reduceat(self.energy_db, starts)
        # The lower bound keeps room noise alone from filling the waveform.
        top_db = max(peaks_db.max(), -30)
        heights = np.clip(1 + (peaks_db - top_db) / LEVEL_RANGE_DB, 0, 1)
        return [round(100 * height) for height in heights.tolist()]


def get_frames(span: Range | Word) -> slice:
    return slice(span.start_ms // FRAME_MS, span.end_ms // FRAME_MS)


def find_ranges(mask: FrameMask) -> list[Range]:
    """Return the time ranges in which `mask` is true."""
    edges_ms = (np.flatnonzero(np.diff(mask, prepend=False, append=False)) * FRAME_MS).tolist()
    return [Range(start, end) for start, end in zip(edges_ms[::2], edges_ms[1::2], strict=True)]


def normalize_peak(samples: Samples, peak: float) -> Samples:
    """Scale `samples` so that their 99.9th percentile, which ignores clicks, is `peak`."""
    current_peak = max(float(np.percentile(np.abs(samples), 99.9)), peak / MAX_GAIN)
    scaled: Samples = np.clip(samples * np.float32(peak / current_peak), -1, 1)
    return scaled


def measure_voicing(samples: Samples) -> Samples:
    """Return each frame's highest autocorrelation at a pitch lag: near 1 in a vowel."""
    margin = (VOICING_WINDOW_LENGTH - FRAME_LENGTH) // 2
    windows = sliding_window_view(np.pad(samples, margin), VOICING_WINDOW_LENGTH)[::FRAME_LENGTH]
    centered = windows - windows.mean(axis=1, keepdims=True)
    power = np.abs(np.fft.rfft(centered, 2 * VOICING_WINDOW_LENGTH)) ** 2
    correlation = np.fft.irfft(power)
    voicing: Samples = correlation[:, PITCH_LAGS].max(axis=1) / (correlation[:, 0] + MIN_ENERGY)
    return voicing


def _measure_energy_db(samples: Samples) -> Samples:
    frames = samples[: len(samples) // FRAME_LENGTH * FRAME_LENGTH].reshape(-1, FRAME_LENGTH)
    energy_db: Samples = 10 * np.log10(frames.var(axis=1) + MIN_ENERGY)
    return energy_db
