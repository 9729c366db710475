"""Splits experience notes into single facts and restates them in the second person."""

import re
from dataclasses import dataclass

from daytake.coach.text import LINK_PATTERN, capitalize_first, split_sentences

MIN_STATEMENT_LENGTH = 10
MAX_STATEMENT_LENGTH = 130

# Past-tense verbs that start a fact even without "I", as in a list, with their infinitives.
ACHIEVEMENT_VERBS = {
    "built": "build",
    "completed": "complete",
    "doubled": "double",
    "earned": "earn",
    "finished": "finish",
    "grew": "grow",
    "landed": "land",
    "launched": "launch",
    "learned": "learn",
    "opened": "open",
    "overcame": "overcome",
    "paid off": "pay off",
    "published": "publish",
    "recovered": "recover",
    "saved": "save",
    "scaled": "scale",
    "won": "win",
    "wrote": "write",
}
CHANGE_VERBS = "became|began|bought|founded|left|moved|quit|sold|started|switched"
SETBACK_VERBS = "broke|burned out|burnt out|failed|killed|lost|overpaid|ruined|tore|underpriced"
OTHER_VERBS = "coached|had|helped|lived|made|managed|ran|spent|studied|taught|took|went|worked"
PAST_VERBS = "|".join([*ACHIEVEMENT_VERBS, CHANGE_VERBS, SETBACK_VERBS, OTHER_VERBS])

BULLET_PATTERN = re.compile(r"^(?:[-–—*•·]+|\d{1,2}[.)](?!\d))\s*")
LEADING_VERB_PATTERN = re.compile(rf"(?:{PAST_VERBS})\b(?! by\b)", re.IGNORECASE)
CLAUSE_BOUNDARY_PATTERN = re.compile(
    rf";\s+|,?\s+(?:and|but)\s+(?:then\s+)?(?=I\b)|,?\s+(?:and|then)\s+(?=(?:{PAST_VERBS})\b)"
)
# A clause that has one of these words depends on its neighbour and is not split from it.
DEPENDENCY_PATTERN = re.compile(r"\b(?:it|them|there|that|who|which|when|because|he|she|they)\b")
UNUSABLE_PATTERN = re.compile(
    r"^(?:it|that|this|these|they|he|she|but|so|because|which|hi|hello|please)\b|[?:]$"
    r"|^i (?:love|like|enjoy|want|hope)\b|^i(?:’m| am) \d+(?: years old)?$|^my name is\b"
    r"|\b(?:don’?t|do not|never|won’?t|rather not)\b.*\b(?:ask|discuss|mention|share|talk)",
    re.IGNORECASE,
)
# A statement with one of these cannot be restated by replacing pronouns.
UNRESTATABLE_PATTERN = re.compile(r"\byour?\b|[\"“]|\band (?:am|was|I|me)\b|\bmine\b", re.I)
# The part of "dont" or "thats" before the apostrophe that it lacks.
MISSING_APOSTROPHE_PATTERN = re.compile(
    r"\b((?:are|ca|could|did|does|do|had|has|have|is|should|was|were|wo|would)n(?=t\b)|that(?=s\b))"
)
SECOND_PERSON_FORMS = {
    "i am": "you are",
    "i was": "you were",
    "i wasn’t": "you weren’t",
    "i’m": "you’re",
    "im": "you’re",
    "ive": "you’ve",
    "i": "you",
    "me": "you",
    "my": "your",
    "myself": "yourself",
    "we": "you",
    "our": "your",
    "ours": "yours",
    "ourselves": "yourselves",
}
PRONOUN_PATTERN = re.compile(
    rf"(?<![\w.-])(?:{'|'.join(sorted(SECOND_PERSON_FORMS, key=len, reverse=True))})(?![\w-]|\.\w)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Statement:
    # The creator's words, without final punctuation.
    text: str
    # "You paid off your loan" for "I paid off my loan". None if the text can only be quoted.
    restatement: str | None


def extract_statements(notes: str) -> list[Statement]:
    statements = []
    for sentence in split_sentences(notes):
        text = BULLET_PATTERN.sub("", sentence).rstrip(" .!…,;")
        text = MISSING_APOSTROPHE_PATTERN.sub(r"\1’", text)
        if UNUSABLE_PATTERN.search(text) or LINK_PATTERN.search(text):
            continue
        for clause in _split_clauses(text.lower() if text.isupper() else text):
            if MIN_STATEMENT_LENGTH <= len(clause) <= MAX_STATEMENT_LENGTH:
                statements.append(Statement(capitalize_first(clause), _restate(clause)))
    return statements


def _split_clauses(text: str) -> list[str]:
    clauses = CLAUSE_BOUNDARY_PATTERN.split(text)
    has_own_subject = re.match(r"(?:i|we)\b", text, re.I) or LEADING_VERB_PATTERN.match(text)
    are_independent = all(
        len(clause.split()) >= 4 and not DEPENDENCY_PATTERN.search(clause) for clause in clauses
    )
    return clauses if has_own_subject and are_independent else [text]


def _restate(text: str) -> str | None:
    if LEADING_VERB_PATTERN.match(text):
        text = f"I {text[0].lower()}{text[1:]}"
    text = re.sub(r"^My (\w+) and I\b", r"I and my \1", text, flags=re.IGNORECASE)
    # A fragment such as "Mom to my twins" has no verb, so it is no sentence in any person.
    is_sentence = re.match(r"(?:my|our)\b", text, re.I) or re.search(
        r"(?:^|, |\d )(?:i|im|ive|we)\b", text, re.I
    )
    if not is_sentence or UNRESTATABLE_PATTERN.search(text):
        return None
    return capitalize_first(
        PRONOUN_PATTERN.sub(lambda match: SECOND_PERSON_FORMS.get(match[0].lower(), match[0]), text)
    )
