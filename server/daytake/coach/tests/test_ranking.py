import random
from datetime import UTC, datetime, timedelta

from daytake.coach.ranking.ordering import Candidate, rank_candidates
from daytake.coach.ranking.preferences import Outcome, learn_preferences

NOW = datetime(2027, 1, 10, tzinfo=UTC)


def create_outcomes(count, result, *, topic="Taxes", category="myth", days_ago=0):
    return [Outcome(topic, category, result, NOW - timedelta(days=days_ago))] * count


def rank(candidates, outcomes):
    return list(rank_candidates(candidates, learn_preferences(outcomes), random.Random(0)))


def rank_topics(labels, outcomes):
    candidates = [Candidate(label, label, "myth") for label in labels]
    return [ranked.item for ranked in rank(candidates, outcomes)]


def test_topics_are_ordered_by_what_the_creator_did():
    outcomes = [
        *create_outcomes(6, "dismissed", topic="Dismissed"),
        *create_outcomes(6, "recorded", topic="Recorded"),
        *create_outcomes(2, "saved", topic="Saved"),
        *create_outcomes(6, "ignored", topic="Saved"),
    ]

    order = rank_topics(["Dismissed", "Saved", "Recorded"], outcomes)

    assert order == ["Recorded", "Saved", "Dismissed"]


def test_recent_taste_outweighs_a_long_history():
    outcomes = [
        *create_outcomes(300, "recorded", topic="Old", days_ago=30),
        *create_outcomes(300, "dismissed", topic="New", days_ago=30),
        *create_outcomes(6, "dismissed", topic="Old"),
        *create_outcomes(4, "recorded", topic="New"),
    ]

    assert rank_topics(["Old", "New"], outcomes) == ["New", "Old"]


def test_old_history_still_counts_without_newer_evidence():
    outcomes = [
        *create_outcomes(20, "recorded", topic="Liked", days_ago=300),
        *create_outcomes(20, "dismissed", topic="Disliked", days_ago=300),
        *create_outcomes(1, "ignored"),
    ]

    preferences = learn_preferences(outcomes)

    assert preferences.topic_estimates["liked"].rate > preferences.topic_estimates["disliked"].rate


def test_fourth_position_explores_an_untried_category():
    candidates = [*[Candidate("known", "Taxes", "myth")] * 6, Candidate("new", "Taxes", "story")]
    outcomes = [
        *create_outcomes(10, "recorded"),
        *create_outcomes(90, "dismissed", category="trend"),
    ]

    fourth = rank(candidates, outcomes)[3]

    assert fourth.item == "new"
    assert fourth.reason == "Something new to try: you haven’t recorded personal stories yet."


def test_prompt_that_was_passed_over_sinks():
    candidates = [
        Candidate("seen", "Taxes", "myth", impression_count=2),
        Candidate("unseen", "Taxes", "myth"),
    ]

    assert [ranked.item for ranked in rank(candidates, [])] == ["unseen", "seen"]


def test_fresh_question_outranks_an_old_one():
    candidates = [
        Candidate("old", "Taxes", "comment", age_days=6),
        Candidate("fresh", "Taxes", "comment"),
    ]

    assert [ranked.item for ranked in rank(candidates, [])] == ["fresh", "old"]
