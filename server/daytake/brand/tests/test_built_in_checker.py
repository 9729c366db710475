import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from config.env import SERVER_DIRECTORY
from daytake.brand.built_in.checker import BuiltInChecker
from daytake.brand.checker import Flag, Verdict, calculate_score
from daytake.brand.guidelines import split_guidelines
from daytake.brand.tests.factories import create_words

NEUTRAL_TEXT = "Here is how I plan a week of meals on one afternoon."


def check(guidelines, text):
    return BuiltInChecker().check_words(split_guidelines(guidelines), create_words(text))


def get_flags(guidelines, text):
    return [flag for verdict in check(guidelines, text) for flag in verdict.flags]


def get_phrases(guidelines, text):
    return [flag.phrase for flag in get_flags(guidelines, text)]


@pytest.mark.parametrize(
    "guideline",
    [
        'Never say "cheap" or "hack".',
        "Never say cheap, hack or guru",
        "dont use the words cheap and hack",
        "DO NOT SAY CHEAP OR HACK",
        "Avoid words like cheap or hack",
        "Avoid: cheap, hack, guru",
        "Banned words: cheap; hack",
        'Words to avoid: cheap, guru, "hack" (overused)',
        'The words "cheap" and "hack" are banned',
        "Banned words\n1. cheap\n2. hack",
        "Don't:\n- say cheap\n- mention hacks",
        'No "cheap", no "hack"',
    ],
)
def test_banned_words(guideline):
    assert sorted(get_phrases(guideline, "These hacks are cheaper.")) == ["cheaper", "hacks"]
    assert calculate_score(check(guideline, NEUTRAL_TEXT)) == 100


@pytest.mark.parametrize(
    "guideline",
    [
        'Say "members", not "users".',
        "Say members not users",
        "We call them members, never users.",
        "Use members instead of users",
        "Instead of users, say members",
        "Replace 'users' with 'members'",
        "users -> members",
        "Don't say users - say members",
        'NEVER SAY "USERS". SAY "MEMBERS" INSTEAD.',
        'Say "members". Never "users".',
        'Prefer "members" over "users"',
        "Refer to users as members",
    ],
)
def test_preferred_wording(guideline):
    (flag,) = get_flags(guideline, "Our users love it.")

    assert (flag.phrase, flag.suggestion) == ("users", "Try “members”")


def test_banned_word_inside_the_preferred_phrase_is_accepted():
    assert get_phrases('Say "team members", not "members"', "Our team members agree.") == []


@pytest.mark.parametrize(
    ("guideline", "text", "expected_phrase"),
    [
        ("Never promise results.", "You get guaranteed returns here.", "guaranteed returns"),
        ("No guarantees", "It is risk-free.", "risk-free"),
        ("No swearing", "That is bullshit.", "bullshit"),
        ("Keep it family-friendly", "What a damned mess.", "damned"),
        ("Avoid hedging", "It's kind of hard.", "kind of"),
        ("No hedging words like could or may", "It could work.", "could"),
        ("Cut filler words", "So, um, start.", "um"),
        ("Use plain words, not jargon", "We are leveraging it.", "leveraging"),
        ("Don't mention competitors like Acme or Globex", "Acme's app.", "Acme's"),
        ("Be warm and never apologise", "Sorry for the wait.", "Sorry"),
    ],
)
def test_kinds_of_speech(guideline, text, expected_phrase):
    assert get_phrases(guideline, text) == [expected_phrase]


@pytest.mark.parametrize(
    ("guideline", "text"),
    [
        ("Never promise results.", "Nothing is guaranteed, and I can't promise you anything."),
        ("No hedging", "What kind of loan is it?"),
        ('No swearing except "damn"', "Damn, it works."),
        ("Don't be afraid to swear", "Damn, it works."),
        ("Never invent reviews or customers", "My customers agree."),
        ('Don\'t start with "so"', "Rates went up this year, so I saved."),
    ],
)
def test_acceptable_speech_is_not_flagged(guideline, text):
    assert get_phrases(guideline, text) == []


@pytest.mark.parametrize(
    ("guideline", "text"),
    [
        ('Always say "not financial advice".', "This isn't financial advice."),
        ("Always say this is not financial advice", "This is not financial advice."),
        ("Don't forget to mention the newsletter", "Join my newsletter."),
        ("Always mention that results may vary", "Your results may of course vary."),
        ("Always mention:\n- Oak Street Gym", "See you at Oak Street gym."),
        ("Every video should end with a call to action", "That is all. Follow for more."),
        ('Say "link in bio" or "link below" in every video', "Use the link below."),
    ],
)
def test_required_mentions(guideline, text):
    assert calculate_score(check(guideline, text)) == 100
    assert [flag.start_ms for flag in get_flags(guideline, NEUTRAL_TEXT)] == [None]


def test_sign_off_must_be_at_the_end():
    (flag,) = get_flags('Sign off with "stay curious"', f"Stay curious. {NEUTRAL_TEXT}")

    assert flag.suggestion == "End with “stay curious”"


def test_conditional_mention_is_required_only_on_its_subject():
    guideline = 'When talking about investing, always say "not advice"'

    assert get_phrases(guideline, "I invest monthly.") == ["not advice"]
    assert get_phrases(guideline, NEUTRAL_TEXT) == []


@pytest.mark.parametrize(
    "guideline",
    [
        "Sound warm and confident.",
        "Start with a hook",
        "Avoid sarcasm",
        "Avoid flattery",
        "Don't mention competitors",
        "Never say anything negative about other coaches",
        "Use active voice, not passive",
        "No politics",
        "No swearing or gossip",
        "Be warm and never swear",
        'Say "email", not "e-mail"',
    ],
)
def test_guideline_that_words_cannot_settle_is_not_passed(guideline):
    assert calculate_score(check(guideline, NEUTRAL_TEXT)) is None


def test_flag_has_the_times_of_its_phrase():
    (flag,) = get_flags('Never say "you guys"', "Hi, you guys. Welcome.")

    assert (flag.start_ms, flag.end_ms) == (1000, 2800)


def test_score_leaves_out_unchecked_guidelines():
    broken = Verdict("a", [Flag("phrase", "a", "suggestion")])

    assert calculate_score([broken, Verdict("b"), Verdict("c", is_conclusive=False)]) == 75


def test_one_broken_guideline_among_many_lowers_the_score():
    broken = Verdict("a", [Flag("phrase", "a", "suggestion")])

    assert calculate_score([broken, *[Verdict("b")] * 100]) == 88


FRAGMENTS = [
    "never say",
    "always say",
    "not",
    "or",
    "like",
    '"',
    '"7"',
    "'",
    ":",
    "\n",
    "(",
    "🔥",
    "x",
]


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=4)).map(" ".join))
def test_any_text_gets_one_verdict_per_guideline(text):
    assert len(check(text, "x 7 🔥 not")) == len(split_guidelines(text))


def test_every_starter_rule_of_the_app_can_be_checked():
    path = SERVER_DIRECTORY.parent / "src/i18n/en/brand-check.json"
    rules = json.loads(path.read_text(encoding="utf-8"))["starterRules"].values()

    verdicts = check("\n".join(rules), NEUTRAL_TEXT)

    assert [verdict.is_checked for verdict in verdicts] == [True] * len(rules)
