"""Kinds of speech that a guideline can name without listing their words."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Category:
    # Matches the category's name in a guideline.
    name: re.Pattern[str]
    # Maps each phrase to its rewording, which is empty if the phrase is best left out.
    phrases: dict[str, str]
    # False if no list of phrases can cover the category, so that no match proves nothing.
    is_conclusive: bool = True
    # True if a negation makes the phrase harmless: "nothing is guaranteed".
    is_negatable: bool = False


def _parse_phrases(text: str) -> dict[str, str]:
    """Parse "phrase > rewording, phrase, ..."."""
    entries = (entry.partition(">") for entry in text.split(","))
    return {phrase.strip(): rewording.strip() for phrase, _, rewording in entries}


PROFANITY = Category(
    re.compile(r"\b(?:swear|curs(?:e|ing)|cuss|profan|expletive|obscen|vulgar|f.?bomb)"
               r"|\b(?:bad|foul|strong|explicit|crude|rude|dirty) (?:language|words)"),
    _parse_phrases("""
        fuck, fuckin, fucker, motherfucker, motherfucking, fucked up > messed up, wtf,
        what the fuck > what on earth, what the hell > what on earth, hell > heck, shit > stuff,
        holy shit > wow, shitty > awful, bullshit > nonsense, horseshit > nonsense, dipshit,
        damn > darn, dammit > darn it, damnit > darn it, goddamn > darn, goddammit > darn it,
        ass > butt, arse > butt, asshole > jerk, arsehole > jerk, dumbass > fool, jackass > fool,
        badass > fearless, kickass > great, bitch, bastard, crap > junk, crappy > awful,
        pissed off > annoyed, piss, dick > jerk, dickhead > jerk, douchebag > jerk, cunt, twat,
        wanker, bollocks > nonsense, slut, whore"""),
)  # fmt: skip

PROMISES = Category(
    re.compile(r"\b(?:(?:over-?)?promis|guarantee)|\b(?:income|earnings?) claims|\bget.rich"),
    _parse_phrases("""
        guaranteed returns > potential returns, guaranteed results > possible results,
        guaranteed income > potential income, guaranteed profit > potential profit,
        guaranteed to > likely to, i guarantee > I expect, we guarantee > we expect,
        guarantee > likely, i promise > in my experience, we promise > in our experience,
        promise you > tell you, risk free > lower risk, no risk > lower risk,
        zero risk > lower risk, can't lose > have a good chance, can't fail > has a good chance,
        can't go wrong > have a good chance, never fails > often works, never lose > rarely lose,
        always works > often works, works every time > often works, foolproof > reliable,
        surefire > reliable, sure thing > good bet, will definitely > may, will certainly > may,
        definitely will > may, will make you rich > can help you build wealth,
        get rich > build wealth, double your money > grow your money, will double > could grow,
        will triple > could grow, will cure > may help, will change your life > could help you,
        you will lose weight > you may lose weight, you will see results > you may see results,
        you will make money > you could make money, overnight success > progress over time,
        instant results > progress over time, 100% certain > fairly confident,
        100% safe > generally safe, 100% effective > often effective"""),
    is_negatable=True,
)

HEDGING = Category(
    re.compile(r"\b(?:hedg(?:e|es|ing)\b(?! fund)|wishy|weasel|qualifiers)"
               r"|\b(?:unsure|uncertain|tentative|hesitant)\b|\bweak (?:words|language)"),
    _parse_phrases("""
        maybe, perhaps, probably, possibly, i think, i guess, i suppose, i feel like, kind of,
        kinda, sort of, sorta, somewhat, more or less, i'm not sure, i could be wrong,
        i might be wrong, might > will, hopefully, arguably, it seems, in my opinion"""),
)  # fmt: skip

FILLER_WORDS = Category(
    re.compile(r"\b(?:fillers?|crutch words|verbal tics|ums)\b"),
    _parse_phrases("um, uh, uhm, erm, you know, i mean, basically, literally"),
)

ABSOLUTES = Category(
    re.compile(r"\babsolutes\b|\babsolute (?:statements|claims|terms|language)"),
    _parse_phrases("""
        always > often, never > rarely, everyone > most people, everybody > most people,
        nobody > few people, no one > few people, the only way > one way, impossible > hard"""),
)

APOLOGIES = Category(
    re.compile(r"\bapolog"), _parse_phrases("sorry, apologize, apologise, apology, forgive me")
)

HYPE = Category(
    re.compile(r"\b(?:hype|hyperbol|superlative|exaggerat|clickbait|sensational)"),
    _parse_phrases("""
        amazing > useful, incredible > impressive, insane > surprising, unbelievable > surprising,
        mind blowing > surprising, life changing > helpful, game changer > big help,
        game changing > helpful, revolutionary > new, best ever > one of the best, epic > great,
        the greatest > a great, world class > excellent, ultimate > complete, miracle > help,
        you won't believe > here is, blow your mind > surprise you"""),
    is_conclusive=False,
)

