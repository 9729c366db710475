import pytest

from daytake.coach.duplicates import QuestionIndex


@pytest.mark.parametrize(
    ("existing", "question", "is_duplicate"),
    [
        ("What’s a sinking fund?", "WHAT'S A SINKING FUND", True),
        ("Is it too late to start investing at 35?", "Too late to invest at 35?", True),
        ("Is it too late to start investing?", "Is it too early to start investing?", False),
        (
            "What’s the worst myth about running?",
            "What’s the worst myth about trail running?",
            False,
        ),
        ("Why should I learn to stretch?", "Where should I learn to stretch?", False),
        ("投资晚了吗?", "预算怎么做?", False),
    ],
)
def test_duplicate_detection(existing, question, is_duplicate):
    index = QuestionIndex([existing], topic_labels=["Running", "Trail running"])

    assert index.has_duplicate(question) is is_duplicate
