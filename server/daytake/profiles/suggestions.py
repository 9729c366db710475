"""Suggests topics for the niche that a creator typed, from the catalog in niches.toml."""

import tomllib
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import zip_longest
from pathlib import Path

import snowballstemmer
from rapidfuzz.distance import OSA
from rapidfuzz.utils import default_process

CATALOG_PATH = Path(__file__).with_name("niches.toml")
MAX_NICHE_COUNT = 2
MAX_SUGGESTION_COUNT = 12
# Shorter words are often one edit away from an unrelated word, as "baking" is from "biking".
MIN_FUZZY_WORD_LENGTH = 7
TYPO_WEIGHT = 0.5


@dataclass(frozen=True)
class Niche:
    name: str
    keywords: list[str]
    topics: list[str]


@dataclass(frozen=True)
class Catalog:
    general_topics: list[str]
    niches: list[Niche]


@dataclass(frozen=True)
class TopicSuggestions:
    niches: list[str]
    labels: list[str]


def suggest_topics(typed_niche: str) -> TopicSuggestions:
    """Interleave the topics of the best-matching niches, or return the general topics."""
    niches = _match_niches(default_process(typed_niche).split())
    if not niches:
        return TopicSuggestions(niches=[], labels=load_catalog().general_topics)
    rows = zip_longest(*(niche.topics for niche in niches))
    labels = list(dict.fromkeys(label for row in rows for label in row if label))
    return TopicSuggestions([niche.name for niche in niches], labels[:MAX_SUGGESTION_COUNT])


@cache
def load_catalog() -> Catalog:
    catalog = tomllib.loads(CATALOG_PATH.read_text(encoding="utf-8"))
    return Catalog(catalog["general_topics"], [Niche(**niche) for niche in catalog["niches"]])


def _match_niches(words: list[str]) -> list[Niche]:
    """Return the niches tied for the best score, so "dog training" outranks "training"."""
    scored_niches = [(_score_niche(niche, words), niche) for niche in load_catalog().niches]
    best_score = max(score for score, _ in scored_niches)
    if best_score == 0:
        return []
    return [niche for score, niche in scored_niches if score == best_score][:MAX_NICHE_COUNT]


def _score_niche(niche: Niche, words: list[str]) -> float:
    return max(_score_keyword(keyword, words) for keyword in (niche.name, *niche.keywords))


def _score_keyword(keyword: str, words: list[str]) -> float:
    """Return up to 1 for each word of `keyword`, or 0 unless `words` contains them all."""
    word_scores = [
        max((_score_word(keyword_word, word) for word in words), default=0)
        for keyword_word in default_process(keyword).split()
    ]
    return sum(word_scores) if all(word_scores) else 0


def _score_word(keyword_word: str, word: str) -> float:
    if _stem_word(keyword_word) == _stem_word(word):
        return 1
    is_typo = len(keyword_word) >= MIN_FUZZY_WORD_LENGTH and OSA.distance(keyword_word, word) == 1
    return TYPO_WEIGHT if is_typo else 0


@lru_cache(maxsize=4096)
def _stem_word(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))
