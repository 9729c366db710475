"""Parses guidelines that require something: `Always end with "link in bio"`."""

import re

from daytake.brand.built_in.bans import NEGATION
from daytake.brand.built_in.categories import REQUIRED_CATEGORIES
from daytake.brand.built_in.rules import STOP_WORDS, Requirement, read_position
from daytake.brand.built_in.terms import Statement, read_terms

LEAD_IN = (
    r"(?:^|[,:] |\b(?:always|must|should|(?:needs?|has|have|remember|sure|forget) to"
    r"|sure (?:you|i|we)"
    r"|please|we|i):? )"
)
VERB = (
    r"(?:say|mention|include|state|add|plug|name|disclose|introduce \w+ as|have|needs?"
    r"|(?:remind|tell) (?:people|viewers|them|everyone|followers"
    r"|the audience)(?: that| to| about| of)?"
    r"|(?:start|open|begin|end|close|finish|sign.off|wrap up|greet)\b[\w ]*? (?:with|by saying))"
)
REQUIREMENT = re.compile(rf"{LEAD_IN}{VERB}:? (?P<object>.+)")
REQUIRED_LIST = re.compile(
    r"^(?:required|mandatory|sign.off|catchphrase|tagline)[\w -]*: ?(?P<object>.+)"
)
PASSIVE_REQUIREMENT = re.compile(
    r"(?P<object>.+?) (?:must|should|has to|needs to) (?:always )?(?:be (?:said|mentioned"
    r"|included)|appear)"
)
PROHIBITION = re.compile(rf"\b{NEGATION}\b(?! forget)")
CONDITION = re.compile(
    r"\b(?:when(?:ever)?|if|(?:videos?|takes?|posts?|reels?) (?:about|on)|^for|^in|^on)\b"
    r" (?!every|each|all)(?P<subject>[^:\"]+?)(?:[,:]| always| must| should|$)"
)
CONDITION_STOP_WORDS = STOP_WORDS | {
    "about", "always", "and", "any", "discuss", "discussing", "give", "giving", "mention",
    "mentioning", "or", "post", "posts", "say", "talk", "talking", "video", "videos", "you",
}  # fmt: skip
MAX_DESCRIBED_WORD_COUNT = 7


def parse_requirement(statement: Statement, clause: str) -> list[Requirement]:
    match = REQUIRED_LIST.match(clause) or PASSIVE_REQUIREMENT.match(clause)
    match = match or REQUIREMENT.search(clause)
    if not match or PROHIBITION.search(clause[: match.start("object")]):
        return []
    text = match["object"]
    position = read_position(clause)
    condition_words = _read_condition_words(clause)
    term_list = read_terms(statement, text, MAX_DESCRIBED_WORD_COUNT)
    category = next((item for item in REQUIRED_CATEGORIES if item.name.search(text)), None)
    has_examples = bool(
        re.search(r"\b(?:like|such as|e\.g|for example|or an?|or similar|or something)\b", text)
    )

    if category and (has_examples or not term_list.is_literal):
        phrases = [*statement.read_quotations(text), *category.phrases]
        return [Requirement(phrases, position, condition_words=condition_words)]
    if has_examples or not term_list.is_complete:
        return []
    # "A or B" requires one of them; "A and B" requires each.
    groups = [term_list.terms] if " or " in text else [[term] for term in term_list.terms]
    return [Requirement(group, position, term_list.is_literal, condition_words) for group in groups]


def _read_condition_words(clause: str) -> list[str] | None:
    condition = CONDITION.search(clause)
    if not condition:
        return None
    return [
        word
        for word in re.findall(r"\w+", condition["subject"])
        if word not in CONDITION_STOP_WORDS
    ]
