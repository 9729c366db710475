"""Finds a phrase in a transcript. Inflections match; substrings and derived words do not."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

import snowballstemmer

from daytake.speech.pronunciation import spell_out
from daytake.speech.transcript import Word

TOKEN = re.compile(r"\$?\d+(?:[.,]\d+)*(?:st|nd|rd|th)?|[%&]|[^\W\d_]+(?:'[^\W\d_]+)*")
EXPANSIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(?:can't|cannot)\b", "can not"),
        (r"\bwon't\b", "will not"),
        (r"(?<!\bai)n't\b", " not"),
        (r"'ll\b", " will"),
        (r"'re\b", " are"),
        (r"'ve\b", " have"),
        (r"\bi'm\b", "i am"),
        (r"\b(it|that|there|here|what)'s\b", r"\1 is"),
        (r"(?<!\blet)'s\b", ""),
    ]
]
IRREGULAR_FORMS = {
    "bought": "buy", "children": "child", "fought": "fight", "gave": "give", "got": "get",
    "lied": "lie", "lost": "lose", "lying": "lie", "made": "make", "men": "man", "paid": "pay",
    "sold": "sell", "spent": "spend", "stole": "steal", "stolen": "steal", "swore": "swear",
    "taken": "take", "took": "take", "women": "woman", "won": "win", "worst": "worse",
}  # fmt: skip
# "-er" is an inflection only on an adjective: "cheaper" is "cheap", but "corner" is not "corn".
GRADED_ADJECTIVE = re.compile(
    r"(cheap|easi|fast|quick|rich|poor|dumb|lazi|crazi|skinni|fat|thin|ugli|simpl|safe?|slim|weak"
    r"|stupid|big|cool|hot|old|young|smart|great|hard|healthi|clean|low|high|strong)[tngm]?(?:er|est)"
)
INFLECTION = re.compile(r"(?:e+[sd]?|e?ings?|s+|sse[sd]|ssing)$")
DOUBLED_CONSONANT = re.compile(r"(\w)\1$")
MAX_COMPOUND_TOKEN_COUNT = 3


@dataclass(frozen=True)
class Match:
    """The words from `start_index` up to, but not including, `end_index`."""

    start_index: int
    end_index: int

    def contains(self, other: "Match") -> bool:
        return self.start_index <= other.start_index and other.end_index <= self.end_index


class TranscriptIndex:
    def __init__(self, words: Sequence[Word]) -> None:
        self.words = words
        indexed_tokens = [
            (token, index)
            for index, word in enumerate(words)
            if not word.filler
            for token in tokenize(word.text)
        ]
        self._word_indexes = [index for _, index in indexed_tokens]
        self._tokens = [token for token, _ in indexed_tokens]
        self._keys = [get_inflection_key(token) for token in self._tokens]
        # Runs of tokens are indexed joined, so that "game changer" equals "gamechanger".
        self._runs: dict[str, list[tuple[int, int]]] = defaultdict(list)
        for start in range(len(self._tokens)):
            for end in range(start + 1, min(start + MAX_COMPOUND_TOKEN_COUNT, len(self._keys)) + 1):
                if end - start == 1 or min(map(len, self._tokens[start:end])) >= 3:
                    key = get_inflection_key("".join(self._tokens[start:end]))
                    self._runs[key].append((start, end))

    def find_phrase(self, phrase: str) -> list[Match]:
        tokens = tokenize(phrase)
        if not tokens:
            return []
        keys = [get_inflection_key(token) for token in tokens]
        runs = {
            (start, start + len(keys))
            for start, _ in self._runs.get(keys[0], [])
            if self._keys[start : start + len(keys)] == keys
        }
        runs.update(self._runs.get(get_inflection_key("".join(tokens)), []))
        indexes = self._word_indexes
        matches = [Match(indexes[start], indexes[end - 1] + 1) for start, end in sorted(runs)]
        # Fillers are not indexed, so that "you, um, guys" matches "you guys".
        return matches + [
            Match(index, index + 1)
            for index, word in enumerate(self.words)
            if word.filler and tokenize(word.text) == tokens
        ]

    def get_words(self, match: Match) -> Sequence[Word]:
        return self.words[match.start_index : match.end_index]


def tokenize(text: str) -> list[str]:
    """Return lowercase words without accents, with contractions and numbers written out."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("’", "'"))
    plain_text = re.sub("[\u0300-\u036f]", "", decomposed)
    for pattern, replacement in EXPANSIONS:
        plain_text = pattern.sub(replacement, plain_text)
    tokens = [
        token
        for item in TOKEN.findall(plain_text)
        for token in ([item] if item[0].isalpha() else spell_out(item))
    ]
    # "100" is spoken as "a hundred" or as "one hundred".
    return re.sub(r"\bone (?=hundred|thousand|million)", "", " ".join(tokens)).split()


@lru_cache(maxsize=20_000)
def get_inflection_key(token: str) -> str:
    """Return a key that is equal for the inflected forms of a word.

    The stem alone would also join derived words, such as "universe" and "university".
    """
    base = IRREGULAR_FORMS.get(token, token)
    if adjective := GRADED_ADJECTIVE.fullmatch(base):
        base = re.sub("i$", "y", adjective[1])
    stem = snowballstemmer.stemmer("english").stemWord(base)
    # What remains after the stem is the derivational suffix, if the word has one.
    root = DOUBLED_CONSONANT.sub(r"\1", INFLECTION.sub("", base)).replace("y", "i")
    return f"{stem}:{root[len(stem) :]}"
