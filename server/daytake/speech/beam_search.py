"""Finds the most likely texts of one utterance."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import numpy as np

from daytake.speech.acoustics import SAMPLE_RATE, Samples
from daytake.speech.moonshine import END_TOKEN, Logits, MoonshineModel
from daytake.speech.vocabulary import Vocabulary

BEAM_SIZE = 6
# Log-probability margins below the best token of a hypothesis, and below the best hypothesis.
TOKEN_MARGIN = 9.0
HYPOTHESIS_MARGIN = 7.0
MAX_CANDIDATE_COUNT = 12
MAX_TOKENS_PER_SECOND = 8
# Offsets the cost of each token, without which the search prefers to skip words.
TOKEN_BONUS = 0.1
# Matches the reversed text of a decoding loop: a word five times in a row, or a phrase three times.
REPETITION = re.compile(r"(.{3,11}?)\1{4}|(.{12,80}?)\2{2}|(.)\3{9}")


@dataclass(frozen=True)
class Hypothesis:
    text: str = ""
    score: float = 0.0
    parent_row: int = 0
    last_token: int = 0


def search_beam(
    model: MoonshineModel, samples: Samples, vocabulary: Vocabulary
) -> dict[str, float]:
    """Return the best texts with their log probabilities, which include the vocabulary's bonus."""
    state = model.encode_audio(samples)
    state.logits[:, END_TOKEN] = -np.inf
    beam = [Hypothesis()]
    finished: list[Hypothesis] = []
    for _ in range(MAX_TOKENS_PER_SECOND * len(samples) // SAMPLE_RATE + 6):
        candidates = _select_best(
            candidate
            for row, parent in enumerate(beam)
            for candidate in _extend(parent, row, state.logits[row], model.token_texts, vocabulary)
        )
        finished += [item for item in candidates if item.last_token == END_TOKEN]
        min_score = max((item.score for item in finished), default=-np.inf) - HYPOTHESIS_MARGIN
        beam = [
            item for item in candidates if item.last_token != END_TOKEN and item.score > min_score
        ]
        if not beam:
            break
        state.advance([item.parent_row for item in beam], [item.last_token for item in beam])
    texts = {_remove_symbols(item.text): item.score for item in _select_best(finished or beam)}
    return {text: score for text, score in texts.items() if text}


def _extend(
    parent: Hypothesis,
    row: int,
    logits: Logits,
    token_texts: list[str],
    vocabulary: Vocabulary,
) -> Iterator[Hypothesis]:
    tokens = np.flatnonzero(logits > logits.max() - TOKEN_MARGIN)
    log_probabilities = logits[tokens] - np.logaddexp.reduce(logits[tokens])
    for index in np.argsort(-log_probabilities)[:MAX_CANDIDATE_COUNT]:
        token = int(tokens[index])
        # The space marks the last word as finished.
        token_text = " " if token == END_TOKEN else token_texts[token]
        bonus = TOKEN_BONUS + vocabulary.score_token(parent.text, token_text)
        score = parent.score + float(log_probabilities[index]) + bonus
        yield Hypothesis(parent.text + token_text, score, row, token)


def _select_best(candidates: Iterable[Hypothesis]) -> list[Hypothesis]:
    """Keep the best candidates, and of those that differ only in case or punctuation, one."""
    ranked = sorted(candidates, key=lambda item: -item.score)
    selected: dict[str, Hypothesis] = {}
    for candidate in ranked:
        if len(selected) == BEAM_SIZE or candidate.score < ranked[0].score - HYPOTHESIS_MARGIN:
            break
        text = candidate.text.lower()
        if not REPETITION.match(text[::-1]):
            selected.setdefault(re.sub(r"[,.?!]+ ", " ", text), candidate)
    return list(selected.values())


def _remove_symbols(text: str) -> str:
    """Drop what is not a word, such as the dash that the model writes for a new speaker."""
    return " ".join(word for word in text.split() if any(map(str.isalnum, word)))
