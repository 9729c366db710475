from collections.abc import Sequence

from daytake.accounts.models import User
from daytake.profiles.models import Profile, Topic

DEFAULT_TOPIC_LABELS = ("Budgeting", "Index funds", "Freelance pricing")
EXPERIENCE_NOTES = (
    "I freelanced for six years and underpriced my first project. "
    "I paid off $28,000 of student debt in three years. "
    "I started investing at 31 with $50 a month."
)


def seed_profile(
    *,
    user: User,
    topic_labels: Sequence[str] = DEFAULT_TOPIC_LABELS,
    timezone: str = "America/New_York",
) -> None:
    profile = Profile.objects.create(
        user=user,
        display_name="Mara",
        niche="Personal finance",
        experience_notes=EXPERIENCE_NOTES,
        timezone=timezone,
    )
    for label in topic_labels:
        Topic.objects.create(profile=profile, label=label, source=Topic.Source.SUGGESTED)
