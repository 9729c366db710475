import pytest

from daytake.speech.spelling import normalize_spelling
from daytake.speech.transcript import Word


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("so i think i'm done", "So I think I'm done"),
        ("it works. try it", "It works. Try it"),
        ("at 9 a.m. today", "At 9 a.m. today"),
        ("quite different And I said", "Quite different and I said"),
        ("yes,, it does", "Yes, it does"),
        ("open an ira. Iphone users", "Open an IRA. iPhone users"),
        ("start budgeting", "Start budgeting"),
    ],
)
def test_spelling_is_normalized(text, expected):
    words = [Word(word, 0, 10) for word in text.split()]

    result = normalize_spelling(words, ["IRA", "iPhone", "Budgeting"])

    assert " ".join(word.text for word in result) == expected
