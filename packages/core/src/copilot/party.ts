import { MAX_PASSENGERS } from '../trips';
import { MONTH } from './calendarDates';
import { NUMERAL, numberOf } from './counts';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';
import { isJoiningWord } from './vocabulary';

interface Member extends Stretch {
  /** A `whole` counts everyone, `adults` count the speaker among them, and a `companion` does not. */
  kind: 'whole' | 'adults' | 'companion';
  /** Missing for "the kids". */
  count?: number;
  noun?: string;
  isNumbered?: boolean;
}

const DESCRIBED =
  '(?:(?:little|best|good|young|small|lovely|beautiful|darling|dear|fellow|close|new|old|big|whole|entire|work|teenage) ){0,2}';
const ONE_COMPANION =
  'wife|husband|hubby|spouse|partner|lover|missus|bestie|roommate|girlfriend|boyfriend|gf|bf|fiancee?|friend|buddy|mate|colleague|coworker|assistant|boss|' +
  'son|daughter|kid|child|toddler|teen|teenager|mum|mom|mother|dad|father|sister|sis|brother|bro|cousin|aunt|uncle|niece|nephew|grandma|grandpa|grandmother|grandfather|grand ?son|grand ?daughter|infant|baby';
const COMPANIONS =
  'kids|kiddos|children|childs|sons|daughters|boys|girls|teens|teenagers|toddlers|tots|grandkids|grandchildren|friends|buddies|besties|bros|lads|partners|mates|pals|' +
  'girlfriends|colleagues|coworkers|clients|employees|others|(?:other|more) (?:people|persons|passengers|travell?ers)|little ones|teammates|sisters|brothers|siblings|cousins|parents|infants|babies';
const GROUPS = 'family|fam|team|crew|group|squad|gang';
const ADULTS = 'adults?|grown (?:- )?ups|grownups|seniors?';
const PEOPLE = 'people|ppl|persons?|pax|passengers?|travell?ers?|individuals|guests|of us|guys|students';
/** "2 kids (5 and 8)". A child under 2 would sit on a lap. */
const AGE = '(?:[2-9]|1[0-7])';
const AGES = `(?: (?:aged?|ages) ${AGE}(?: (?:, |and )${AGE})*| ${AGE}(?: , ${AGE})* and ${AGE})?`;
const IN_ALL = '(?: (?:(?:in )?total|in all|altogether)(?! budget| of| price| cost))?';

const WHOLE = phrase(
  `(?:${GROUPS}|party) of (${NUMERAL})(?: (?:${PEOPLE}))?|(${NUMERAL}) (?:x )?(?:${PEOPLE}|in (?:my|our|the) (?:group|party))${IN_ALL}|` +
    `(?:we are|were|there are|therell be|there will be) (${NUMERAL})(?= (?:$|,|and |we |in total ))|` +
    `(both of us|as a couple|(?:a )?couple (?:of )?adults|for a couple(?= (?:$|,|#|from |to |in |under )))|(solo|alone|(?:just|only) (?:me|myself)(?! and| with| plus| ,? ?my)|by myself|on my own)`,
);
const TICKETS = phrase(
  `(${NUMERAL}) (?:x )?(?:(?:#|flight|plane|airline|air|cheap|return|business|refundable|[a-z]+ airlines) ){0,6}(?:tickets?|seats?|tix|flights|returns|singles|fares)`,
);
const COUNTED_ADULTS = phrase(`(${NUMERAL}|an) (other |more )?(?:${ADULTS})${IN_ALL}`);
const COMPANION = phrase(
  `(?:(?:my|our|the|his|her|some) )?(?:(${NUMERAL}) (?:of (?:my|our) )?)?${DESCRIBED}(${COMPANIONS}|${GROUPS})${AGES}${IN_ALL}|` +
    `(?:my|our|his|her|the|an?|1|one) ${DESCRIBED}(${ONE_COMPANION})|(${ONE_COMPANION})`,
);
/** "2a 2c" and "2ad 1ch" */
const ADULTS_AND_CHILDREN = phrase('([1-9]) (?:a|ad|adt) (?:(?:,|plus|and) )?([1-9]) (?:c|ch|chd|k)');
const TIMES = phrase('x ([1-9])|([1-9]) x');
const COUNTED_OTHERWISE = /^(?:\d|bag|luggage|suitcase|week|night|day|stop)/;
const LAP_CHILD = /^(?:infant|bab)/;
const COMES_ALONG = leadIn('with|take|taking|bring|bringing|plus|(?:me|myself|i) (?:and|,)');
const BESIDE_SPEAKER = leadIn('(?:me|myself|i) (?:and|plus|with)');
const SPEAKER_FOLLOWS = phrase(
  '(?:and|plus) (?:i(?! (?:am|was|live|have been) )|me|myself)|(?:(?:is|are|will be|will) )?(?:coming|come|joining|join|going|travel|travell?ing|flying|tagging) (?:along|too|with me|me)',
);
const WITH_THE_SPEAKER = phrase('(?:[a-z]+ ){0,2}(?:with|besides|joining) me|(?:and|plus) (?:me|myself)');
const IS_GROUP = new RegExp(`^(?:${GROUPS})$`);
const IS_LISTED = leadIn('and|with|plus|for|# ,');
const IS_MET = leadIn(
  'visit|visiting|see|seeing|meet|meeting|join|joining|(?:stay|staying|be|christmas|time) with',
);
const IS_SENT_FOR = phrase('over|here|home');
const LIST_LINK = /^(?:tickets? ?)?(?:,|and|, and|plus|with)?$/;
const AFTER_A_MONTH = leadIn(MONTH);
const FOR_A_NUMBER = phrase(`for (${NUMERAL})`);

