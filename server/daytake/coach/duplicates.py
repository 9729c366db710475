"""Detects questions that repeat an earlier one, exactly or in other words."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from daytake.coach.text import calculate_overlap, extract_terms, split_words

NEAR_DUPLICATE_OVERLAP = 0.7
# "Why learn Spanish?" and "Where to learn Spanish?" have the same terms but different answers.
INTERROGATIVES = frozenset({"how", "when", "where", "who", "why"})


@dataclass(frozen=True)
class Fingerprint:
    key: str
    terms: frozenset[str]
    interrogative: str | None


@lru_cache(maxsize=20_000)
def create_fingerprint(question: str) -> Fingerprint:
    words = split_words(question)
    interrogative = next((word for word in words[:3] if word in INTERROGATIVES), None)
    return Fingerprint(" ".join(words), extract_terms(question), interrogative)


def have_same_intent(first: Fingerprint, second: Fingerprint) -> bool:
    return len({first.interrogative, second.interrogative} - {None}) < 2


class QuestionIndex:
    """The questions that a user already has, in any status."""

    def __init__(self, questions: Iterable[str], *, topic_labels: Iterable[str]) -> None:
        self._topic_terms = extract_terms(" ".join(topic_labels))
        self._keys: set[str] = set()
        # One wording on two topics is two questions, so only equal topic terms are compared.
        self._fingerprints_by_topic: dict[frozenset[str], list[Fingerprint]] = {}
        for question in questions:
            self.add_question(question)

    def add_question(self, question: str) -> None:
        fingerprint = create_fingerprint(question)
        self._keys.add(fingerprint.key)
        topic_terms = fingerprint.terms & self._topic_terms
        self._fingerprints_by_topic.setdefault(topic_terms, []).append(fingerprint)

    def has_duplicate(self, question: str) -> bool:
        fingerprint = create_fingerprint(question)
        if fingerprint.key in self._keys:
            return True
        topic_terms = fingerprint.terms & self._topic_terms
        own_terms = fingerprint.terms - topic_terms
        return any(
            _have_same_terms(own_terms, other.terms - topic_terms, has_topic=bool(topic_terms))
            and have_same_intent(fingerprint, other)
            for other in self._fingerprints_by_topic.get(topic_terms, [])
        )


def _have_same_terms(first: frozenset[str], second: frozenset[str], *, has_topic: bool) -> bool:
    if not first and not second:
        return has_topic
    return calculate_overlap(first, second) >= NEAR_DUPLICATE_OVERLAP
