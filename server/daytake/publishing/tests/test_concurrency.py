"""Races between real transactions on separate connections."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection, transaction
from django.utils import timezone

from daytake.common.errors import ApplicationError
from daytake.publishing import leases, services, worker
from daytake.publishing.models import Post
from daytake.publishing.outcomes import Posted
from daytake.publishing.tests.factories import PostFactory
from daytake.takes.services import delete_take

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def submit():
    """Run a function on its own thread and database connection."""

    def call_and_close(function, **kwargs):
        try:
            return function(**kwargs)
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=4) as executor:
        yield lambda function, **kwargs: executor.submit(call_and_close, function, **kwargs)


def wait_until_blocking():
    """Wait until another transaction needs a lock that this one holds."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT 1 FROM pg_locks "
                "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
            time.sleep(0.01)
    raise TimeoutError(f"No transaction was blocked within {TIMEOUT_SECONDS} s")


def test_dispatcher_skips_a_post_that_is_being_cancelled(submit):
    post = PostFactory(scheduled_at=timezone.now())

    with transaction.atomic():
        services.cancel_post(user_id=post.user_id, post_id=post.id)
        claimed_ids = submit(leases.claim_due_posts).result(TIMEOUT_SECONDS)

    post.refresh_from_db()
    assert (claimed_ids, post.status) == ([], "cancelled")


def test_cancel_during_the_claim_reports_already_posting(submit):
    post = PostFactory(scheduled_at=timezone.now())

    with transaction.atomic():
        leases.claim_due_posts()
        cancellation = submit(services.cancel_post, user_id=post.user_id, post_id=post.id)
        wait_until_blocking()

    with pytest.raises(ApplicationError, match="already posting"):
        cancellation.result(TIMEOUT_SECONDS)


def test_delete_waits_for_a_step_that_is_storing_its_outcome(submit):
    post = PostFactory(scheduled_at=timezone.now())
    leases.claim_due_posts()
    leased_post = leases.acquire_lease(post.id)

    with transaction.atomic():
        worker.store_outcome(leased_post, Posted(timezone.now()))
        deletion = submit(delete_take, user_id=post.user_id, take_id=post.take_id)
        wait_until_blocking()

    deletion.result(TIMEOUT_SECONDS)
    assert not Post.objects.exists()


def test_concurrent_dispatchers_do_not_exceed_the_lease_limit(submit, settings):
    settings.PUBLISHING_MAX_LEASE_COUNT = 1
    PostFactory.create_batch(2, scheduled_at=timezone.now())

    with transaction.atomic():
        claimed_ids = leases.claim_due_posts()
        claimed_ids += submit(leases.claim_due_posts).result(TIMEOUT_SECONDS)

    assert len(claimed_ids) == 1


def test_one_of_several_workers_acquires_the_lease(submit):
    post = PostFactory(scheduled_at=timezone.now())
    leases.claim_due_posts()
    barrier = Barrier(4)

    def acquire_together():
        barrier.wait(TIMEOUT_SECONDS)
        return leases.acquire_lease(post.id)

    futures = [submit(acquire_together) for _ in range(4)]

    assert sum(future.result(TIMEOUT_SECONDS) is not None for future in futures) == 1
