"""A forum (Atom) and a news search (RSS) that have entries on any topic."""

import random
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from django.utils.feedgenerator import Atom1Feed, Rss201rev2Feed, SyndicationFeed

ENTRY_COUNT = 8


@dataclass(frozen=True)
class Site:
    name: str
    feed_class: type[SyndicationFeed]
    # The time between two entries on one topic.
    interval: timedelta
    titles: tuple[str, ...]
    unrelated_title: str


SITES = {
    "forum": Site(
        "Open Questions",
        Atom1Feed,
        timedelta(hours=19),
        (
            "Am I overthinking {topic}, or does everyone feel this lost?",
            "Can you really learn about {topic} from short videos alone?",
            "Has anyone trusted an AI chatbot for advice on {topic}?",
            "What finally made {topic} click for you?",
            "Is paying a coach for help with {topic} ever worth it?",
            "How do you tell real experts on {topic} from good marketers?",
            "My partner and I keep arguing about {topic}. How do we meet halfway?",
            "Why does every guide to {topic} assume you have endless free time?",
            "Coming back to {topic} after five years. What did I miss?",
            "Is my parents’ advice about {topic} still any good?",
            "Six months into {topic} and no progress. Is that normal?",
            "If you had one weekend to get your head around {topic}, what would you do?",
            "Does where you live change how you should approach {topic}?",
            "Should I follow one method for {topic} or mix and match?",
            "How do you deal with unsolicited opinions about {topic}?",
            "What’s a realistic amount to spend on {topic} in the first year?",
        ),
        "Which houseboat paint lasts longest in salt water?",
    ),
    "news": Site(
        "The Daily Brief",
        Rss201rev2Feed,
        timedelta(hours=41),
        (
            "Gen Z is rewriting the rules of {topic}",
            "Survey: most people get their advice on {topic} from social media",
            "Experts push back on viral claims about {topic}",
            "AI tools are changing how beginners approach {topic}",
            "Searches for {topic} hit a five-year high",
            "The back-to-basics movement comes for {topic}",
            "Rising prices are forcing a rethink of {topic}",
            "Why the simplest advice on {topic} keeps winning",
        ),
        "City council approves new ferry timetable",
    ),
}


def create_feed(site_name: str, topic: str, now: datetime) -> SyndicationFeed:
    """Return the site's latest entries on `topic`. Older ones are stale, and one is unrelated."""
    site = SITES[site_name]
    random_source = random.Random(topic)
    titles = random_source.sample(site.titles, len(site.titles))
    origin = datetime(2026, 1, 1, tzinfo=UTC) + site.interval * random_source.random()
    latest_number = (now - origin) // site.interval

    link = f"https://{site_name}.example"
    feed = site.feed_class(title=site.name, link=link, description=f"The latest on {topic}")
    for number in range(latest_number, latest_number - ENTRY_COUNT, -1):
        is_unrelated = number % ENTRY_COUNT == 0
        title = site.unrelated_title if is_unrelated else titles[number % len(titles)]
        feed.add_item(
            title=title.format(topic=topic),
            link=f"{link}/entries/{number}",
            description="",
            pubdate=origin + site.interval * number,
        )
    return feed
