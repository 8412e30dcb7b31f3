import { isCommonWord } from './commonWords';
import { COUNT, NUMERAL } from './counts';
import type { Topic } from './draft';
import { SPEAKER_FOLLOWS } from './partyMembers';
import { leadIn, phrase, wordSet, type Sentence, type Subject } from './sentence';
import { isSmallTalk } from './smallTalk';
import { AIRLINES, isPlainWord } from './vocabulary';

/** Wishes that an alert cannot hold. They are reported, and say nothing about the field beside them. */
const UNSUPPORTED = phrase(
  `(?:south |new )?(?:[a-z]+ )?(?:airlines|airways)|jet (?:2|blue)|wizz air|${[...AIRLINES].join('|')}|basic(?= #)|` +
    '(?:[1-5](?:\\.5)?|three|four|five) (?:- )?stars?|hotels?|resorts?|accommodation|(?:non (?:- )?)?refundable|(?:window|aisle) seats?|legroom|red (?:- )?eyes?|redeyes?|' +
    'nearby|(?:(?:hand|cabin) )?(?:bags?|luggage|baggage)|carry (?:- )?on|pets?|dogs?|cats?|skis|bikes?|via|mid (?:- )?week|midweek|after work|wheelchair|points|miles|multi (?:- )?city|overnight|daytime|lunchtime|first thing|' +
    '(?:not|nothing) too (?:early|late)|(?:no )?(?:early|late|night) (?:flights?|departures?)',
);
const ANY_AIRLINE = phrase(
  '(?:any|whatever|whichever|no (?:\\w+ )?preferences? (?:of|on|for|about|regarding)(?: the)?) (?:airlines?|carrier)',
);
/** Says nothing that an empty field or a default does not already say. */
const REMARK = phrase(
  'or (?:so|thereabouts|something|(?:somewhere |sometime )?around (?:there|then))|no (?:budget|limit|preference|rush)|not (?:sure|fussed|fussy|picky|too (?:expensive|pricey))|' +
    'as (?:cheap|low) as possible|last minute|(?:christmas|xmas) markets?|first time|all in|all adults|thank you|2 (?:go|get|fly|bring|take|book|see|visit|travel|leave|be)|' +
    '(?:those|these) two|(?:[2-4]|two|three|four) (?:options|things|words|questions|(?:places|destinations) in mind)|or (?:else|i|ill|we|well)|start(?= on )',
);

/** Words that only one reader could have had a use for. Its whole topic is then in doubt. */
const TELLTALES: [Topic | undefined, RegExp][] = [
  [
    'departure',
    phrase(
      `(?:first|second|third|last|next|following) (?:\\S+ )?(?:weeks?|weekends?|half|months?|days)|in (?:${COUNT}) months?|week \\d\\d?`,
    ),
  ],
  ['departure', phrase('yesterday')],
  [undefined, phrase('except|excluding|unless|apart from|other than')],
  ['cabin', phrase('class|cabin')],
  ['stops', phrase('layovers?|stopovers?|stops|connections?|connecting')],
  ['budget', phrase('[€£$¥₹₩₺฿₽₪₱₫]')],
  [
    'party',
    phrase(
      'adults?|passengers|travell?ers|pax|plus (?:one|1)|twins|couples|another (?:couple|person)|(?:with|bring|bringing) (?:someone|somebody|some people)',
    ),
  ],
  [
    'return',
    phrase(
      '(?:week|fortnight) (?:in|away|holiday|vacation|trip|break|stay)|nights|back (?:after|before|by|around|when)',
    ),
  ],
];

const ABOUT_DAYS = `one before after until till til by within next last following previous past ago early mid late end start
  beginning middle half first second third day days night nights week weeks weekend weekends month months year years eve
  every other earliest latest earlier later longer shorter more least plus minus back through sooner`;
/** Everyday words that change the meaning of the field that they touch: "the week before 5 May", "£50 a night". */
const MODIFIERS: Partial<Record<Subject, ReadonlySet<string>>> = {
  departure: wordSet(ABOUT_DAYS),
  return: wordSet(ABOUT_DAYS),
  budget: wordSet(
    'one over above more least minimum min plus extra each per way half off day night week month less cheaper including',
  ),
  party: wordSet('one more least other extra'),
  origin: wordSet('new north south east west'),
  destination: wordSet('new north south east west'),
};
const NUMBER = phrase(NUMERAL);
const SMALL_NUMBER = phrase('[2-9]|two|three|four|five|six|seven|eight|nine');
const BEFORE_COMPANIONS = leadIn('my|our|(?:me|myself) (?:and|plus)');
const BEFORE_A_TRAVELLER = leadIn('(?:me|myself) (?:and|plus)(?: my| our)?|with (?:my|our)');
const TIME_OF_DAY = phrase('night|am|pm');
const SIDES = wordSet('origin destination');
const HOLDS_DAYS = wordSet('departure return');
const HOLDS_NUMBERS = wordSet('departure return budget party');
const BENT_BY_ENGLISH = wordSet('departure return budget stops times dealBreakers');
const NEGATIONS = wordSet('not no never without avoid avoiding cant cannot');
/** What may stand between a modifier and its field. */
const SMALL_WORDS = wordSet('of the a an in on - /');
/** What may stand between an unknown word and the field that it is part of. */
const TIGHT_LINKS = wordSet('of or /');

