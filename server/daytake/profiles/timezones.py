import zoneinfo
from functools import cache
from importlib import resources


@cache
def get_accepted_timezones() -> frozenset[str]:
    """Return every IANA name, including the former names that some phones still report."""
    # These two are files of the system database, and JavaScript's Intl rejects them.
    return frozenset(zoneinfo.available_timezones() - {"Factory", "localtime"})


@cache
def list_timezones() -> list[dict[str, str]]:
    """Return the current name of each inhabited zone, with its country."""
    country_names = {row[0]: row[1] for row in _read_tzdata_table("iso3166.tab")}
    timezones = [
        {"name": row[2], "country": country_names[row[0]]} for row in _read_tzdata_table("zone.tab")
    ]
    return sorted(timezones, key=lambda timezone: timezone["name"].rpartition("/")[2])


def _read_tzdata_table(file_name: str) -> list[list[str]]:
    text = resources.files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8")
    return [line.split("\t") for line in text.splitlines() if not line.startswith("#")]
