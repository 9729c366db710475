"""Drives the publishing pipeline under the test's clock."""

from daytake.publishing.models import Post, Status
from daytake.publishing.tasks import dispatch_due_posts
from dev.instagram_simulator.models import Account, Reel

MAX_DISPATCH_COUNT = 100


class WorkerKilledError(Exception):
    pass


def run_next_step(clock):
    """Advance to the earliest pending step, if any, and dispatch."""
    next_post = Post.objects.filter(status=Status.POSTING).order_by("next_step_at").first()
    if next_post:
        clock.move_to(next_post.next_step_at)
    dispatch_due_posts()


def run_until_idle(clock, *posts):
    """Dispatch until no post is posting, then reload `posts`."""
    for _ in range(MAX_DISPATCH_COUNT):
        run_next_step(clock)
        if not Post.objects.filter(status=Status.POSTING).exists():
            for post in posts:
                post.refresh_from_db()
            return
    raise AssertionError(f"A post is still posting after {MAX_DISPATCH_COUNT} dispatches")


def inject_outcome(outcome):
    Account.objects.update(next_outcome=outcome)


def list_reels():
    """Return the Reels that were published through the Graph API."""
    return list(Reel.objects.exclude(video_key="").order_by("timestamp"))


def list_history(post):
    return list(post.status_changes.order_by("id").values_list("status", flat=True))
