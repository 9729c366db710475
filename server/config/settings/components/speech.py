"""Settings of the speech and transcription apps."""

from typing import Any

from config.env import env

# A directory with a Moonshine model. Empty selects the model that moonshine-voice ships.
SPEECH_MODEL_DIRECTORY: str = env.str("SPEECH_MODEL_DIRECTORY", default="")
# Two a core: while alignment holds the GIL, another chunk is then more often in the encoder.
SPEECH_THREAD_COUNT: int = env.int("SPEECH_THREAD_COUNT", default=4)
# Below the app's 30 s request timeout.
TRANSCRIPTION_WAIT_SECONDS = 25.0

SPEECH_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "recover-expired-transcriptions": {
        "task": "daytake.transcription.tasks.recover_expired_transcriptions",
        "schedule": 30.0,
    },
}
