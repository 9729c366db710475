"""Finds the most likely texts of one utterance."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from operator import attrgetter

import numpy as np

from daytake.speech.acoustics import SAMPLE_RATE, Samples
from daytake.speech.moonshine import END_TOKEN, Logits, MoonshineModel
from daytake.speech.vocabulary import FILLER_BIAS, WordBias

BEAM_SIZE = 6
BIASED_BEAM_SIZE = 3
# Log-probability margins below the best token of a hypothesis, and below the best hypothesis.
TOKEN_MARGIN = 9.0
HYPOTHESIS_MARGIN = 7.0
MAX_CANDIDATE_COUNT = 12
MAX_TOKENS_PER_SECOND = 8
# Offsets the cost of each token, without which the search prefers to skip words.
TOKEN_BONUS = 0.1
# Matches the reversed text of a decoding loop: a word five times in a row, or a phrase three times.
REPETITION = re.compile(r"(.{3,11}?)\1{4}|(.{12,80}?)\2{2}|(.)\3{9}")

get_score = attrgetter("score")
get_biased_score = attrgetter("biased_score")


@dataclass(frozen=True)
class Hypothesis:
    text: str = ""
    score: float = 0.0
    # `score` plus the bonuses of expected terms.
    biased_score: float = 0.0
    parent_row: int = 0
    last_token: int = 0


def search_beam(model: MoonshineModel, samples: Samples, term_bias: WordBias) -> dict[str, float]:
    """Return the best texts with their log probabilities, bonuses included."""
    state = model.encode_audio(samples)
    state.logits[:, END_TOKEN] = -np.inf
    beam = [Hypothesis()]
    finished: list[Hypothesis] = []
    for _ in range(MAX_TOKENS_PER_SECOND * len(samples) // SAMPLE_RATE + 6):
        candidates = [
            candidate
            for row, parent in enumerate(beam)
            for candidate in _extend(parent, row, state.logits[row], model.token_texts, term_bias)
        ]
        # A term's bonus would crowd out the hypotheses that reach the same term a step later.
        selected = dict.fromkeys(
            _select_best(candidates, finished, get_score, BEAM_SIZE)
            + _select_best(candidates, finished, get_biased_score, BIASED_BEAM_SIZE)
        )
        finished += [item for item in selected if item.last_token == END_TOKEN]
        beam = [item for item in selected if item.last_token != END_TOKEN]
        if not beam:
            break
        state.advance([item.parent_row for item in beam], [item.last_token for item in beam])
    results = _select_best(finished or beam, [], get_biased_score, BEAM_SIZE)
    texts = {_remove_symbols(item.text): item.biased_score for item in results}
    return {text: score for text, score in texts.items() if text}


def _extend(
    parent: Hypothesis, row: int, logits: Logits, token_texts: list[str], term_bias: WordBias
) -> Iterator[Hypothesis]:
    tokens = np.flatnonzero(logits > logits.max() - TOKEN_MARGIN)
    log_probabilities = logits[tokens] - np.logaddexp.reduce(logits[tokens])
    for index in np.argsort(-log_probabilities)[:MAX_CANDIDATE_COUNT]:
        token = int(tokens[index])
        # The space marks the last word as finished.
        token_text = " " if token == END_TOKEN else token_texts[token]
        gain = float(log_probabilities[index]) + TOKEN_BONUS
        gain += FILLER_BIAS.score_token(parent.text, token_text)
        biased_score = parent.biased_score + gain + term_bias.score_token(parent.text, token_text)
        yield Hypothesis(parent.text + token_text, parent.score + gain, biased_score, row, token)


def _select_best(
    candidates: list[Hypothesis],
    finished: list[Hypothesis],
    key: Callable[[Hypothesis], float],
    count: int,
) -> list[Hypothesis]:
    """Keep the best candidates, and of those that differ only in case or punctuation, one."""
    min_score = max(map(key, [*candidates, *finished]), default=0) - HYPOTHESIS_MARGIN
    selected: dict[str, Hypothesis] = {}
    for candidate in sorted(candidates, key=key, reverse=True):
        if len(selected) == count or key(candidate) < min_score:
            break
        text = candidate.text.lower()
        if not REPETITION.match(text[::-1]):
            selected.setdefault(re.sub(r"[,.?!]+ ", " ", text), candidate)
    return list(selected.values())


def _remove_symbols(text: str) -> str:
    """Drop what is not a word, such as the dash that the model writes for a new speaker."""
    return " ".join(word for word in text.split() if any(map(str.isalnum, word)))
