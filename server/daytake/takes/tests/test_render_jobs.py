import time
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from daytake.common.errors import ApplicationError
from daytake.common.ffmpeg import MediaTimeoutError
from daytake.takes import render_jobs
from daytake.takes.media import retry_render
from daytake.takes.models import Take, Upload
from daytake.takes.tasks import sweep_uploads
from daytake.takes.tests.upload_steps import start_upload, upload_file


@pytest.fixture
def upload(api_client, take, video_content, render_reel):
    """A verified upload. Its render task is never sent, because the test does not commit."""
    upload_file(api_client, take, video_content)
    return Upload.objects.get()


def kill_render(upload, render_reel):
    """Claim the render and stop without a result, as a killed worker does."""
    write_files, render_reel.side_effect = render_reel.side_effect, SystemExit
    with pytest.raises(SystemExit):
        render_jobs.render_upload(upload_id=upload.id)
    render_reel.side_effect = write_files


def fail_render(upload, render_reel):
    write_files, render_reel.side_effect = render_reel.side_effect, MediaTimeoutError
    render_jobs.render_upload(upload_id=upload.id)
    render_reel.side_effect = write_files


def test_render_stores_cover_time(upload):
    render_jobs.render_upload(upload_id=upload.id)

    assert Take.objects.get().rendered_cover_time_ms == 200


def test_repeated_task_renders_once(upload, render_reel):
    render_jobs.render_upload(upload_id=upload.id)
    render_jobs.render_upload(upload_id=upload.id)

    assert render_reel.call_count == 1


def test_task_skips_render_with_active_lease(upload, render_reel):
    kill_render(upload, render_reel)

    render_jobs.render_upload(upload_id=upload.id)

    assert render_reel.call_count == 1


def test_sweep_restarts_killed_render(upload, render_reel):
    kill_render(upload, render_reel)

    with time_machine.travel(timezone.now() + timedelta(seconds=61)):
        sweep_uploads()

    assert Take.objects.get().media_status == "rendered"


def test_render_killed_three_times_fails(upload, render_reel):
    with time_machine.travel(timezone.now()) as clock:
        for _ in range(3):
            kill_render(upload, render_reel)
            clock.shift(timedelta(seconds=61))
        sweep_uploads()

    assert Take.objects.get().media_status == "failed"


def test_long_render_renews_lease(upload, render_reel, monkeypatch):
    monkeypatch.setattr(render_jobs, "LEASE_RENEWAL_INTERVAL_SEC", 0.01)

    with time_machine.travel(timezone.now()) as clock:

        def run_for_ten_minutes(**_):
            clock.shift(timedelta(minutes=10))
            time.sleep(0.3)
            raise SystemExit

        render_reel.side_effect = run_for_ten_minutes
        with pytest.raises(SystemExit):
            render_jobs.render_upload(upload_id=upload.id)

        assert Upload.objects.get().render_lease_expires_at > timezone.now()


def test_ffmpeg_error_fails_render_with_reason(upload, render_reel):
    fail_render(upload, render_reel)

    take = Take.objects.get()
    assert (take.media_status, take.media_error) == ("failed", render_jobs.FAILED_MESSAGE)


def test_retry_renders_stored_file(take, upload, render_reel, django_capture_on_commit_callbacks):
    fail_render(upload, render_reel)

    with django_capture_on_commit_callbacks(execute=True):
        retry_render(take)

    assert Take.objects.get().media_status == "rendered"


def test_repeated_upload_request_retries_failed_render(
    api_client, take, upload, render_reel, video_content
):
    fail_render(upload, render_reel)

    body = start_upload(api_client, take, video_content).json()

    assert (body["take"]["mediaStatus"], body["target"]) == ("rendering", None)


def test_retry_without_stored_file_asks_for_upload(take):
    with pytest.raises(ApplicationError, match="uploaded again"):
        retry_render(take)
