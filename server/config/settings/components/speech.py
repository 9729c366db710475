"""Settings of the speech and transcription apps."""

from typing import Any

SPEECH_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
