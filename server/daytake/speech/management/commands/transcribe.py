import json
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from djangorestframework_camel_case.util import camelize

from daytake.common.ffmpeg import MediaError
from daytake.speech.audio import decode_file
from daytake.speech.engine import get_engine


class Command(BaseCommand):
    help = "Print one JSON line per audio or video file, with its words and silences."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("files", nargs="+", type=Path, metavar="FILE")
        parser.add_argument(
            "--vocabulary",
            action="append",
            default=[],
            metavar="PHRASE",
            help="A topic or question whose words are expected. May be repeated.",
        )

    def handle(self, *args: Any, files: list[Path], vocabulary: list[str], **options: Any) -> None:
        for path in files:
            try:
                samples = decode_file(path)
            except MediaError as error:
                raise CommandError(f"Cannot read audio from {path}: {error}") from error
            transcript = asdict(get_engine().transcribe_audio(samples, vocabulary))
            output = {"words": transcript["words"], "silences": transcript["silences"]}
            self.stdout.write(json.dumps(camelize(output)))