/** Takes "2 adults" and "my wife" before their numbers can become days or a budget. */
export function readPartyMembers(sentence: Sentence): Member[] {
  const members: Member[] = [];
  const add = (match: Stretch, member: Omit<Member, keyof Stretch>) => {
    sentence.take('party', match);
    members.push({ start: match.start, end: match.end, ...member });
  };
  for (const match of sentence.findAll(ADULTS_AND_CHILDREN))
    add(match, { kind: 'whole', count: Number(match.groups[0]) + Number(match.groups[1]) });
  for (const match of sentence.findAll(COUNTED_ADULTS)) {
    const [count = '', others] = match.groups;
    add(match, { kind: others ? 'companion' : 'adults', count: numberOf(count) });
  }
  for (const match of sentence.findAll(WHOLE)) {
    const [group, people, we, couple] = match.groups;
    const speaker = Number(people !== undefined && sentence.match(match.end, WITH_THE_SPEAKER) !== undefined);
    add(match, { kind: 'whole', count: numberOf(group ?? people ?? we ?? (couple ? '2' : '1')) + speaker });
  }
  for (const match of sentence.findAll(TICKETS)) {
    // "June 5 tickets" are for that day. The words between the two ends belong to other readers.
    if (sentence.follows(match.start, AFTER_A_MONTH)) continue;
    add({ start: match.start, end: match.start + 1 }, { kind: 'whole', count: numberOf(match.groups[0]!) });
  }
  for (const match of sentence.findAll(COMPANION)) {
    const [count, plural, one, bare] = match.groups;
    if (bare && !sentence.follows(match.start, IS_LISTED) && !sentence.match(match.end, SPEAKER_FOLLOWS))
      continue;
    const isMet = sentence.follows(match.start, IS_MET) || sentence.match(match.end, IS_SENT_FOR);
    // "Family" describes the trip in "a family wedding".
    const isDescription =
      plural === 'family' &&
      !isJoiningWord(sentence.word(match.end)) &&
      !/^(?:trip|vacation|holiday)$/.test(sentence.word(match.end));
    if (isMet || isDescription) sentence.take(undefined, match);
    else {
      const uncounted = plural === 'parents' ? 2 : plural ? undefined : 1;
      add(match, {
        kind: 'companion',
        count: count ? numberOf(count) : uncounted,
        noun: plural ?? one ?? bare,
        isNumbered: /^(?:\d|one\b)/i.test(sentence.typed(match)),
      });
    }
  }
  for (const match of sentence.findAll(TIMES)) {
    // "Bags x2" and "2 x 23kg" count something else.
    const isCounted = (at: number) =>
      sentence.subjectAt(at) === 'party' || COUNTED_OTHERWISE.test(sentence.tokens[at]?.word ?? '');
    if (!isCounted(match.start - 1) && !(match.groups[1] && isCounted(match.end)))
      add(match, { kind: 'whole', count: Number(match.groups[0] ?? match.groups[1]) });
  }
  return members.sort((a, b) => a.start - b.start);
}

