"""Parses guidelines that forbid something: `Never say "cheap"`, `No swearing`."""

import re

from daytake.brand.built_in.categories import FORBIDDEN_CATEGORIES, PROFANITY, PROMISES
from daytake.brand.built_in.rules import Ban, read_position
from daytake.brand.built_in.terms import DESCRIPTION, EXAMPLE_INTRODUCTION, Statement, read_terms

NEGATION = (
    r"(?:never(?: ever)?|do not|don'?t'?s?|(?:must|should|can|will)(?: not|n'?t)|cannot|can't|won't"
    r"|not (?:allowed )?to|avoid(?:ing)?|stop|quit|skip|drop|ditch|cut(?: out)?|remove|eliminate"
    r"|ban|steer clear of|stay away from|refrain from|no more|no|zero|without|free of|hate)"
)
SAY = (
    r"(?:say(?:ing)?|utter|(?:call(?:ing)?|address) (?:\w+ ){1,2}?(?=\"|\w+$)"
    r"|(?:refer to|describe) .{1,40}? as)"
)
WORD_LIST_HEADING = re.compile(
    r"^(?:[\w ]{0,40} )?(?:(?:banned|forbidden|prohibited|blacklist(?:ed)?|off.limits|no.go|taboo)"
    r"(?: words?| phrases?| terms?| list| and| or| &)*|(?:words?|phrases?|terms?) [\w' ]{0,40}?"
    r"(?:avoid|never|not|don'?t|hate|ban)[\w ]{0,40}) ?[:=–—-] ?(?P<object>.+)"
)
PROHIBITION = re.compile(
    rf"(?<![\w-]){NEGATION}(?![\w-])[:,]? ?(?:(?:want|like) to )?(?P<object>.+)"
)
PASSIVE_PROHIBITION = re.compile(
    r"(?P<object>.+?) (?:is|are|should|must)(?: be| strictly| always)? (?:banned|forbidden"
    r"|prohibited|avoided|off.limits|a no\b|(?:not|never) (?:be )?(?:allowed|ok|okay|used|said))"
)
CLEAN_LANGUAGE = re.compile(
    r"\bkeep (?:\w+ ){1,2}(?:clean|pg)\b|\b(?:family|kid).friendly\b|\bclean language|\bg.rated"
)
PERMISSION = re.compile(
    r"\b(?:be afraid|hesitate|worry|mind|forget|fail to|need to|have to|problem with)\b"
)
EXCEPTION = re.compile(r"\b(?:except|unless|other than|apart from|but)\b")
# The reason for a rule, or the subject that it applies to, can quote words that are not banned.
EXPLANATION = re.compile(r"(?<=\")\W*\s(?:because|since|when|if|to describe|to mean|for|about)\b.*")
SAY_VERB = re.compile(rf"^{SAY}:? ?(?:things like |stuff like )?")
MENTION_VERB = re.compile(r"^(?:mention(?:ing|s)?(?: of)?|nam(?:e|ing)|reference):? ")
OTHER_VERB = re.compile(
    r"^(?:us(?:e|ing)|talk(?:ing)? about|discuss(?:ing)?|bring(?:ing)? up|recommend|promote):? "
)
KNOWN_VERBS = (SAY_VERB, MENTION_VERB, OTHER_VERB)
# After these comes a verb, and after "no" or "avoid" a noun.
VERBAL_NEGATION = re.compile(r"(?:never|\w* ?not|\w+n'?t)(?: ever)? ")
# The quoted words in these rules are limited, not banned.
FREQUENCY_LIMIT = re.compile(r"^(?:over-?us|repeat|confuse)|more than|too (?:often|much|many)")
TOPIC = re.compile(r"\b(?:topic|subject|talk|discuss)")
MIN_WORD_LIST_LENGTH = 3


def parse_ban(statement: Statement, clause: str) -> list[Ban]:
    if match := WORD_LIST_HEADING.match(clause):
        return create_bans(statement, f"say {match['object']}")
    if CLEAN_LANGUAGE.search(clause):
        return [Ban(PROFANITY.phrases)]
    match = PASSIVE_PROHIBITION.match(clause) or PROHIBITION.search(clause)
    if not match or PERMISSION.match(match["object"]):
        return []
    text = match["object"]
    # In "Never invent reviews or customers", the nouns are not words to avoid.
    has_known_verb = any(verb.match(text) for verb in KNOWN_VERBS)
    is_action = VERBAL_NEGATION.match(match[0]) and not has_known_verb
    return create_bans(statement, text, has_word_list='"' in text or not is_action)


def create_bans(statement: Statement, text: str, *, has_word_list: bool = True) -> list[Ban]:
    """Return the bans for the object of a prohibition, such as `say "0"` or `use jargon`."""
    text, *exceptions = EXCEPTION.split(EXPLANATION.sub("", text), maxsplit=1)
    allowed_phrases = read_terms(statement, exceptions[0]).terms if exceptions else []
    listed_ban = _create_listed_ban(statement, text, allowed_phrases) if has_word_list else None
    if listed_ban and listed_ban.is_conclusive and SAY_VERB.match(text):
        return [listed_ban]

    category_bans = [
        Ban(category.phrases, allowed_phrases, category.is_conclusive, category.is_negatable)
        for category in FORBIDDEN_CATEGORIES
        if category.name.search(text)
    ]
    if not category_bans:
        return [listed_ban] if listed_ban else []
    subject, *examples = EXAMPLE_INTRODUCTION.split(text, maxsplit=1)
    terms = statement.read_quotations(text) or read_terms(statement, "".join(examples)).terms
    # "No swearing or gossip" is checked only in part; "Never promise results or returns" in full.
    parts = re.split(r",| or | and ", subject)
    is_complete = all(map(_names_category, parts)) or bool(PROMISES.name.match(subject))
    return [Ban(dict.fromkeys(terms, ""), allowed_phrases, is_complete), *category_bans]


def _names_category(text: str) -> bool:
    is_blank = not re.search(r"[a-z]", text)
    return is_blank or any(category.name.search(text) for category in FORBIDDEN_CATEGORIES)


def _create_listed_ban(statement: Statement, text: str, allowed_phrases: list[str]) -> Ban | None:
    if FREQUENCY_LIMIT.search(text):
        return None
    listed_text = OTHER_VERB.sub("", MENTION_VERB.sub("", SAY_VERB.sub("", text)))
    subject, *examples = EXAMPLE_INTRODUCTION.split(listed_text, maxsplit=1)
    has_examples = bool(examples and '"' not in subject and DESCRIPTION.search(subject.strip()))
    term_list = read_terms(statement, examples[0] if has_examples else listed_text)
    terms = term_list.terms
    if not terms:
        return None
    # In "Avoid flattery" the object may be a description that `read_terms` does not know.
    is_word_list = (
        term_list.is_literal
        or has_examples
        or bool(SAY_VERB.match(text))
        or bool(MENTION_VERB.match(text) and all(len(term.split()) <= 2 for term in terms))
        or (len(terms) >= MIN_WORD_LIST_LENGTH and not TOPIC.search(statement.text))
    )
    return Ban(
        dict.fromkeys(terms, ""),
        allowed_phrases,
        is_conclusive=term_list.is_complete and is_word_list,
        position=read_position(text) if '"' in text else "anywhere",
    )
