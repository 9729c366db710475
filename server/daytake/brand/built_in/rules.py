"""The rules that a guideline can be parsed into, and how each is applied to a transcript."""

import re
from dataclasses import dataclass, field
from typing import Literal

from daytake.brand.built_in.categories import COMMON_REWORDINGS
from daytake.brand.checker import Flag, Verdict, create_flag
from daytake.brand.matching import Match, TranscriptIndex, tokenize

Position = Literal["start", "end", "anywhere"]

NEGATIONS = {"not", "no", "never", "nothing", "nobody", "without"}
NEGATION_WORD_COUNT = 4
# "This kind of loan" classifies; "it's kind of hard" hedges.
CLASSIFYING_PHRASE = re.compile(
    r"(?:a|an|the|this|that|these|those|what|which|any|some|every|all|same|different|one|of)"
    r" (?:kind|sort)s? of"
)
START = re.compile(r"\b(?:start(?:ing)?|open(?:ing)?|begin(?:ning)?|greet|intro|in the first)\b")
END = re.compile(r"\b(?:end(?:ing)?|close|finish|sign.off|wrap up|outro|in the last)\b")
# How near the first or last word a phrase must be to open or close the take.
EDGE_WORD_COUNT = 25
STOP_WORDS = {
    "a", "an", "the", "my", "our", "your", "this", "that", "it", "is", "are", "am", "i", "we", "to",
}  # fmt: skip


@dataclass(frozen=True)
class Ban:
    # Maps each banned phrase to its rewording, which may be empty.
    phrases: dict[str, str]
    # A banned phrase is accepted as part of one of these: "members" in "team members".
    allowed_phrases: list[str] = field(default_factory=list)
    is_conclusive: bool = True
    is_negatable: bool = False
    position: Position = "anywhere"

    def apply(self, guideline: str, transcript: TranscriptIndex) -> Verdict:
        covered = [match for item in self.allowed_phrases for match in transcript.find_phrase(item)]
        flags = []
        for phrase in sorted(self.phrases, key=len, reverse=True):
            for match in transcript.find_phrase(phrase):
                if any(item.contains(match) for item in covered):
                    continue
                covered.append(match)
                is_in_position = _is_in_position(match, self.position, transcript)
                if is_in_position and not self._is_harmless(match, transcript):
                    suggestion = self._create_suggestion(phrase)
                    words = transcript.get_words(match)
                    flags.append(create_flag(words, guideline=guideline, suggestion=suggestion))
        return Verdict(guideline, flags, self.is_conclusive)

    def _is_harmless(self, match: Match, transcript: TranscriptIndex) -> bool:
        context = Match(max(match.start_index - NEGATION_WORD_COUNT, 0), match.start_index)
        preceding_text = " ".join(word.text for word in transcript.get_words(context))
        clause_tokens = tokenize(re.split(r"[.,;!?]", preceding_text)[-1])
        if self.is_negatable and NEGATIONS.intersection(clause_tokens):
            return True
        phrase_tokens = tokenize(" ".join(word.text for word in transcript.get_words(match)))
        return bool(CLASSIFYING_PHRASE.fullmatch(" ".join(clause_tokens[-1:] + phrase_tokens)))

    def _create_suggestion(self, phrase: str) -> str:
        rewording = self.phrases[phrase] or COMMON_REWORDINGS.get(phrase.lower())
        if rewording and rewording not in self.phrases:
            return f"Try “{rewording}”"
        return "Say it without this" if " " in phrase else "Say it without this word"


@dataclass(frozen=True)
class Requirement:
    # Any one of these satisfies the rule. The first is suggested.
    phrases: list[str]
    position: Position = "anywhere"
    # False if the guideline describes the content, so that its key words suffice.
    is_verbatim: bool = True
    # The rule applies only to a take with one of these. None if it applies to every take.
    condition_words: list[str] | None = None

    def apply(self, guideline: str, transcript: TranscriptIndex) -> Verdict:
        if any(self._is_present(phrase, transcript) for phrase in self.phrases):
            return Verdict(guideline)
        if self.condition_words is not None and not any(
            map(transcript.find_phrase, self.condition_words)
        ):
            # The take may be on the subject without using the guideline's words for it.
            return Verdict(guideline, is_conclusive=False)
        verb = {"start": "Open with", "end": "End with", "anywhere": "Add"}[self.position]
        return Verdict(guideline, [Flag(self.phrases[0], guideline, f"{verb} “{self.phrases[0]}”")])

    def _is_present(self, phrase: str, transcript: TranscriptIndex) -> bool:
        key_words = [token for token in tokenize(phrase) if token not in STOP_WORDS]
        if self.is_verbatim or not key_words:
            matches = transcript.find_phrase(phrase)
        else:
            matches = _find_nearby_words(key_words, transcript)
        return any(_is_in_position(match, self.position, transcript) for match in matches)


def read_position(text: str) -> Position:
    """Return the part of the take that `text` names, as in "end with" or "in the intro"."""
    is_start, is_end = bool(START.search(text)), bool(END.search(text))
    if is_start == is_end:
        return "anywhere"
    return "start" if is_start else "end"


def _is_in_position(match: Match, position: Position, transcript: TranscriptIndex) -> bool:
    word_count = len(transcript.words)
    limit = min(EDGE_WORD_COUNT, word_count // 2)
    if position == "start":
        return match.start_index <= limit
    return position == "anywhere" or word_count - match.end_index <= limit


def _find_nearby_words(key_words: list[str], transcript: TranscriptIndex) -> list[Match]:
    """Return the occurrences of the first key word that have all the others within a sentence."""
    first_matches, *other_matches = map(transcript.find_phrase, key_words)
    max_distance = len(key_words) + 4
    return [
        first
        for first in first_matches
        if all(
            any(abs(match.start_index - first.start_index) <= max_distance for match in matches)
            for matches in other_matches
        )
    ]


Rule = Ban | Requirement
