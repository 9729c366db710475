"""Turns comments on the creator's Instagram media into Hot Takes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from daytake.coach.drafts import PromptDraft
from daytake.coach.duplicates import Fingerprint, create_fingerprint, have_same_intent
from daytake.coach.hot_takes.questions import QUESTION_ORDER_PATTERN, extract_comment_question
from daytake.coach.hot_takes.talking_points import choose_talking_points
from daytake.coach.text import calculate_overlap, extract_terms, match_topic
from daytake.instagram.comments import Comment

MAX_COMMENT_AGE = timedelta(days=7)
SAME_QUESTION_OVERLAP = 0.6
# A question on none of the topics needs a second asker or this many terms.
MIN_OFF_TOPIC_TERM_COUNT = 3


@dataclass(frozen=True)
class AskedQuestion:
    text: str
    comment: Comment
    topic_label: str | None
    fingerprint: Fingerprint


def create_comment_drafts(
    comments: Sequence[Comment], *, topic_labels: Sequence[str], niche: str, now: datetime
) -> list[PromptDraft]:
    questions = [
        AskedQuestion(text, comment, match_topic(text, topic_labels), create_fingerprint(text))
        for comment in comments
        if now - comment.created_at <= MAX_COMMENT_AGE
        and (text := extract_comment_question(comment.text))
    ]
    return [
        _create_draft(group, niche)
        for group in _group_questions(questions)
        if len(group) > 1
        or group[0].topic_label
        or len(group[0].fingerprint.terms) >= MIN_OFF_TOPIC_TERM_COUNT
    ]


def _group_questions(questions: list[AskedQuestion]) -> list[list[AskedQuestion]]:
    groups: list[list[AskedQuestion]] = []
    for question in questions:
        for group in groups:
            if any(_ask_the_same(question, member) for member in group):
                group.append(question)
                break
        else:
            groups.append([question])
    return groups


def _ask_the_same(first: AskedQuestion, second: AskedQuestion) -> bool:
    if len({first.topic_label, second.topic_label} - {None}) > 1:
        return False
    # Two questions are not alike merely because both name the topic.
    topic_terms = extract_terms(first.topic_label or second.topic_label or "")
    overlap = calculate_overlap(
        first.fingerprint.terms - topic_terms, second.fingerprint.terms - topic_terms
    )
    return first.fingerprint.key == second.fingerprint.key or (
        overlap >= SAME_QUESTION_OVERLAP and have_same_intent(first.fingerprint, second.fingerprint)
    )


def _create_draft(group: list[AskedQuestion], niche: str) -> PromptDraft:
    question = _choose_wording(group)
    return PromptDraft(
        question=question,
        talking_points=choose_talking_points(question),
        topic_label=next((member.topic_label for member in group if member.topic_label), niche),
        category="comment",
        source="comments",
        context="From your Instagram comments",
        source_summary=_summarize_source([member.comment for member in group]),
        asked_at=max(member.comment.created_at for member in group),
        ask_count=len(group),
    )


def _choose_wording(group: list[AskedQuestion]) -> str:
    """Prefer a full question, then the most typical wording, then the shortest."""

    def rate_wording(question: AskedQuestion) -> tuple[bool, float, int]:
        typicality = sum(
            calculate_overlap(question.fingerprint.terms, member.fingerprint.terms)
            for member in group
        )
        is_full_question = bool(QUESTION_ORDER_PATTERN.match(question.text))
        return is_full_question, round(typicality, 6), -len(question.text)

    return max(group, key=rate_wording).text


def _summarize_source(comments: list[Comment]) -> str:
    frequency = {1: "Asked", 2: "Asked twice"}.get(len(comments), f"Asked {len(comments)} times")
    noun = "Reel" if all(comment.is_reel for comment in comments) else "post"
    media_count = len({comment.media_id for comment in comments})
    if media_count > 1:
        return f"{frequency} under {media_count} of your {noun}s"
    if comments[0].media_index == 0:
        return f"{frequency} under your last {noun}"
    return f"{frequency} under a recent {noun}"
