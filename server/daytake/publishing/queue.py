"""The Queue: a user's takes with their current posts, in sections, with keyset pagination."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.core import signing
from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404

from daytake.common.errors import ApplicationError
from daytake.publishing.models import Post, Status, StatusChange
from daytake.takes.models import Take

PAGE_SIZE = 15
CURSOR_SALT = "publishing.queue"


class Section(StrEnum):
    """In display order."""

    FAILED = "failed"
    SCHEDULED = "scheduled"
    DRAFTS = "drafts"
    POSTED = "posted"


SECTION_BY_STATUS: dict[str, Section] = {
    Status.FAILED: Section.FAILED,
    Status.SCHEDULED: Section.SCHEDULED,
    Status.POSTING: Section.SCHEDULED,
    Status.DRAFT: Section.DRAFTS,
    Status.POSTED: Section.POSTED,
}
# Drafts are sorted by a field of the take, the other sections by a field of the post.
ORDERING_BY_SECTION = {
    Section.FAILED: "-scheduled_at",
    Section.SCHEDULED: "scheduled_at",
    Section.DRAFTS: "-created_at",
    Section.POSTED: "-posted_at",
}


@dataclass(frozen=True)
class QueueItem:
    take: Take
    post: Post | None

    @property
    def section(self) -> Section:
        return SECTION_BY_STATUS[self.post.status] if self.post else Section.DRAFTS


@dataclass(frozen=True)
class QueueItemDetail(QueueItem):
    history: list[StatusChange]
    last_caption: str | None


@dataclass(frozen=True)
class QueuePage:
    results: list[QueueItem]
    next_cursor: str | None


@dataclass(frozen=True)
class Cursor:
    """The sort key of the previous page's last item."""

    section: Section
    time: datetime
    id: UUID


def get_queue_page(*, user_id: UUID, section: Section | None, cursor: str | None) -> QueuePage:
    after = _decode_cursor(cursor) if cursor else None
    sections = [section] if section else list(Section)
    if after:
        if after.section not in sections:
            raise _create_cursor_error()
        sections = sections[sections.index(after.section) :]

    # One item beyond the page shows whether another page exists.
    items: list[QueueItem] = []
    for current_section in sections:
        items += _list_items(user_id, current_section, after, limit=PAGE_SIZE + 1 - len(items))
        if len(items) > PAGE_SIZE:
            return QueuePage(items[:PAGE_SIZE], _encode_cursor(items[PAGE_SIZE - 1]))
        after = None
    return QueuePage(items, None)


def get_queue_item(*, user_id: UUID, take_id: UUID) -> QueueItemDetail:
    take = get_object_or_404(Take, id=take_id, user_id=user_id)
    # A take's current post is always its newest.
    post = take.posts.order_by("created_at").last()
    return QueueItemDetail(
        take=take,
        post=post if post and post.status != Status.CANCELLED else None,
        history=list(StatusChange.objects.filter(post__take=take).order_by("id")),
        last_caption=post.caption if post else None,
    )


def _list_items(
    user_id: UUID, section: Section, after: Cursor | None, *, limit: int
) -> list[QueueItem]:
    if section == Section.DRAFTS:
        takes = _sort_rows(_filter_draft_takes(user_id), section, after)[:limit]
        return [QueueItem(take, next(iter(take.draft_posts), None)) for take in takes]
    statuses = [status for status, value in SECTION_BY_STATUS.items() if value == section]
    posts = Post.objects.filter(user_id=user_id, status__in=statuses).select_related("take")
    posts = posts.defer("take__transcript", "take__cuts")
    return [QueueItem(post.take, post) for post in _sort_rows(posts, section, after)[:limit]]


def _filter_draft_takes(user_id: UUID) -> QuerySet[Take]:
    posts_past_draft = Post.objects.filter(user_id=user_id, take=OuterRef("id")).exclude(
        status__in=[Status.DRAFT, Status.CANCELLED]
    )
    draft_posts = Prefetch("posts", Post.objects.filter(status=Status.DRAFT), "draft_posts")
    takes = Take.objects.filter(~Exists(posts_past_draft), user_id=user_id)
    return takes.defer("transcript", "cuts").prefetch_related(draft_posts)


def _sort_rows(rows: QuerySet[Any], section: Section, after: Cursor | None) -> QuerySet[Any]:
    ordering = ORDERING_BY_SECTION[section]
    field = ordering.removeprefix("-")
    comparison, id_ordering = ("gt", "id") if field == ordering else ("lt", "-id")
    if after:
        rows = rows.filter(
            Q(**{f"{field}__{comparison}": after.time})
            | Q(**{field: after.time, f"id__{comparison}": after.id})
        )
    return rows.order_by(ordering, id_ordering)


def _encode_cursor(item: QueueItem) -> str:
    row = item.take if item.section == Section.DRAFTS or item.post is None else item.post
    time = getattr(row, ORDERING_BY_SECTION[item.section].removeprefix("-"))
    return signing.dumps([item.section, time.isoformat(), str(row.id)], salt=CURSOR_SALT)


def _decode_cursor(cursor: str) -> Cursor:
    try:
        section, time, row_id = signing.loads(cursor, salt=CURSOR_SALT)
    except signing.BadSignature:
        raise _create_cursor_error() from None
    return Cursor(Section(section), datetime.fromisoformat(time), UUID(row_id))


def _create_cursor_error() -> ApplicationError:
    return ApplicationError("invalid_cursor", "We couldn’t load more. Pull down to refresh.")
