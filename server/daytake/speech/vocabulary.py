"""Biases recognition towards fillers and towards the words that the speaker is expected to use."""

import re
from collections.abc import Callable, Iterable, Mapping

from daytake.speech.fillers import FILLERS

# "Uh-huh" is one word, so that it gets no filler bonus.
WORD = re.compile(r"u[hm]-\w*|[^\W_]+(?:'[^\W_]+)*")
FILLER_BONUS = 2.5
# A term's bonus raises its probability in general English to this: about one word in 400.
EXPECTED_LOG_PROBABILITY = -6.0
# The model spells words with a smaller bonus without help.
MIN_TERM_BONUS = 3.0
MAX_TERM_BONUS = 10.0
MIN_TERM_LENGTH = 3
MAX_ACRONYM_LENGTH = 5


class WordBias:
    """Log-probability bonuses for whole words, applied to a text as it grows."""

    def __init__(self, bonuses: Mapping[str, float]) -> None:
        self.words = list(bonuses)
        self._bonuses = {word.lower(): bonus for word, bonus in bonuses.items()}
        # An unfinished word has part of its bonus in advance, which keeps it in the beam.
        self._prefix_bonuses: dict[str, float] = {}
        for word, bonus in self._bonuses.items():
            for length in range(1, len(word) + 1):
                advance = bonus * (length / len(word)) ** 0.5
                known_bonus = self._prefix_bonuses.get(word[:length], 0)
                self._prefix_bonuses[word[:length]] = max(known_bonus, advance)

    def score_token(self, text: str, token_text: str) -> float:
        """Return the change in the log-probability bonus from appending `token_text` to `text`."""
        if not self._bonuses:
            return 0
        context = " ".join(text.rsplit(" ", 2)[-2:]).lower()
        return self._score_text(context + token_text.lower()) - self._score_text(context)

    def _score_text(self, text: str) -> float:
        words = WORD.findall(text)
        unfinished_index = len(words) - 1 if text[-1:].isalnum() else None
        score = 0.0
        for index, word in enumerate(words):
            bonuses = self._prefix_bonuses if index == unfinished_index else self._bonuses
            if index == 0 or not _is_repetition(words[index - 1], word):
                score += bonuses.get(word, 0)
        return score


FILLER_BIAS = WordBias(dict.fromkeys(FILLERS, FILLER_BONUS))


def create_term_bias(
    phrases: Iterable[str], get_log_probability: Callable[[str], float]
) -> WordBias:
    """Favour each uncommon word of `phrases`, and a rarer word more."""
    bonuses = {
        word: min(EXPECTED_LOG_PROBABILITY - get_log_probability(word.lower()), MAX_TERM_BONUS)
        for phrase in phrases
        for word in _split_phrase(phrase)
    }
    return WordBias({word: bonus for word, bonus in bonuses.items() if bonus >= MIN_TERM_BONUS})


def _is_repetition(previous_word: str, word: str) -> bool:
    """A bonus for a term or a filler that follows itself would start a decoding loop."""
    if previous_word in FILLERS:
        return word in FILLERS or word == "u"
    return word == previous_word


def _split_phrase(phrase: str) -> list[str]:
    is_all_capitals = phrase.isupper() and len(phrase) > MAX_ACRONYM_LENGTH
    text = phrase.lower() if is_all_capitals else phrase
    return [word for word in WORD.findall(text.replace("’", "'")) if len(word) >= MIN_TERM_LENGTH]
