from datetime import timedelta

from django.utils import timezone
from django.utils.feedgenerator import Rss201rev2Feed

FEED_HOST = "feeds.test"


def create_rss(*titles, age=timedelta(hours=3)):
    feed = Rss201rev2Feed(title="Money Forum", link="https://forum.test", description="")
    for index, title in enumerate(titles):
        link = f"https://forum.test/{index}"
        feed.add_item(title=title, link=link, description="", pubdate=timezone.now() - age)
    return feed.writeString("utf-8").encode()
