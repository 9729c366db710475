from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from daytake.brand.built_in.checker import BuiltInChecker
from daytake.brand.checker import BrandChecker, calculate_score
from daytake.brand.guidelines import split_guidelines
from daytake.brand.model_checker import ModelServerChecker
from daytake.brand.models import BrandCheck, BrandGuidelines
from daytake.brand.selectors import get_guidelines
from daytake.coach.model_server import is_model_server_configured
from daytake.common.errors import ApplicationError
from daytake.speech.transcript import Word
from daytake.takes.selectors import get_take, lock_take

MAX_FLAG_COUNT = 100


def save_guidelines(*, user_id: UUID, text: str) -> BrandGuidelines:
    """Saving the same text again keeps `updated_at`, so it makes no check stale."""
    guidelines = get_guidelines(user_id=user_id)
    if guidelines.text != text:
        guidelines, _ = BrandGuidelines.objects.update_or_create(
            user_id=user_id, defaults={"text": text, "updated_at": timezone.now()}
        )
    return guidelines


def run_brand_check(*, user_id: UUID, take_id: UUID, words: Sequence[Word]) -> BrandCheck:
    """Check `words` and store the result in place of the take's previous one."""
    get_take(user_id=user_id, take_id=take_id)
    guidelines = get_guidelines(user_id=user_id)
    guideline_texts = split_guidelines(guidelines.text)
    if not guideline_texts or guidelines.updated_at is None:
        raise ApplicationError("no_guidelines", "Write your brand guidelines first.")

    verdicts = _get_checker().check_words(guideline_texts, words)
    flags = [flag for verdict in verdicts for flag in verdict.flags]
    flags.sort(key=lambda flag: (flag.start_ms is None, flag.start_ms or 0))
    with transaction.atomic():
        take = lock_take(user_id=user_id, take_id=take_id)
        BrandCheck.objects.filter(take=take).delete()
        return BrandCheck.objects.create(
            take=take,
            score=calculate_score(verdicts),
            flags=[asdict(flag) for flag in flags[:MAX_FLAG_COUNT]],
            checked_guideline_count=sum(verdict.is_checked for verdict in verdicts),
            unchecked_guidelines=[item.guideline for item in verdicts if not item.is_checked],
            checked_text=" ".join(word.text for word in words),
            guidelines_updated_at=guidelines.updated_at,
        )


def _get_checker() -> BrandChecker:
    return ModelServerChecker() if is_model_server_configured() else BuiltInChecker()
