"""Turns a topic label into a noun phrase that reads well in the middle of a question."""

import re

from lemminflect import getAllInflections, getAllLemmas

from daytake.coach.text import clean_text, quote_text, split_words

# Names that `_is_common_word` would otherwise take for common words.
_NAME_TEXT = """
    amazon android angular apple beijing bible blender china discord excel flutter god illustrator
    java kindle notion obsidian polish procreate python react reels ruby rust slack tesla threads
    turkey twitch twitter unity windows wyoming zoom
"""
NAMES = frozenset(_NAME_TEXT.split())
# Common nouns that the dictionary lacks.
_COMMON_WORD_TEXT = """
    accessories and anime breathwork charcuterie childcare co cosplay crypto cybersecurity decor e
    ecommerce esports fintech haircare homeschool hydration indie influencers keto kombucha macros
    manga matcha menswear mindset neurodiversity padel paleo parkour perimenopause pickleball
    podcasts prep ramen retinol retro skincare startups streetwear sustainability the vlogs
    wellness workwear
"""
COMMON_WORDS = frozenset(_COMMON_WORD_TEXT.split())
# Labels that name a kind of video and no subject. Their questions are about the niche.
FORMAT_LABEL_PATTERN = re.compile(
    r"(?:(?:common|beginner|favou?rite|quick|my) )?"
    r"(?:advice|basics|faqs?|hacks|mistakes|myths|story|tips|tools|tutorials)"
    r"|getting started|behind the scenes|q a|day in (?:the|my) life|tips (?:and )?tricks"
)
CLAUSE_PATTERN = re.compile(
    r"(?:how|why|what|when|where|who|is|are|should|i|we)\b|.*\b(?:i|me|we|is|are|am)\b",
    re.IGNORECASE,
)
IMPERATIVE_VERBS = frozenset(
    {"be", "become", "build", "find", "get", "grow", "learn", "lose", "make", "quit", "save"}
)
PROFESSION_PATTERN = re.compile(
    r"\b(?:artist|chef|coach|creator|designer|developer|doctor|engineer|lawyer|nurse|"
    r"photographer|teacher|trainer|writer|\w{3,}ist)$",
    re.IGNORECASE,
)


def create_topic_phrase(label: str, *, niche: str) -> str:
    if FORMAT_LABEL_PATTERN.fullmatch(" ".join(split_words(label))):
        return _create_niche_phrase(niche)
    return _create_phrase(label)


def _create_niche_phrase(niche: str) -> str:
    phrase = _create_phrase(niche)
    return "your field" if phrase.startswith("“") or PROFESSION_PATTERN.search(phrase) else phrase


def _create_phrase(label: str) -> str:
    text = _expand_hashtag(clean_text(label).rstrip(" .!?,;:")) or label
    if text.isupper() and len(text) > 5 and all(map(_is_common_word, split_words(text))):
        text = text.lower()

    infinitive = re.fullmatch(r"how to (\w+)(.*)", text, re.IGNORECASE)
    if infinitive and (gerund := _find_gerund(infinitive[1])):
        return gerund + infinitive[2]
    if CLAUSE_PATTERN.match(text):
        return quote_text(text)

    first_word, separator, remainder = text.partition(" ")
    if remainder and first_word.lower() in IMPERATIVE_VERBS:
        return f"{_find_gerund(first_word)} {remainder}"
    if remainder and first_word.lower() in ("my", "our"):
        return f"your {remainder}"
    # A second capital marks a name, as in "New York", except after a gerund: "Visiting Japan".
    starts_name = remainder.partition(" ")[0].istitle() and not first_word.endswith("ing")
    if first_word == "The" or (not starts_name and _has_sentence_capital(first_word)):
        first_word = first_word.lower()
    return first_word + separator + remainder


def _expand_hashtag(text: str) -> str:
    """Turn "#MealPrep" into "meal prep". A hashtag with unknown words keeps its sign."""
    if not re.fullmatch(r"#\w+", text):
        return text.lstrip("#")
    words = re.sub(r"(?<=[a-z])(?=[A-Z])|_", " ", text[1:]).lower().split()
    return " ".join(words) if all(map(_is_common_word, words)) else text


def _has_sentence_capital(word: str) -> bool:
    """Return whether `word` has a capital only because it starts the label."""
    return word[1:].islower() and any(map(_is_common_word, split_words(word)[:1]))


def _is_common_word(word: str) -> bool:
    if word in NAMES:
        return False
    return word in COMMON_WORDS or word.endswith("ing") or bool(getAllLemmas(word))


def _find_gerund(verb: str) -> str | None:
    gerunds = getAllInflections(verb.lower(), upos="VERB").get("VBG")
    return str(gerunds[0]) if gerunds else None
