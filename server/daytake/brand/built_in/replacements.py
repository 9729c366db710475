"""Parses guidelines that prefer one wording to another: `Say "everyone", not "you guys"`."""

import re
from dataclasses import replace

from daytake.brand.built_in.bans import NEGATION, SAY, create_bans
from daytake.brand.built_in.rules import Ban
from daytake.brand.built_in.terms import Statement, read_terms
from daytake.brand.matching import tokenize

USE = (
    rf"(?:{SAY}|use|prefer|try|go with|choose|call \w+(?: \w+)??(?= \w+,| \w+ not\b)"
    r"|(?:it'?s|they'?re|they are) (?=\"|\w+, not)|instead(?= \"))(?:\b|(?=\"))"
)
RATHER_THAN = (
    r"(?:(?:and |but )?(?:not|never|don'?t)(?: say| use)?|instead of|rather than|in place of"
    r"|over|vs\.?)"
)
BREAK = r" ?[,;.:(–—-]+ ?"
# In "Say this is not advice", "not" belongs to the words to say.
NO_COPULA = r"(?<! is)(?<! are)(?<! am)(?<!'s)(?<!'m)(?<!'re)(?<! do)(?<! does)(?<! may)"
PATTERNS = [
    re.compile(pattern)
    for pattern in [
        r"(?:instead of|rather than) (?:saying |using )?(?P<banned>.+?),? "
        rf"(?:we |i )?{USE} ?(?P<preferred>.+)",
        r"\b(?:replace|swap|change) (?P<banned>.+?) (?:with|for|to) (?P<preferred>.+)",
        r"(?:^|: )(?P<banned>[^:]+?) ?(?:-+>|=>|→) ?(?P<preferred>.+)",
        rf"\b{NEGATION}:? (?P<banned>.+?){BREAK}(?:instead,? |but |just |always )?"
        rf"(?:we |i )?{USE}:? ?(?P<preferred>.+)",
        rf"\b{USE}:? ?(?P<preferred>.+?)(?:{BREAK}|{NO_COPULA} ){RATHER_THAN}:? (?P<banned>.+)",
        rf'(?P<preferred>"\d+")(?:{BREAK}| ){RATHER_THAN}:? (?P<banned>".+)',
        r"^(?:always )?refer to (?P<banned>(?!(?:them|it|us|me|\w+self) ).+?) as (?P<preferred>.+)",
    ]
]
# Bounds the backtracking of the patterns.
MAX_STATEMENT_LENGTH = 300


def parse_replacement(statement: Statement, clause: str) -> list[Ban]:
    if len(clause) > MAX_STATEMENT_LENGTH:
        return []
    # "Call it an investment, not a cost" names words, which an article would otherwise rule out.
    clause = re.sub(r" an? ", " ", clause) if re.search(r"\bcall ", clause) else clause
    match = next(filter(None, (pattern.search(clause) for pattern in PATTERNS)), None)
    if not match or re.search(rf"\b{NEGATION} $", clause[: match.start()]):
        return []
    preferred_list = read_terms(statement, match["preferred"])
    preferred = preferred_list.terms
    if not preferred_list.is_complete:
        # "Use plain words, not jargon" names no wording to suggest.
        return create_bans(statement, match["banned"])

    has_verb = re.match(rf"{SAY}|use |using ", match["banned"])
    bans = create_bans(statement, match["banned"] if has_verb else f"say {match['banned']}")
    return [_add_rewordings(ban, preferred) for ban in bans]


def _add_rewordings(ban: Ban, preferred: list[str]) -> Ban:
    """Pair two lists of equal length in order; otherwise suggest the first preferred phrase."""
    is_paired = len(preferred) == len(ban.phrases)
    phrases = {
        phrase: rewording or preferred[index if is_paired else 0]
        for index, (phrase, rewording) in enumerate(ban.phrases.items())
    }
    # A rule about spelling, such as "email, not e-mail", cannot be heard.
    spoken_forms = {"".join(tokenize(phrase)) for phrase in preferred}
    is_audible = all("".join(tokenize(phrase)) not in spoken_forms for phrase in phrases)
    allowed_phrases = [*ban.allowed_phrases, *preferred]
    is_conclusive = ban.is_conclusive and is_audible
    return replace(
        ban, phrases=phrases, allowed_phrases=allowed_phrases, is_conclusive=is_conclusive
    )
