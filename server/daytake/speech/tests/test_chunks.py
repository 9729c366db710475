from itertools import pairwise

from daytake.speech.acoustics import Signal
from daytake.speech.chunks import MAX_CHUNK_MS, Chunk, create_chunks
from daytake.speech.tests.audio import generate_noise
from daytake.speech.transcript import Range, Word


def test_speech_without_a_pause_is_split_with_nothing_lost():
    chunks = list(create_chunks(Signal(generate_noise(40_000)), [Range(0, 40_000)]))

    spans = [span for chunk in chunks for span in chunk.spans]
    assert (spans[0].start_ms, spans[-1].end_ms) == (0, 40_000)
    assert all(first.end_ms == second.start_ms for first, second in pairwise(spans))
    assert max(sum(span.duration_ms for span in item.spans) for item in chunks) <= MAX_CHUNK_MS


def test_long_pause_is_left_out():
    speech_ranges = [Range(1000, 2000), Range(8000, 9000)]

    (chunk,) = create_chunks(Signal(generate_noise(10_000)), speech_ranges)

    assert chunk.spans == [Range(550, 2450), Range(7550, 9450)]


def test_word_times_include_the_pauses_left_out():
    chunk = Chunk([Range(500, 1500), Range(5000, 6000)])

    assert chunk.map_to_signal(Word("a", 1200, 1400)) == Word("a", 5200, 5400)


def test_word_does_not_stretch_over_a_pause_left_out():
    chunk = Chunk([Range(500, 1500), Range(5000, 6000)])

    assert chunk.map_to_signal(Word("a", 700, 1050)) == Word("a", 1200, 1500)
