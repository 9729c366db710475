"""Adjusts the recognizer's candidate texts before the aligner picks one."""

import re
from collections.abc import Mapping

from pocketsphinx import LogMath, NGramModel, get_model_path

from daytake.speech.fillers import FILLERS
from daytake.speech.pronunciation import spell_out

LANGUAGE_MODEL_WEIGHT = 0.2
# Each word's log probability is clamped and centred, so that neither short nor fluent texts win.
MIN_LOG_PROBABILITY, MAX_LOG_PROBABILITY = -15.0, -3.0
TYPICAL_LOG_PROBABILITY = -5.0
MAX_SCORE_DIFFERENCE = 7.0
# A phrase of three or more words, followed by itself.
REPEATED_PHRASE = re.compile(r"\b((?:\S+ ){2,11}[\w']+)[,.?!]?(?P<repeat> \1\b.*)", re.IGNORECASE)


class LanguageModel:
    """pocketsphinx's trigram model of general English."""

    def __init__(self) -> None:
        self._model = NGramModel.readfile(get_model_path("en-us/en-us.lm.bin"))
        self._log_math = LogMath()

    def get_log_probability(self, word: str, *latest_words_first: str) -> float:
        return float(self._log_math.log_to_ln(self._model.prob([word, *latest_words_first])))

    def score_text(self, text: str) -> float:
        history = ["<s>"]
        score = 0.0
        for word in spell_out(text):
            if word not in FILLERS:
                log_probability = self.get_log_probability(word, *history)
                clamped = min(max(log_probability, MIN_LOG_PROBABILITY), MAX_LOG_PROBABILITY)
                score += clamped - TYPICAL_LOG_PROBABILITY
                history = [word, history[0]]
        return score


def rescore_texts(text_scores: Mapping[str, float], model: LanguageModel) -> dict[str, float]:
    """Add the language model's opinion, and offer each text also without a repeated ending."""
    scores: dict[str, float] = {}
    for text, recognizer_score in text_scores.items():
        score = recognizer_score + LANGUAGE_MODEL_WEIGHT * model.score_text(text)
        for variant in (text, remove_repeated_ending(text)):
            scores[variant] = max(score, scores.get(variant, score))
    min_score = max(scores.values(), default=0) - MAX_SCORE_DIFFERENCE
    return {text: score for text, score in scores.items() if score >= min_score}


def remove_repeated_ending(text: str) -> str:
    """Cut `text` where a phrase starts again: the recognizer can loop after the speech ends."""
    match = REPEATED_PHRASE.search(text)
    return text[: match.start("repeat")] if match else text
