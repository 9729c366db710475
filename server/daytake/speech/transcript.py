"""The engine's result. Times are milliseconds from the start of the audio."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Range:
    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms


@dataclass(frozen=True)
class Word:
    text: str
    start_ms: int
    end_ms: int
    filler: bool = False


@dataclass(frozen=True)
class Transcript:
    words: list[Word]
    silences: list[Range]
    # Waveform heights from 0 to 100, one per 100 ms.
    levels: list[int]