/** Members that are named together: "2 adults, a teenager and 2 kids". */
function listsOf(sentence: Sentence, members: Member[]): Member[][] {
  const lists: Member[][] = [];
  for (const member of members) {
    const list = lists[lists.length - 1];
    const gap = list && sentence.wordsOf({ start: list[list.length - 1]!.end, end: member.start }).join(' ');
    if (list && LIST_LINK.test(gap!.replace(/and (?:i|me|myself) /, ''))) list.push(member);
    else lists.push([member]);
  }
  return lists;
}

const sumOf = (members: Member[]) => members.reduce((sum, { count }) => sum + (count ?? NaN), 0);

/** How many one list comes to: NaN if it does not say, and nothing if it may not be travelling. */
function sizeOf(sentence: Sentence, list: Member[]): number | undefined {
  const [first] = list as [Member];
  const wholes = list.filter(({ kind }) => kind === 'whole');
  const parts = list.filter(({ kind }) => kind !== 'whole');
  // "4 people, 2 kids" may be four or six, where "family of 4, 2 adults and 2 kids" agrees with itself.
  if (wholes.length > 0 && parts.length === 0)
    return wholes.every(({ count }) => count === first.count) ? first.count : NaN;
  if (wholes.length > 0) {
    const size = wholes[0]!.count;
    return first.kind !== 'whole' || sumOf(parts) === size || sumOf(parts) + 1 === size
      ? size === 1
        ? NaN
        : size
      : NaN;
  }
  const hasSpeaker =
    sentence.follows(first.start, COMES_ALONG) ||
    (sentence.word(first.start - 1) === 'me' && sentence.tokens[first.start]!.word === 'my') ||
    list.some(({ end }) => sentence.match(end, SPEAKER_FOLLOWS));
  if (!list.some(({ kind }) => kind === 'adults')) return hasSpeaker ? sumOf(list) + 1 : undefined;
  return sumOf(list) + Number(sentence.follows(first.start, BESIDE_SPEAKER));
}

/** The number of travellers. "For 2" counts only now, when the dates and the budget have left it. */
export function countParty(sentence: Sentence, named: Member[]): number | undefined {
  const members = [...named];
  for (const match of sentence.findAll(FOR_A_NUMBER)) {
    const count = numberOf(match.groups[0]!);
    if (count < 1 || count > MAX_PASSENGERS || !isJoiningWord(sentence.word(match.end))) continue;
    sentence.take('party', match);
    members.push({ start: match.start, end: match.end, kind: 'whole', count });
  }
  const lists = listsOf(
    sentence,
    members.sort((a, b) => a.start - b.start),
  );
  const sized = lists.map((list) => ({ list, size: sizeOf(sentence, list) }));
  const isStated = members.some(({ kind }) => kind !== 'companion');
  const counted = sized.filter(({ size }) => size);
  // "My husband and I want to take our 3 kids" names each of them once.
  const companions = counted.flatMap(({ list }) => list);
  const addsUp =
    !isStated && counted.length > 1 && new Set(companions.map(({ noun }) => noun)).size === companions.length;
  const sizes = new Set(addsUp ? [sumOf(companions) + 1] : counted.map(({ size }) => size));
  const [size] = sizes;

  // A stated number explains "my family" elsewhere, but not "3 kids" elsewhere.
  const isExplained = ({ kind, count = 1, noun = '', isNumbered }: Member) =>
    size !== undefined &&
    !isNumbered &&
    kind === 'companion' &&
    count === 1 &&
    (isStated || IS_GROUP.test(noun) || companions.some((one) => one.noun === noun));
  const isStray = ({ list, size: own }: (typeof sized)[number]) =>
    !own && !(list.length === 1 && isExplained(list[0]!));
  const hasLapChild = members.some(({ noun }) => LAP_CHILD.test(noun ?? ''));
  if (sizes.size > 1 || hasLapChild || sized.some(isStray)) sentence.doubtAll('party');
  return size;
}
