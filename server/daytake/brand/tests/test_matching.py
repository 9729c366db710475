import pytest

from daytake.brand.matching import TranscriptIndex
from daytake.brand.tests.factories import create_words


def count_matches(phrase, text):
    return len(TranscriptIndex(create_words(text)).find_phrase(phrase))


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("guarantee", "guarantees guaranteed guaranteeing"),
        ("hustle", "hustles hustled hustling"),
        ("cheap", "Cheap, cheaper cheapest"),
        ("easy", "easy easier easiest"),
        ("scam", "scams scammed scamming"),
        ("strategy", "strategies strategy's STRATEGY"),
        ("buy", "buys bought buying"),
        ("boss", "boss bosses bossed"),
        ("savings", "saving savings savings."),
        ("game changer", "game-changer gamechanger game changers"),
        ("100%", "100% one hundred percent a hundred percent"),
        ("can't lose", "cannot lose can’t lose can not lose"),
        ("café", "cafe café cafés"),
    ],
)
def test_each_form_matches(phrase, text):
    assert count_matches(phrase, text) == 3


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("ass", "class assets assume as"),
        ("hell", "hello shell he'll"),
        ("cheap", "cheapskate"),
        ("corn", "corner"),
        ("universe", "university"),
        ("new", "news"),
        ("general", "generate generous"),
        ("hard", "hardly"),
        ("hat", "hate hated"),
        ("literally", "literal"),
    ],
)
def test_substrings_and_derived_words_do_not_match(phrase, text):
    assert count_matches(phrase, text) == 0


def test_filler_inside_a_phrase_is_skipped():
    assert count_matches("you guys", "you, um, guys") == 1
