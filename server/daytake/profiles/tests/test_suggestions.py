import pytest

from daytake.accounts.tests.factories import UserFactory
from daytake.profiles.suggestions import load_catalog, suggest_topics
from testing.clients import create_api_client


@pytest.mark.parametrize(
    ("typed_niche", "expected_niche"),
    [
        ("PERSONAL FINANCE!", "Personal finance"),
        ("persnal finace", "Personal finance"),
        ("Money tips for freelancers’ 💸 debt", "Personal finance"),
        ("photograhpy", "Photography"),
        ("Dog training", "Pets"),
        ("personal trainer", "Fitness"),
        ("I’m a realtor in Austin", "Real estate"),
        ("skin care", "Skincare"),
        ("mental health", "Mental health"),
        ("biking", "Cycling"),
        ("hair stylist", "Hair"),
        ("wedding photography", "Photography"),
    ],
)
def test_best_match_is_first(typed_niche, expected_niche):
    assert suggest_topics(typed_niche).niches[0] == expected_niche


def test_two_niches_share_the_suggestions():
    suggestions = suggest_topics("Yoga and travel")

    assert suggestions.labels[:2] == ["Morning yoga", "Budget travel"]


@pytest.mark.parametrize("typed_niche", ["Beekeeping", "🎬🎬", "تربية النحل"])
def test_unknown_niche_gets_the_general_topics(typed_niche):
    suggestions = suggest_topics(typed_niche)

    assert suggestions.niches == []
    assert suggestions.labels == load_catalog().general_topics


def test_catalog_has_at_least_30_niches():
    assert len(load_catalog().niches) >= 30


def test_every_niche_matches_its_own_name():
    for niche in load_catalog().niches:
        assert suggest_topics(niche.name).niches == [niche.name]


def test_every_catalog_topic_is_a_valid_label():
    catalog = load_catalog()
    labels = [label for niche in catalog.niches for label in niche.topics]

    assert all(2 <= len(label) <= 40 for label in labels + catalog.general_topics)


def test_suggestions_need_neither_a_profile_nor_a_subscription(db):
    response = create_api_client(UserFactory()).post("/topics/suggestions", {"niche": "money"})

    assert response.json()["labels"][:2] == ["Budgeting", "Index funds"]
