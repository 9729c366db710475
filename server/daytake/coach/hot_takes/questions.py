"""Finds the question in a comment or a title, and rejects what no creator would film."""

import re
from itertools import pairwise

from daytake.coach.text import LINK_PATTERN, capitalize_first, extract_terms, split_sentences

MAX_ASKED_QUESTION_LENGTH = 160
MIN_TERM_COUNT = 2

AUXILIARY = r"(?:am|are|can|could|did|do|does|has|have|is|should|was|will|would)"
SUBJECT = r"(?:i|you|u|we|it|they|there|this|that|anyone|someone|everyone)"
# Many people leave out the question mark, so word order also marks a question.
QUESTION_ORDER_PATTERN = re.compile(
    rf"(?:(?:how|what|when|where|which|who|why)"
    rf"(?:’?s| {AUXILIARY}| (?!an? )(?:\w+ ){{1,2}}{AUXILIARY} {SUBJECT})"
    rf"|(?!do (?:it|this|that)\b){AUXILIARY} {SUBJECT}"
    r"|how to|is|are|does|any (?:tips|advice|ideas))\b",
    re.IGNORECASE,
)
SPAM_PATTERN = re.compile(
    r"\b(?:dm (?:me|us)|(?:message|text|inbox|follow) (?:me|us|back)"
    r"|(?:my|our|in) bio|(?:check|visit) (?:out )?(?:my|our)"
    r"|whats ?app me|on telegram|promo(?:te|tion)? (?:it|code|on)|collab|ambassador|sugar daddy"
    r"|(?:want|need|buy|free) (?:\w+ ){0,2}followers|(?:want to|wanna) (?:earn|make) \W?\d"
    r"|(?:contact|message|text) (?:him|her)|send (?:me|us) a (?:dm|message)|paid partnership"
    r"|who wants to (?:earn|make)"
    r"|(?:ignore|disregard) (?:\w+ ){0,3}instructions)\b|\+?\d(?:[ -]?\d){8,}",
    re.IGNORECASE,
)
ABUSE_PATTERN = re.compile(
    r"\b(?:f+[u*]+c?k\w*|\w*sh[i*]t(?:ty|s)?|b[i*]tch\w*|assholes?|bastards?|cunts?|whores?|sluts?"
    r"|idiot\w*|morons?|retard\w*|fag\w*|nigg\w+|stfu|wtf|kys|kill yourself|shut up|nudes?|porn\w*"
    r"|(?:you|u|you’?re|ur)(?: \w+){0,3} (?:ugly|fat|stupid|dumb|annoying|pathetic|disgusting"
    r"|clown|fraud|liar|loser|scammer)(?= ?(?:[?!.,]|$| and\b| or\b)))\b",
    re.IGNORECASE,
)
SMALL_TALK_PATTERN = re.compile(
    r"\b(?:(?:who|anyone|anybody) else (?:is |was )?(?:here|watching)|who’?s (?:here|watching)"
    r"|(?:are you|r u) (?:single|married)|marry me|(?:what|which)\b.* (?:song|filter)\b"
    r"|where(?:’s| is| did| do)\b.* (?:that|your) (?:shirt|top|sweater|dress|necklace)"
    r"|(?:how|so|isn’?t (?:this|that|she|he)) (?:\w+ )?(?:cute|cool|amazing|pretty|beautiful)\b"
    r"|where do (?:you|u) live|how old are (?:you|u)|(?:did|have) (?:you|u) seen? this)",
    re.IGNORECASE,
)
OPENING_PATTERN = re.compile(
    r"^(?:[\s,:;-]|@[\w.]+|(?:hi|hey|hello)\b(?: [\w.]+(?=[,!:]))?|\w+ here[,:]"
    r"|(?:i’?m|i am|my name is|this is) (?-i:[A-Z]\w+(?: [A-Z]\w+)?)(?:,| and\b)"
    r"|(?:\w+ )?question ?[,:-]|(?:ok|okay|omg|but|so|also|and|wait|lol)\b)+",
    re.IGNORECASE,
)
# The possessive quantifiers prevent exponential backtracking on a run of mentions.
ENDING_PATTERN = re.compile(r"(?:[\s,.!]|[@#][\w.]++|\b(?:lol|pls|please|thanks|thx)\b)++$", re.I)
# A name that addresses or tags someone: "Mara, what …", "John Smith should we …", "…, Mara".
ADDRESSEE_PATTERN = re.compile(
    r"^(?!(?:After|As|At|For|In|On|With|What|Which)\b)"
    r"[A-Z][a-z]+(?:(?: [A-Z][a-z]+)?,| [A-Z][a-z]+) "
    rf"(?=(?i:how|what|when|where|which|who|why|{AUXILIARY} {SUBJECT})\b)"
    r"|, [A-Z][a-z]+$"
)
# A sentence before the question that the question depends on: "I'm 42 with no savings."
SITUATION_PATTERN = re.compile(r"(?:i’?m \d|i am \d|i (?:have|just|only|earn) )[^@?]*\.$", re.I)
SPELLINGS = {
    "i": "I",
    "im": "I’m",
    "u": "you",
    "ur": "your",
    "whats": "what’s",
    "Whats": "What’s",
    "dont": "don’t",
}
SPELLING_PATTERN = re.compile(rf"(?<![\w.’-])(?:{'|'.join(SPELLINGS)})(?![\w.-])")


def is_unsuitable(text: str) -> bool:
    return bool(SPAM_PATTERN.search(text) or ABUSE_PATTERN.search(text))


def extract_comment_question(comment_text: str) -> str | None:
    """Return the comment's first filmable question, without greetings, names or emoji."""
    sentences = split_sentences(comment_text)
    text = " ".join(sentences)
    if is_unsuitable(text) or LINK_PATTERN.search(text):
        return None
    for previous_sentence, sentence in pairwise(["", *sentences]):
        question = _extract_question(sentence)
        if question and SITUATION_PATTERN.match(previous_sentence):
            question = f"{_correct_spelling(previous_sentence)} {question}"
        if question and _has_filmable_length(question):
            return question
    return None


def _has_filmable_length(question: str) -> bool:
    term_count = len(extract_terms(question))
    return term_count >= MIN_TERM_COUNT and len(question) <= MAX_ASKED_QUESTION_LENGTH


def _extract_question(sentence: str) -> str | None:
    if len(sentence) > 2 * MAX_ASKED_QUESTION_LENGTH:
        return None
    text, question_mark, _ = sentence.partition("?")
    text = ENDING_PATTERN.sub("", OPENING_PATTERN.sub("", text))
    text = ADDRESSEE_PATTERN.sub("", text)
    if not question_mark and not QUESTION_ORDER_PATTERN.match(text):
        return None
    if "@" in text or SMALL_TALK_PATTERN.search(text):
        return None
    return f"{_correct_spelling(text)}?"


def _correct_spelling(text: str) -> str:
    text = text.lower() if text.isupper() else text
    return capitalize_first(SPELLING_PATTERN.sub(lambda match: SPELLINGS[match[0]], text))
