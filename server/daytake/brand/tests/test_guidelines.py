import pytest

from daytake.brand.guidelines import split_guidelines

PLAIN_GUIDELINES = ['Don\'t say "cheap".', "No swearing."]


@pytest.mark.parametrize(
    "text",
    [
        'Don\'t say "cheap".\nNo swearing.',
        'Don\'t say "cheap". No swearing.',
        "• Don’t say “cheap”.\r\n• No swearing.\r\n",
        "1. Don’t say ‘cheap’.\n\n2) No  swearing.",
        "- [ ] Don't say 'cheap'.\n- [x] No swearing.",
        '# Brand voice\n* **Don\'t** say "cheap".\n\t👉\u00a0No swearing.',
        '1. Don\'t say "cheap". 2. No swearing.',
        'Don\'t say "cheap".\nNo swearing.\nNo swearing.',
    ],
)
def test_pasted_formatting_is_removed(text):
    assert split_guidelines(text) == PLAIN_GUIDELINES


def test_heading_qualifies_its_list():
    text = "Banned words:\n- cheap\n- guru\nSmile a lot"

    assert split_guidelines(text) == ["Banned words: cheap", "Banned words: guru", "Smile a lot"]


def test_cross_mark_is_a_prohibition():
    assert split_guidelines('❌ "hustle"') == ['Never: "hustle"']


def test_alternative_stays_with_its_ban():
    text = 'Don\'t say "cheap". Say "affordable" instead.'

    assert split_guidelines(text) == [text]


def test_full_stop_inside_a_quotation_does_not_split():
    text = 'End with "Stay curious. See you tomorrow" every time'

    assert split_guidelines(text) == [text]


def test_list_markers_alone_are_no_guidelines():
    assert split_guidelines("- \n1.\n•\n") == []
