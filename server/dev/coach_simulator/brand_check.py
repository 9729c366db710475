"""The simulated model's reply to a brand check, computed with the built-in checker."""

import re
from typing import Any

from daytake.brand.built_in.checker import BuiltInChecker
from daytake.brand.checker import Verdict
from daytake.brand.model_checker import Finding, Reply
from daytake.speech.transcript import Word


def create_brand_check_reply(data: dict[str, Any]) -> dict[str, Any]:
    guidelines = [guideline["text"] for guideline in data["guidelines"]]
    texts = data["transcript"].split()
    words = [Word(text, index, index + 1) for index, text in enumerate(texts)]
    verdicts = BuiltInChecker().check_words(guidelines, words)
    findings = [
        finding
        for index, verdict in enumerate(verdicts)
        for finding in _create_findings(index, verdict)
    ]
    return Reply(findings=findings).model_dump()


def _create_findings(index: int, verdict: Verdict) -> list[Finding]:
    if not verdict.flags:
        status: Any = "followed" if verdict.is_conclusive else "unclear"
        return [Finding(guideline_index=index, status=status, phrase="", rewording="")]
    return [
        Finding(
            guideline_index=index,
            status="missing" if flag.start_ms is None else "broken",
            phrase=flag.phrase,
            rewording="".join(re.findall("“(.*)”", flag.suggestion)),
        )
        for flag in verdict.flags
    ]
