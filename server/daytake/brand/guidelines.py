"""Splits the creator's text, as typed or pasted, into single guidelines."""

import re
import unicodedata
from collections.abc import Iterator

PLAIN_CHARACTERS = str.maketrans(
    dict.fromkeys("“”„«»`", '"') | dict.fromkeys("‘’‚ʼ", "'") | dict.fromkeys("\u200b\ufeff\ufe0f")
)
SINGLE_QUOTED = re.compile(r"(?<![\w\"])'((?:[^'\"\n]|(?<=\w)'(?=\w))+)'(?!\w)")
EMPHASIS = re.compile(r"\*\*(?=\w|\")|(?<=[\w\":.])\*\*(?!\w)|__")
PROHIBITION_MARK = re.compile(r"^\W*[❌🚫⛔✗✘]\s*")
LIST_MARKER = re.compile(
    r"^(?:(?:rule )?[(#]?\d{1,3}[.):](?!\d)|\d{1,2} [-–]|\(?[a-z]\)|[a-z]\. |\[[ x]?\]|[^\w\"$])+",
    re.IGNORECASE,
)
INLINE_MARKER = re.compile(r" [•·▪] |(?<=\D) \d{1,2}[.)] (?=\D)")
# A full stop inside the closing quote ends a sentence too, unless a list continues.
SENTENCE_END = re.compile(
    r'(?<=[.!?])(?<!\be\.g\.)(?<!\bi\.e\.)(?<!\bvs\.)(?<!\b[dm]r\.) +|(?<=\.") +(?!(?:and|or'
    r'|not)\b|")',
    re.IGNORECASE,
)

# A sentence that completes the one before it: `Don't say "cheap". Say "affordable".`
WORD_BAN = re.compile(r"\b(?:never|not|don'?t|avoid|no)\b.*(?:\bsay|\bcall|\bword|\")", re.I)
ALTERNATIVE = re.compile(
    r"(?:instead|(?:we |i )?(?:say|use|call|try|prefer))\b"
    r"(?!.*\b(?:not|never|instead of|rather than|every|end|start)\b)",
    re.IGNORECASE,
)
REJECTED_ALTERNATIVE = re.compile(r'(?:not |never ")', re.IGNORECASE)

HEADING = re.compile(
    r"(?:my |our )?(?:do'?s?|don'?t'?s?|do not|never(?: say| use)?|always(?: say| mention)?|avoid"
    r"|(?:banned|forbidden) (?:words|phrases|terms)|(?:words|phrases|terms|things) to avoid"
    r"|(?:brand )?(?:guidelines|rules|voice|tone)|vocabulary|language)",
    re.IGNORECASE,
)
DIRECTIVE_HEADING = re.compile(
    r"\b(?:never|not|no|don'?t'?s?|avoid\w*|ban\w*|forbidden|prohibited|blacklist\w*|off.limits"
    r"|always|must|required|mandatory)\b",
    re.IGNORECASE,
)
AUXILIARY_HEADING = re.compile(r"(?:we |i )?(?:don'?t'?s?|do not|never|always|must)", re.I)
COMPLETE_RULE = re.compile(
    r"(?:we |i )?(?:never|always|don'?t|do not|avoid)\b|.*(?:->|→|: \w)", re.I
)
IMPERATIVE = re.compile(r"(?:no|say|use|be|keep|sound|speak|call|mention|end|start) ", re.I)


def split_guidelines(text: str) -> list[str]:
    """Return one string per rule. A list item starts with its heading: "Banned words: cheap"."""
    sentences = (sentence for line in _read_lines(text) for sentence in _split_sentences(line))
    return list(dict.fromkeys(sentences))


def _read_lines(text: str) -> Iterator[str]:
    """Yield each line without its list marker. Headings are not rules, but qualify their items."""
    plain_text = unicodedata.normalize("NFKC", text).translate(PLAIN_CHARACTERS)
    plain_text = SINGLE_QUOTED.sub(r'"\1"', EMPHASIS.sub("", plain_text))
    heading, item_count, was_marked = "", 0, False
    for raw_line in INLINE_MARKER.sub("\n", plain_text).splitlines():
        line, marker_count = LIST_MARKER.subn("", " ".join(raw_line.split()))
        if not re.search(r"\w", line):
            heading = "" if item_count else heading
        elif line.endswith(":") or HEADING.fullmatch(line) or _is_markdown_heading(raw_line):
            heading, item_count = line.rstrip(": ") if DIRECTIVE_HEADING.search(line) else "", 0
        else:
            if item_count and was_marked and not marker_count:
                heading = ""
            item_count, was_marked = item_count + 1, bool(marker_count)
            yield _apply_heading("Never" if PROHIBITION_MARK.match(raw_line) else heading, line)


def _is_markdown_heading(line: str) -> bool:
    return bool(re.match(r"#+ ", line)) and len(line.split()) <= 5


def _apply_heading(heading: str, line: str) -> str:
    is_imperative = IMPERATIVE.match(line) and not AUXILIARY_HEADING.fullmatch(heading)
    if not heading or COMPLETE_RULE.match(line) or is_imperative:
        return line
    return f"{heading}: {line}"


def _split_sentences(line: str) -> list[str]:
    sentences: list[str] = []
    for part in SENTENCE_END.split(line):
        if sentences and _continues_sentence(sentences[-1], part):
            sentences[-1] += f" {part}"
        elif re.search(r"\w", part):
            sentences.append(part)
    return sentences


def _continues_sentence(sentence: str, part: str) -> bool:
    is_inside_quote = sentence.count('"') % 2 == 1
    is_alternative = bool(ALTERNATIVE.match(part) and WORD_BAN.search(sentence))
    return is_inside_quote or is_alternative or bool(REJECTED_ALTERNATIVE.match(part))
