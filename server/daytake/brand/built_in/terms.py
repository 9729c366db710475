"""Reads the words that a guideline lists, and tells words to say from descriptions of speech."""

import re
from dataclasses import dataclass

QUOTED = re.compile(r'"([^"]+)"')
QUOTE_REFERENCE = re.compile(r'"(\d+)"')
LIST_SEPARATOR = re.compile(r"\s*(?:[,;/|]|\b(?:and|or|nor)\b)\s*")
# "words like", "the phrase": what follows is literal.
WORD_INTRODUCTION = re.compile(
    r"^(?:the |these |those |any |any of these |the following )?"
    r"(?:words?|phrases?|terms?|expressions?)(?: like| such as|:)? "
)
EXAMPLE_INTRODUCTION = re.compile(r"\b(?:like|such as|e\.g\.?|for example|including)[,:]? |[(:]")
TRAILING_REMARK = re.compile(
    r"\s*(?:\b(?:because|since|unless|except|when|if|instead|etc|please|ever|at all|on camera"
    r"|at least|at the (?:start|end|beginning)|in the (?:first|last|intro|outro)|somewhere"
    r"|(?:in|on) (?:my |our |the |a |any |every |each |all )*(?:video|take|reel|post|content))"
    r"s?\b|\bevery time\b| [-–—] |[(—]).*"
)
DETERMINER = re.compile(r"^(?:(?:that|the|my|our|your|their) )+")
# Nouns and openings that describe a kind of speech. A transcript cannot be searched for them.
DESCRIPTION = re.compile(
    r"^(?:an?|any\w*|some\w*|every\w*|other\w*|too|overly|more|less|what|how|why|who|where|which"
    r"|it|them|people|things|specific|personal|private|negative|bad things|being|long|much)\b"
    r"|\b(?:words?|phrases?|terms?|language|voice|tone|sentences?|tense|person|names?|topics?"
    r"|competitors?|competition|brands|details?|information|info|advice|claims?|jokes?|humou?r"
    r"|sarcasm|negativity|acronyms|abbreviations|contractions|emojis?|cliches|clichés|metaphors"
    r"|questions?|stories|examples?|numbers|statistics|sources?|prices?|pricing|sponsors?|location"
    r"|address|opinions?|comparisons?|tactics|passive|fluff|drama|gossip|marks|points|myself"
    r"|yourself|sponsorships?|\w+ness|\w+ism|benefits?|hook|intros?|content|english|spelling|pronouns|adverbs|adjectives)$"
)
# Words to say, although they start or end like a description.
SPOKEN_CLAUSE = re.compile(r"(?:it's|it is|this is|this isn't|i'm|i am|not) ")
PARENTHESIS = re.compile(r' ?\([^")]*\)')
MAX_UNQUOTED_WORD_COUNT = 4


@dataclass(frozen=True)
class Statement:
    """A guideline in lower case, with each quotation replaced by its index: `never say "0"`."""

    text: str
    quotations: list[str]

    @classmethod
    def parse(cls, guideline: str) -> "Statement":
        quotations: list[str] = []

        def replace_quotation(match: re.Match[str]) -> str:
            quotation = match[1].strip(" .,;:!?…")
            quotations.append(quotation.lower() if guideline.isupper() else quotation)
            return f'"{len(quotations) - 1}"' + ("." if match[1].endswith(".") else "")

        return cls(QUOTED.sub(replace_quotation, guideline).lower().rstrip(" .!"), quotations)

    def read_quotations(self, text: str) -> list[str]:
        quotations = [self.quotations[int(index)] for index in QUOTE_REFERENCE.findall(text)]
        return [quotation for quotation in quotations if re.search(r"\w", quotation)]


@dataclass(frozen=True)
class TermList:
    terms: list[str]
    # True if quotation marks or "the word" say that the terms are the spoken words themselves.
    is_literal: bool
    # False if the list also has descriptions, which `terms` leaves out.
    is_complete: bool


def read_terms(
    statement: Statement, text: str, max_word_count: int = MAX_UNQUOTED_WORD_COUNT
) -> TermList:
    """Read a part of `statement.text` such as `"0" or "1"` or `the words cheap, easy and free`."""
    if '"' in text:
        terms = statement.read_quotations(text) + _read_unquoted_items(text)
        return TermList(terms, is_literal=True, is_complete=True)
    listed_text, introduction_count = WORD_INTRODUCTION.subn(
        "", PARENTHESIS.sub("", text).strip(" :")
    )
    parts = LIST_SEPARATOR.split(TRAILING_REMARK.sub("", listed_text))
    items = [item for part in parts if (item := DETERMINER.sub("", part.strip(" .:!?)")))]
    terms = [
        item
        for item in items
        if len(item.split()) <= max_word_count
        and (introduction_count or SPOKEN_CLAUSE.match(item) or not DESCRIPTION.search(item))
    ]
    return TermList(terms, bool(introduction_count), is_complete=bool(terms) and terms == items)


def _read_unquoted_items(text: str) -> list[str]:
    """Return the short items of a list that quotes only some: `cheap, easy, "no brainer"`."""
    parts = LIST_SEPARATOR.split(TRAILING_REMARK.sub("", PARENTHESIS.sub("", text)))
    items = [part for part in parts if re.fullmatch(r"[\w'-]+(?: [\w'-]+)?", part)]
    return [item for item in items if len(parts) > 2 and not DESCRIPTION.search(item)]
