"""Biases recognition towards fillers and towards the words that the speaker is expected to use."""

import re
from collections.abc import Callable, Iterable

from daytake.speech.fillers import FILLERS

WORD = re.compile(r"[^\W_]+(?:'[^\W_]+)*")
FILLER_BONUS = 2.5
TERM_BONUS = 4.0
# The model spells words that are more frequent than this without help.
MAX_TERM_LOG_PROBABILITY = -9.0
MIN_TERM_LENGTH = 3


class Vocabulary:
    def __init__(self, phrases: Iterable[str], get_log_probability: Callable[[str], float]) -> None:
        terms = {
            word
            for phrase in phrases
            for word in WORD.findall(phrase.lower().replace("’", "'"))
            if len(word) >= MIN_TERM_LENGTH and get_log_probability(word) < MAX_TERM_LOG_PROBABILITY
        }
        self._bonuses = dict.fromkeys(terms, TERM_BONUS) | dict.fromkeys(FILLERS, FILLER_BONUS)
        # An unfinished word has its bonus in advance, which keeps it in the beam.
        self._prefix_bonuses = {
            word[:length]: bonus * (length / len(word)) ** 0.5
            for word, bonus in sorted(self._bonuses.items(), key=lambda item: -len(item[0]))
            for length in range(1, len(word) + 1)
        }

    def score_text(self, text: str) -> float:
        """Return the log-probability bonus of `text`, whose last word may be unfinished."""
        words = WORD.findall(text.lower())
        unfinished_index = len(words) - 1 if text[-1:].isalnum() else None
        score = 0.0
        for index, word in enumerate(words):
            bonuses = self._prefix_bonuses if index == unfinished_index else self._bonuses
            # A bonus for repeating a word would start a loop.
            if word in bonuses and not (index and words[index - 1] in FILLERS and word[0] == "u"):
                score += bonuses[word]
        return score
