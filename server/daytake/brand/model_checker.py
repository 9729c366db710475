"""Checks a transcript with the operator's model server, and verifies what the model reports."""

from collections.abc import Sequence
from typing import Literal

from pydantic import BaseModel

from daytake.brand.checker import Flag, Verdict, create_flag
from daytake.brand.matching import TranscriptIndex
from daytake.coach.model_server import request_completion
from daytake.speech.transcript import Word

SCHEMA_NAME = "brand_check"
MAX_TEXT_LENGTH = 200
INSTRUCTIONS = """You compare the transcript of a short video with its creator's brand guidelines.
Give at least one finding for every guideline, identified by its index, with one of these statuses:
- broken: `phrase` is the few words that break it, copied exactly from the transcript, and
  `rewording` is what to say instead. Give one finding per phrase.
- missing: the guideline requires words that the transcript lacks. `phrase` is those words.
- followed: the transcript complies.
- unclear: a transcript cannot show it, such as a rule about lighting.
Leave `phrase` and `rewording` empty where they do not apply."""


class Finding(BaseModel):
    guideline_index: int
    status: Literal["followed", "broken", "missing", "unclear"]
    phrase: str
    rewording: str


class Reply(BaseModel):
    findings: list[Finding]


class ModelServerChecker:
    def check_words(self, guidelines: Sequence[str], words: Sequence[Word]) -> list[Verdict]:
        data = {
            "guidelines": [{"index": index, "text": text} for index, text in enumerate(guidelines)],
            "transcript": " ".join(word.text for word in words),
        }
        reply = request_completion(
            schema_name=SCHEMA_NAME, reply_type=Reply, instructions=INSTRUCTIONS, data=data
        )
        transcript = TranscriptIndex(words)
        verdicts = []
        for index, guideline in enumerate(guidelines):
            findings = [item for item in reply.findings if item.guideline_index == index]
            flags = [flag for item in findings for flag in _verify(item, guideline, transcript)]
            # A guideline that the model skipped, or flagged without evidence, has not passed.
            is_followed = {item.status for item in findings} == {"followed"}
            verdicts.append(Verdict(guideline, list(dict.fromkeys(flags)), is_followed))
        return verdicts


def _verify(finding: Finding, guideline: str, transcript: TranscriptIndex) -> list[Flag]:
    """Return the flags of `finding` that the transcript confirms."""
    phrase, rewording = _clean_text(finding.phrase), _clean_text(finding.rewording)
    matches = transcript.find_phrase(phrase)
    if finding.status == "missing" and phrase and not matches:
        return [Flag(phrase, guideline, f"Add “{phrase}”")]
    if finding.status != "broken":
        return []
    suggestion = f"Try “{rewording}”" if rewording else "Say it without this"
    return [
        create_flag(transcript.get_words(match), guideline=guideline, suggestion=suggestion)
        for match in matches
    ]


def _clean_text(text: str) -> str:
    printable_text = "".join(filter(str.isprintable, " ".join(text.split())))
    return printable_text.strip('"“”')[:MAX_TEXT_LENGTH]
