"""Finds the most likely texts of one utterance."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass

import numpy as np

from daytake.speech.acoustics import SAMPLE_RATE, Samples
from daytake.speech.moonshine import END_TOKEN, Logits, MoonshineModel

BEAM_SIZE = 5
# Log-probability margins below the best token of a hypothesis, and below the best hypothesis.
TOKEN_MARGIN = 9.0
HYPOTHESIS_MARGIN = 6.0
MAX_CANDIDATE_COUNT = 12
MAX_TOKENS_PER_SECOND = 8
# Offsets the cost of each token, without which the search prefers to skip words.
TOKEN_BONUS = 0.3
# The same words four times in a row, or a longer phrase three times, is a decoding loop.
REPETITION = re.compile(r"(?:\b([a-z].{0,20}?)\1{3}|(.{12,80}?)\2{2}|(\d)\3{9})$")


@dataclass(frozen=True)
class Hypothesis:
    text: str = ""
    model_score: float = 0.0
    score: float = 0.0
    parent_row: int = 0
    last_token: int = 0


def search_beam(
    model: MoonshineModel, samples: Samples, score_text: Callable[[str], float]
) -> list[Hypothesis]:
    """Return hypotheses, best first. `score_text` adds to the log probability of a partial text."""
    state = model.encode_audio(samples)
    state.logits[:, END_TOKEN] = -np.inf
    beam = [Hypothesis()]
    finished: list[Hypothesis] = []
    for _ in range(MAX_TOKENS_PER_SECOND * len(samples) // SAMPLE_RATE + 6):
        candidates = [
            candidate
            for row, parent in enumerate(beam)
            for candidate in _extend(parent, row, state.logits[row], model.token_texts, score_text)
        ]
        finished += [item for item in candidates if item.last_token == END_TOKEN]
        beam = _prune([item for item in candidates if item.last_token != END_TOKEN], finished)
        if not beam:
            break
        state.advance([item.parent_row for item in beam], [item.last_token for item in beam])
    return sorted(finished or beam, key=lambda item: -item.score)


def _extend(
    parent: Hypothesis,
    row: int,
    logits: Logits,
    token_texts: list[str],
    score_text: Callable[[str], float],
) -> Iterator[Hypothesis]:
    tokens = np.flatnonzero(logits > logits.max() - TOKEN_MARGIN)
    log_probabilities = logits[tokens] - np.logaddexp.reduce(logits[tokens])
    for index in np.argsort(-log_probabilities)[:MAX_CANDIDATE_COUNT]:
        token = int(tokens[index])
        # The space completes the last word for `score_text`.
        text = parent.text + (" " if token == END_TOKEN else token_texts[token])
        model_score = parent.model_score + float(log_probabilities[index]) + TOKEN_BONUS
        yield Hypothesis(text, model_score, model_score + score_text(text), row, token)


def _prune(candidates: list[Hypothesis], finished: list[Hypothesis]) -> list[Hypothesis]:
    """Keep the best candidates, and of those that differ only in case or punctuation, one."""
    best_score = max((item.score for item in [*candidates, *finished]), default=0)
    beam: dict[str, Hypothesis] = {}
    for candidate in sorted(candidates, key=lambda item: -item.score):
        if len(beam) == BEAM_SIZE or candidate.score < best_score - HYPOTHESIS_MARGIN:
            break
        text = candidate.text.lower()
        if not REPETITION.search(text[-240:]):
            beam.setdefault(re.sub(r"[,.?!]+ ", " ", text), candidate)
    return list(beam.values())
