"""Checks a transcript against the rules that it can parse from each guideline."""

import re
from collections.abc import Sequence

from daytake.brand.built_in.bans import parse_ban
from daytake.brand.built_in.replacements import parse_replacement
from daytake.brand.built_in.requirements import parse_requirement
from daytake.brand.built_in.rules import Rule
from daytake.brand.built_in.terms import Statement
from daytake.brand.checker import Flag, Verdict
from daytake.brand.matching import TranscriptIndex
from daytake.speech.transcript import Word

# Separates the instructions in "Be warm, never swear and always mention the newsletter".
CLAUSE_BREAK = re.compile(
    r"(?:[,;.]? (?:and|but|so)|[,;.]| [-–—]) (?=(?:never|always|don'?t|do not|avoid|no|keep|be) )"
)
LEADING_CONDITION = re.compile(r"(?:when|whenever|if|for|in|on) ")


class BuiltInChecker:
    def check_words(self, guidelines: Sequence[str], words: Sequence[Word]) -> list[Verdict]:
        transcript = TranscriptIndex(words)
        return [_check_guideline(guideline, transcript) for guideline in guidelines]


def parse_guideline(guideline: str) -> list[list[Rule]]:
    """Return the rules of each clause. A clause that is not understood has none."""
    statement = Statement.parse(guideline)
    clauses = CLAUSE_BREAK.split(statement.text)
    if LEADING_CONDITION.match(statement.text):
        clauses[:2] = [", ".join(clauses[:2])]
    # The two halves of "Say X, never Y" are one rule.
    if len(clauses) == 2 and not any(parse_replacement(statement, item) for item in clauses):
        bans = parse_replacement(statement, statement.text)
        if bans:
            return [list(bans)]
    return [_parse_clause(statement, clause) for clause in clauses]


def _parse_clause(statement: Statement, clause: str) -> list[Rule]:
    return list(
        parse_replacement(statement, clause)
        or parse_requirement(statement, clause)
        or parse_ban(statement, clause)
    )


def _check_guideline(guideline: str, transcript: TranscriptIndex) -> Verdict:
    clauses = parse_guideline(guideline)
    verdicts = [rule.apply(guideline, transcript) for rules in clauses for rule in rules]
    flags: dict[int | str, Flag] = {}
    for flag in (flag for verdict in verdicts for flag in verdict.flags):
        flags.setdefault(flag.phrase if flag.end_ms is None else flag.end_ms, flag)
    is_conclusive = all(clauses) and all(verdict.is_conclusive for verdict in verdicts)
    return Verdict(guideline, list(flags.values()), is_conclusive)