const RANGE_LINKS = wordSet('and to');
const PARTY_LINKS = wordSet('and plus my our his her their');

const topicOf = (subject: Subject): Topic =>
  subject === 'times' ? 'dealBreakers' : subject === 'ticket' ? 'return' : subject;

/** The subject of the nearest taken word in one direction, if no more than two `links` lie between. */
function subjectBeside(sentence: Sentence, from: number, step: 1 | -1, links: ReadonlySet<string>) {
  const isHyphen = (at: number) => sentence.word(at) === '-' && sentence.tokens[at]!.attached;
  let at = from + step;
  while (Math.abs(at - from) <= 2 && (links.has(sentence.word(at)) || isHyphen(at))) at += step;
  return sentence.subjectAt(at);
}

/** "My wife and our munchkins", "Tom and I", "with my lawyer". */
function mayBeTraveller(sentence: Sentence, at: number): boolean {
  const isEnglish = isCommonWord(sentence.word(at));
  if (subjectBeside(sentence, at, -1, PARTY_LINKS) === 'party')
    return !isEnglish || sentence.subjectAt(at - 1) !== 'party';
  const isSomeone = sentence.isTitled(at) || sentence.word(at - 1) === 'my';
  return sentence.follows(at, BEFORE_A_TRAVELLER) || (isSomeone && !!sentence.match(at + 1, SPEAKER_FOLLOWS));
}

/** The subjects that the word at `at` casts doubt on, or nothing if it is of no account. */
function subjectsDoubtedBy(sentence: Sentence, at: number): Subject[] | undefined {
  const word = sentence.word(at);
  const beside = (links: ReadonlySet<string>, ...steps: (1 | -1)[]) =>
    steps.flatMap((step) => subjectBeside(sentence, at, step, links) ?? []);
  if (/^\d/.test(word) || (word !== 'one' && sentence.match(at, NUMBER)))
    return beside(TIGHT_LINKS, -1, 1).filter((subject) => HOLDS_NUMBERS.has(subject));
  if (!isPlainWord(word)) {
    const party: Subject[] = mayBeTraveller(sentence, at) ? ['party'] : [];
    // "Between blorp and 5 May"
    const rangeStart = beside(RANGE_LINKS, 1).filter(
      (subject) => subject === 'departure' && sentence.word(at - 1) === 'between',
    );
    // An English word is no part of a place's name, where an unknown one may be: "London Ontraio".
    const mayBend = isCommonWord(word) ? BENT_BY_ENGLISH : undefined;
    const touched = beside(TIGHT_LINKS, -1, 1);
    // What narrows a place comes after it, so a word straight before one matters only if it is written as a name.
    const isTalkBeforePlace = SIDES.has(sentence.subjectAt(at + 1) ?? '') && !sentence.isTitled(at);
    const reached = isTalkBeforePlace ? beside(TIGHT_LINKS, -1) : touched;
    const bent = reached.filter((subject) => mayBend?.has(subject) ?? subject !== 'ticket');
    const doubted = [...party, ...rangeStart, ...bent];
    return doubted.length + touched.length === 0 && isSmallTalk(sentence, at) ? undefined : doubted;
  }

  let touched: Subject[];
  if (NEGATIONS.has(word)) touched = beside(SMALL_WORDS, 1);
  else if (word === 'or') touched = beside(SMALL_WORDS, -1, 1);
  else touched = beside(SMALL_WORDS, -1, 1).filter((subject) => MODIFIERS[subject]?.has(word));
  return touched.length > 0 ? touched : undefined;
}

/**
 * Accounts for the words that no reader took. One that is neither plain talk about travel nor small talk is unread,
 * and so is a plain one that bends the field beside it. Either empties the fields that it may be part of.
 */
export function doubtLeftovers(sentence: Sentence): void {
  sentence.takeAll(undefined, ANY_AIRLINE);
  sentence.takeAll(undefined, REMARK);
  for (const match of sentence.findAll(UNSUPPORTED)) sentence.doubt(match);

  // "Friday night" is that Friday, at a time that an alert cannot hold for one direction.
  for (const match of sentence.findAll(TIME_OF_DAY))
    if (HOLDS_DAYS.has(sentence.subjectAt(match.start - 1) ?? '')) sentence.doubt(match);
  for (const [topic, pattern] of TELLTALES) {
    for (const match of sentence.findAll(pattern)) sentence.doubt(match, ...(topic ? [topic] : []));
  }

  // "My wife and I, and our 3 little ones": a number of people may hide behind any noun.
  const hasParty = sentence.claimsOf('party').length > 0;
  for (const match of sentence.findAll(SMALL_NUMBER)) {
    if (hasParty || sentence.follows(match.start, BEFORE_COMPANIONS)) sentence.doubt(match, 'party');
  }

  // Judged before any is marked, since a marked word would shield its neighbour.
  const doubted = sentence.tokens.map((_, at) => subjectsDoubtedBy(sentence, at));
  doubted.forEach(
    (subjects, at) => subjects && sentence.doubt({ start: at, end: at + 1 }, ...subjects.map(topicOf)),
  );
}
