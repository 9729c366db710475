"""Evens out capitals and punctuation, which the recognizer writes inconsistently."""

import re
from collections.abc import Iterable
from dataclasses import replace

from daytake.speech.transcript import Word

LETTERS = re.compile(r"[^\W_]+")
FIRST_PERSON = re.compile(r"^i(?=$|['’,?!]|\.$)")
REPEATED_PUNCTUATION = re.compile(r"([,.?!])[,.?!]+$")
SENTENCE_END = re.compile(r"[^.]{2}[.?!]$")
# Each chunk starts with a capital, even in the middle of a sentence.
CHUNK_OPENER = re.compile(r"(?:And|But|Or|So|The|That|This|It|You|We|They|Um|Uh)(?:'\w+)?[,.]?")


def normalize_spelling(words: list[Word], terms: Iterable[str]) -> list[Word]:
    """Capitalize "I" and each sentence, and keep the case of `terms` like "IRA" and "iPhone"."""
    spellings = {term.lower(): term for term in terms if term[1:] != term[1:].lower()}
    result: list[Word] = []
    for word in words:
        text = REPEATED_PUNCTUATION.sub(r"\1", FIRST_PERSON.sub("I", word.text))
        if not result or SENTENCE_END.search(result[-1].text):
            text = text[0].upper() + text[1:]
        elif CHUNK_OPENER.fullmatch(text) and not result[-1].text.endswith("."):
            text = text.lower()
        text = LETTERS.sub(lambda match: spellings.get(match[0].lower(), match[0]), text)
        result.append(replace(word, text=text))
    return result
