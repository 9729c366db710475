"""Converts written words to what a speaker says: "$1,250" to number words, names to phones."""

import re
import unicodedata
from collections.abc import Callable

from num2words import num2words

NUMBER_OR_WORD = re.compile(
    r"(?P<currency>\$)?(?P<integer>\d+(?:,\d{3})*)(?:\.(?P<decimals>\d+))?(?P<ordinal>st|nd|rd|th)?"
    r"|(?P<word>[a-z]+(?:'[a-z]+)*|[%&+])"
)
SYMBOL_WORDS = {"%": "percent", "&": "and", "+": "plus"}
MAX_CARDINAL_DIGIT_COUNT = 12

LETTER_PHONES = {
    "tion": "SH AH N", "ch": "CH", "ck": "K", "ee": "IY", "ea": "IY", "ng": "NG", "oo": "UW",
    "ou": "AW", "ph": "F", "qu": "K W", "sh": "SH", "th": "TH", "ai": "EY", "ay": "EY", "er": "ER",
    "a": "AA", "b": "B", "c": "K", "d": "D", "e": "EH", "f": "F", "g": "G", "h": "HH", "i": "IH",
    "j": "JH", "k": "K", "l": "L", "m": "M", "n": "N", "o": "OW", "p": "P", "q": "K", "r": "R",
    "s": "S", "t": "T", "u": "AH", "v": "V", "w": "W", "x": "K S", "y": "IY", "z": "Z",
}  # fmt: skip
LETTER_GROUP = re.compile("|".join(LETTER_PHONES))
MIN_SUBWORD_LENGTH = 4


def spell_out(text: str) -> list[str]:
    """Return the lowercase ASCII words that `text` is most likely spoken as."""
    decomposed = unicodedata.normalize("NFKD", text.lower().replace("’", "'"))
    words = []
    for match in NUMBER_OR_WORD.finditer(decomposed.encode("ascii", "ignore").decode()):
        if match["word"]:
            words.append(SYMBOL_WORDS.get(match["word"], match["word"]))
        else:
            words += re.findall(r"[a-z]+", _spell_out_number(match))
    return words


def guess_phones(word: str, lookup_phones: Callable[[str], str | None]) -> str:
    """Pronounce a word that the dictionary lacks, from its longest known parts and its letters."""
    phones = []
    remainder = word.replace("'", "")
    while remainder:
        prefixes = (remainder[:end] for end in range(len(remainder), MIN_SUBWORD_LENGTH - 1, -1))
        part = next(filter(lookup_phones, prefixes), None)
        if part:
            phones.append(lookup_phones(part) or "")
        else:
            part = LETTER_GROUP.findall(remainder)[0]
            phones.append(LETTER_PHONES[part])
        remainder = remainder[len(part) :]
    return " ".join(phones)


def _spell_out_number(match: re.Match[str]) -> str:
    digits = match["integer"].replace(",", "")
    is_plain = match[0] == digits
    is_code = digits.startswith("0") or (is_plain and len(digits) > 4 and not digits.endswith("00"))
    if is_code or len(digits) > MAX_CARDINAL_DIGIT_COUNT:
        spoken = _spell_out_digits(digits)
    elif match["ordinal"]:
        spoken = num2words(int(digits), to="ordinal")
    elif is_plain and 1900 <= int(digits) < 2100:
        spoken = num2words(int(digits), to="year")
    else:
        spoken = num2words(int(digits))
    spoken = spoken.replace(" and ", " ")

    decimals = match["decimals"]
    if match["currency"]:
        cents = num2words(int(decimals[:2])) if decimals and int(decimals[:2]) else ""
        return f"{spoken} {'dollar' if digits == '1' else 'dollars'} {cents}"
    return f"{spoken} point {_spell_out_digits(decimals)}" if decimals else spoken


def _spell_out_digits(digits: str) -> str:
    return " ".join(num2words(int(digit)) for digit in digits)
