"""Text normalisation shared by sources, generators and duplicate detection."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

import snowballstemmer

_STOP_WORD_TEXT = """
    a about actually after all also am an and any anybody anyone are as at be been being but by can
    cannot come comes could d did do does doing even ever for from get gets got guys had has have he
    her here him his honest honestly how i if im in into is it its just ll m me my of on one or our
    out please pls re really s she should so some someone still t than that the their them then
    there these they this those to u up ur us ve very was we were what whats when where which who
    why will with would you your yours
"""
STOP_WORDS = frozenset(_STOP_WORD_TEXT.split())
WORD_PATTERN = re.compile(r"[^\W_]+[+#]*")
LINK_PATTERN = re.compile(
    r"https?://|www\.|\b[\w-]+\.(?:com|net|org|io|ly|me|co|app|xyz|shop|link)\b|\w@\w",
    re.IGNORECASE,
)
# A full stop after an initial or one of these abbreviations does not end a sentence.
SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!?…])(?<!\b[A-Za-z]\.)(?<!\b(?:vs|Dr|Mr|Ms|St|Mt|Jr)\.)(?<!\bMrs\.)\s+|[\r\n]+"
)
# Symbols (emoji), controls, surrogates and private-use characters.
DISCARDED_CATEGORIES = frozenset({"So", "Sk", "Me", "Cc", "Cs", "Co"})
# Zero-width space and joiner, byte order mark, emoji variation selector and direction overrides.
INVISIBLE_PATTERN = re.compile("[\u200b\u200d\ufeff\ufe0f\u202a-\u202e\u2066-\u2069]")


def clean_text(text: str) -> str:
    """Return `text` on one line, without emoji or control characters, with curly apostrophes."""
    characters = (
        character if _is_readable(character) else " "
        for character in INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text))
    )
    return re.sub(r"(?<=\w)'(?=\w)", "’", " ".join("".join(characters).split()))


def split_sentences(text: str) -> list[str]:
    sentences = (clean_text(part) for part in SENTENCE_BOUNDARY_PATTERN.split(text))
    return [sentence for sentence in sentences if sentence]


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(unicodedata.normalize("NFKC", text).casefold())


def extract_terms(text: str) -> frozenset[str]:
    """Return the stems of the words in `text` that carry meaning."""
    return frozenset(stem_word(word) for word in split_words(text) if word not in STOP_WORDS)


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def calculate_overlap(first_terms: frozenset[str], second_terms: frozenset[str]) -> float:
    """Return the Jaccard index of two term sets, or 0 if both are empty."""
    return len(first_terms & second_terms) / max(len(first_terms | second_terms), 1)


def match_topic(text: str, topic_labels: Iterable[str]) -> str | None:
    """Return the label with the largest share of its terms in `text`, if that is at least half."""
    text_terms = extract_terms(text)

    def calculate_match(label: str) -> tuple[float, int]:
        label_terms = extract_terms(label)
        shared_count = len(label_terms & text_terms)
        return shared_count / max(len(label_terms), 1), shared_count

    best_label = max(topic_labels, key=calculate_match, default=None)
    return best_label if best_label and calculate_match(best_label)[0] >= 0.5 else None


def capitalize_first(text: str) -> str:
    """Capitalise the first letter, unless the first word has its own capitals, as "iPhone" has."""
    first_word = text.partition(" ")[0]
    return text[:1].upper() + text[1:] if first_word.islower() else text


def quote_text(text: str) -> str:
    """Put `text` in double quotation marks, and turn those inside it into single ones."""
    opened_text = re.sub(r'(?<!\S)"|“', "‘", text)
    return "“" + re.sub(r'["”]', "’", opened_text) + "”"


def _is_readable(character: str) -> bool:
    return character == "°" or unicodedata.category(character) not in DISCARDED_CATEGORIES