JARGON = Category(
    re.compile(r"\b(?:jargon|buzz ?words?|corporate.?speak|corporate (?:language|talk))"),
    _parse_phrases("""
        synergy > teamwork, leverage > use, utilize > use, paradigm > model, ecosystem > network,
        circle back > come back, touch base > talk, deep dive > close look, actionable > practical,
        move the needle > make a difference, low hanging fruit > easy wins, holistic > complete,
        best in class > excellent, value add > benefit, thought leader > expert,
        cutting edge > new, disruptive > new, optimize > improve, ideate > brainstorm"""),
    is_conclusive=False,
)

SLANG = Category(
    re.compile(r"\bslang\b"),
    _parse_phrases("""
        gonna > going to, wanna > want to, gotta > have to, ain't > isn't, y'all > everyone,
        dude, bro, bruh, lowkey, no cap, legit > real"""),
    is_conclusive=False,
)

SALES_PRESSURE = Category(
    re.compile(r"\b(?:salesy|pushy|hard.sell|urgency|scarcity|fomo|high.pressure)"),
    _parse_phrases("""
        buy now > take a look, act now > when you're ready, act fast > when you're ready, hurry,
        limited time, last chance, don't miss out > take a look, before it's too late,
        spots left, while supplies last, today only"""),
    is_conclusive=False,
)

GENDERED_TERMS = Category(
    re.compile(r"\bgendered\b"),
    _parse_phrases("""
        you guys > everyone, hey guys > hey everyone, hi guys > hi everyone, mankind > humanity,
        ladies and gentlemen > everyone, manpower > staff, businessman > business owner,
        salesman > salesperson, chairman > chair"""),
    is_conclusive=False,
)

MEDICAL_CLAIMS = Category(
    re.compile(r"\b(?:medical|health) (?:claims?|advice)|\bclaim\b.{0,40}\b(?:cure|heal)s?\b"),
    _parse_phrases("""
        cure > may help with, heal > may help with, clinically proven > studied, detox,
        reverse aging, prevent cancer, stop taking your > ask your doctor about your"""),
    is_conclusive=False,
    is_negatable=True,
)

POLITICS = Category(
    re.compile(r"\bpolitic"),
    _parse_phrases("""
        politics, democrat, republican, liberals, left wing, right wing, election, congress,
        senator, white house, prime minister, vote for"""),
    is_conclusive=False,
)

RELIGION = Category(
    re.compile(r"\breligio"),
    _parse_phrases("religion, church, mosque, synagogue, bible, quran, torah, jesus, allah"),
    is_conclusive=False,
)

FORBIDDEN_CATEGORIES = [
    PROFANITY, PROMISES, HEDGING, FILLER_WORDS, ABSOLUTES, APOLOGIES, HYPE, JARGON, SLANG,
    SALES_PRESSURE, GENDERED_TERMS, MEDICAL_CLAIMS, POLITICS, RELIGION,
]  # fmt: skip

# For a required category, the first phrase is the one suggested.
CALL_TO_ACTION = Category(
    re.compile(r"\bcalls?.to.action\b|\bctas?\b"),
    _parse_phrases("""
        follow for more, follow me, follow us, follow along, hit follow, subscribe, comment,
        link in bio, link in my bio, link below, save this, share this, send this, let me know,
        tell me, dm me, message me, sign up, download, book a, check out, tag a,
        try this, try it"""),
)

DISCLAIMER = Category(
    re.compile(r"\bdisclaimer"),
    _parse_phrases("""
        this is not professional advice, not advice, not financial advice, not medical advice,
        not legal advice, not investment advice, not tax advice, not a financial advisor,
        not a doctor, not a lawyer, results vary, results may vary, do your own research,
        educational purposes, talk to your doctor, ask your doctor, consult, disclaimer"""),
)

REQUIRED_CATEGORIES = [CALL_TO_ACTION, DISCLAIMER]

# Rewordings for words that creators often ban without naming an alternative.
COMMON_REWORDINGS = {
    phrase: rewording
    for category in FORBIDDEN_CATEGORIES
    for phrase, rewording in category.phrases.items()
} | _parse_phrases("""
    cheap > affordable, expensive > premium, guys > everyone, hack > tip, trick > technique,
    easy > doable, simple > straightforward, crazy > wild, stupid > unwise, dumb > unwise,
    lazy > low-effort, problem > challenge, failure > setback, diet > way of eating,
    skinny > lean, cheat meal > treat, junk food > treats, hustle > work, grind > routine,
    awesome > great, secret > lesson, guru > expert, followers > community, hate > dislike,
    customer > client, user > person, discount > offer, guaranteed > likely, perfect > great""")
