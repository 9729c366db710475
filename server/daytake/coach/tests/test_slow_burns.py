import random
import re

import pytest

from daytake.coach.drafts import PromptDraft
from daytake.coach.duplicates import QuestionIndex
from daytake.coach.ranking.preferences import learn_preferences
from daytake.coach.selection import select_drafts
from daytake.coach.slow_burns.built_in import BuiltInGenerator
from daytake.coach.slow_burns.catalog import list_templates
from daytake.coach.slow_burns.generator import GenerationInput, PastPrompt, RecentActivity
from daytake.coach.slow_burns.note_questions import create_note_drafts
from daytake.coach.slow_burns.topic_phrase import create_topic_phrase


def generate_drafts(*arguments) -> list[PromptDraft]:
    return BuiltInGenerator(random.Random(0)).generate_drafts(GenerationInput(*arguments))


def list_first_questions(notes):
    drafts_by_fact = create_note_drafts(notes, topic_labels=[], niche="Finance")
    return [drafts[0].question for drafts in drafts_by_fact]


def test_catalog_has_200_templates_in_14_categories():
    templates = list_templates()

    assert len({template.text for template in templates}) >= 200
    assert len({template.category for template in templates}) == 14


def test_no_template_makes_a_verb_agree_with_the_topic():
    agreement = re.compile(r"\b(?:is|are|does|do|has|have|was|were) \{topic\}|^\{topic\}", re.I)

    assert [template.text for template in list_templates() if agreement.search(template.text)] == []


def test_three_topics_give_ten_new_questions_a_day_for_60_days():
    labels = ["Budgeting", "Index funds", "Freelance pricing"]
    index = QuestionIndex([], topic_labels=labels)
    past_prompts = []

    for _ in range(60):
        drafts = select_drafts(
            generate_drafts("Finance", labels, "", (), past_prompts),
            limit=10,
            index=index,
            preferences=learn_preferences([]),
            random_source=random.Random(len(past_prompts)),
        )
        past_prompts[:0] = [PastPrompt(draft.question, draft.template, False) for draft in drafts]

    assert len({prompt.question.casefold() for prompt in past_prompts}) == 600


def test_sensitive_topic_gets_no_playful_template():
    templates_by_text = {template.text: template for template in list_templates()}

    drafts = generate_drafts("Therapy", ["Grief"], "")

    assert {templates_by_text[draft.template].suits_sensitive_topics for draft in drafts} == {True}


def test_published_take_gets_a_follow_up():
    activity = RecentActivity("post_published", "What’s a sinking fund?", "Budgeting", "explainer")

    drafts = generate_drafts("Finance", ["Budgeting"], "", [activity])

    assert drafts[0].question == "Part two of “What’s a sinking fund?” What did you leave out?"


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Sourdough", "sourdough"),
        ("Index funds", "index funds"),
        ("Paying off debt", "paying off debt"),
        ("Germany", "Germany"),
        ("Python", "Python"),
        ("New York", "New York"),
        ("French pastry", "French pastry"),
        ("Visiting Japan", "visiting Japan"),
        ("iPhone tips", "iPhone tips"),
        ("SEO", "SEO"),
        ("MEAL PREP", "meal prep"),
        ("🔥 Keto!", "keto"),
        ("#sourdough", "sourdough"),
        ("#MealPrep", "meal prep"),
        ("#leashreactivity", "#leashreactivity"),
        ("How to budget", "budgeting"),
        ("Lose weight", "losing weight"),
        ("My garden", "your garden"),
        ("Why I quit", "“Why I quit”"),
        ("Common mistakes", "beekeeping"),
        ("日本語", "日本語"),
        ("🔥🔥", "🔥🔥"),
    ],
)
def test_topic_phrase(label, expected):
    assert create_topic_phrase(label, niche="Beekeeping") == expected


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("I paid off $28,000 in 2.5 years.", "How did you pay off $28,000 in 2.5 years?"),
        ("• Opened a bakery in my garage", "How did you open a bakery in your garage?"),
        (
            "I dont use shock collars",
            "You don’t use shock collars. What has that taught you that most people miss?",
        ),
        ("i failed my bar exam", "You failed your bar exam. What did that teach you?"),
        (
            "I was laid off in 2020!",
            "You were laid off in 2020. What did that teach you?",
        ),
        (
            "My wife and I run a farm.",
            "You and your wife run a farm. What has that taught you that most people miss?",
        ),
        (
            "10 years as a nurse",
            "“10 years as a nurse.” What do you know now that you didn’t in year one?",
        ),
        (
            "My dad died when I was 19.",
            "Your dad died when you were 19. What would you say to someone going through that now?",
        ),
    ],
)
def test_question_is_built_on_the_note(notes, expected):
    assert list_first_questions(notes) == [expected]


def test_sentence_with_two_facts_gives_two_questions():
    questions = list_first_questions("I freelanced for six years and underpriced my first project.")

    assert [question.partition(".")[0] for question in questions] == [
        "You freelanced for six years",
        "You underpriced your first project",
    ]


@pytest.mark.parametrize(
    "notes",
    ["I don't want to talk about my divorce.", "It was hard at first.", "See www.me.example", "🙂"],
)
def test_unusable_note_gives_no_question(notes):
    assert list_first_questions(notes) == []
