import { AFTER_A_MONTH, MONTH } from './calendarDates';
import { NUMERAL, numberOf } from './counts';
import { leadIn, phrase, wordSet, type Match, type Sentence, type Stretch } from './sentence';

export interface Member extends Stretch {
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
  'wife|husband|hubby|spouse|partner|lover|missus|(?:other|better) half|bestie|roommate|girlfriend|boyfriend|gf|bf|fiancee?|friend|buddy|mate|colleague|coworker|assistant|boss|' +
  'son|daughter|boy|girl|kid|child|toddler|teen|teenager|mum|mummy|mom|mommy|mother|dad|daddy|father|sister|sis|brother|bro|cousin|aunt|uncle|niece|nephew|grandma|grandpa|grandmother|grandfather|grand ?son|grand ?daughter|infant|baby';
const COMPANIONS =
  'kids|kiddos|children|childs|sons|daughters|boys|girls|teens|teenagers|toddlers|tots|grandkids|grandchildren|friends|buddies|besties|bros|lads|blokes|ladies|partners|mates|pals|' +
  'girlfriends|colleagues|coworkers|clients|employees|others|(?:other|more) (?:people|persons|passengers|travell?ers)|little ones|teammates|sisters|brothers|siblings|cousins|wives|husbands|in (?:- )?laws|parents|infants|babies';
const GROUPS = 'family|fam|team|crew|group|squad|gang';
const ADULTS = 'adults?|ad|grown (?:- )?ups|grownups|senior citizens?|seniors?';
const PEOPLE =
  'people|ppl|persons?|pax|passengers?|travell?ers?|individuals|guests|heads|members|of us(?: adults)?|guys|students';
/** "2 kids (5 and 8)". A child under 2 would sit on a lap. */
const AGE = '(?:[2-9]|1[0-7])';
const AGES = `(?: (?:aged?|ages) ${AGE}(?: (?:, |and )${AGE})*| ${AGE}(?: , ${AGE})* and ${AGE})?`;
const IN_THE_GROUP = 'in (?:my|our|the) (?:group|party)';
const IN_ALL = '(?: (?:(?:in )?total|in all|altogether)(?! budget| of| price| cost))?';

const WHOLE = phrase(
  `(?:${GROUPS}|party) of (${NUMERAL})(?: (?:${PEOPLE}))?|(${NUMERAL}) (?:x )?(?:${PEOPLE}|(?:total )?${IN_THE_GROUP})(?: ${IN_THE_GROUP})?${IN_ALL}|` +
    `(?:we are|were|there are|(?:well|therell|(?:we|there) will|were (?:gonna|going to)) be) (${NUMERAL})(?= (?:$|,|and |we |in total |in all ))|` +
    `((?:both|pair) of us|us two(?= (?:$|,|#))|as a couple|(?:a )?couple (?:of )?adults|for a couple(?= (?:$|,|#|from |to |in |under )))|(solo|alone|(?:just|only) (?:me|myself)(?! and (?!i )| with| plus| ,? ?my)|(?:(?:just|only) for me|for myself|(?:me|myself) only)(?= (?:$|# |to |from |please |pls ))|single (?:travell?er|passenger)|by myself|on my own)`,
);
const TICKETS = phrase(
  `(${NUMERAL}) (?:x )?(?:(?:#|flight|plane|airline|air|cheap|return|business|refundable|[a-z]+ airlines) ){0,6}(?:tickets?|seats?|tix|flights|returns|singles|fares)`,
);
const COUNTED_ADULTS = phrase(
  `(${NUMERAL}|an) (?:x )?(other |more )?(?:${ADULTS})(?: (?:${PEOPLE}))?${IN_ALL}`,
);
const COMPANION = phrase(
  `(?:(?:my|our|the|his|her|their|some) )?(?:(${NUMERAL}) (?:of (?:my|our|the) )?)?${DESCRIBED}(${COMPANIONS}|${GROUPS})${AGES}${IN_ALL}|` +
    `(?:my|our|his|her|their|the|an?|1|one) ${DESCRIBED}(${ONE_COMPANION})|(${ONE_COMPANION})`,
);
/** "2a 2c" and "2ad 1ch" */
const ADULTS_AND_CHILDREN = phrase('([1-9]) (?:a|ad|adults?) (?:(?:,|plus|and) )?([1-9]) (?:c|ch|chd|k)');
const CHILD_BY_AGE = phrase(
  `(?:an?|my|our|1|one) ${AGE} (?:(?:- )?year (?:- )?old|yo)(?: (?:son|daughter|boy|girl|kid|child))?`,
);
const TIMES = phrase('x ([1-9])|([1-9]) x');
const COUNTED_OTHERWISE = /^(?:\d|bag|luggage|suitcase|week|night|day|stop)/;
/** After a companion: "and I", "is coming too". */
export const SPEAKER_FOLLOWS = phrase('(?:and|plus) (?:i(?! (?:am|was|live|have been) )|me|myself)');
export const COMES_TOO = phrase(
  '(?:(?:is|are|will be|will) )?(?:coming|come|joining|join|going|travel|travell?ing|flying|tagging) (?:along|too|with me|me)',
);
/** "Cheers mate", "partner airlines" and "are there others?" bring nobody along. */
const ALSO_NOBODY = wordSet('mate buddy bro sis friend boy girl baby boss assistant partner lover');
const IS_LISTED = leadIn('and|with|plus|for|# ,');
/** Around someone who is visited or only spoken of. */
const BEFORE_A_BYSTANDER = leadIn(
  'visit|visiting|see|seeing|meet|meeting|join|joining|(?:stay|staying|christmas|time) with|from|tell|notify|(?:talk|speak|check|discuss|discussing)(?: it| this)? (?:to|with)',
);
const AFTER_A_BYSTANDER = phrase(
  'over|here|home|(?:who )?(?:lives|works|told|said|says|recommended|suggested|(?:is|are) (?:living|working|studying|getting married))',
);
const TRAVELLING = phrase('(?:also )?(?:com|go|fly|join|tagg|travell?)ing|with|tickets?|seats?');
const AN_EVENT = phrase('wedding|funeral|emergency|reunion|event|gathering|birthday|graduation|friendly');
const AFTER_A_DAY = leadIn(`(?:\\d\\d?(?:st|nd|rd|th)?(?: of)?|in|early|mid|late) ${MONTH}`);
const FEW_SEATS = phrase('[1-9] (?:tickets?|seats?|tix)');
const COUPLES = phrase('([2-4]|two|three|four) couples|couple(?= (?:$|,|#|from |to |with |under ))');
const NOT_THE_PARTY = leadIn('[a-z]+ a|another|other|with|and|plus|the|(?:an?|the) [a-z]+');
const ME_PLUS = phrase(`me plus ([1-8]|one|two|three)(?= (?:$|,|#|from |to |in |on |under |${MONTH} ))`);
const IS_GROUP = new RegExp(`^(?:${GROUPS})$`);

export const isGroup = ({ noun = '' }: Member): boolean => IS_GROUP.test(noun);
export const isLapChild = ({ noun = '' }: Member): boolean => /^(?:infant|bab)/.test(noun);
export const isChild = ({ noun = '' }: Member): boolean =>
  /^(?:grand ?)?(?:kid|child|son|daughter|teen|toddler|tots|little|boys?$|girls?$)/.test(noun);

/** DAD is Da Nang. */
const mayBeCode = (sentence: Sentence, at: number) =>
  sentence.word(at).length === 3 &&
  (sentence.standsOut(at) ||
    sentence.isBesideRouteWord(at) ||
    [at - 1, at + 1].some((side) => sentence.word(side) === '-'));

/** "My friend Asha and I" is two people. */
function withName(sentence: Sentence, companion: Match): Match {
  const { end } = companion;
  const isNamed = sentence.isTitled(end) && sentence.match(end + 1, SPEAKER_FOLLOWS);
  return isNamed ? { ...companion, end: end + 1 } : companion;
}

type Add = (words: Stretch, member: Omit<Member, keyof Stretch>) => void;

function readTickets(sentence: Sentence, add: Add): void {
  for (const match of sentence.findAll(TICKETS)) {
    if (sentence.follows(match.start, AFTER_A_MONTH) && !sentence.follows(match.start, AFTER_A_DAY)) {
      // "June 5 flights" are on that day, where "June 2 tickets" may be either.
      if (sentence.match(match.start, FEW_SEATS))
        sentence.doubt(sentence.withLead(match, AFTER_A_MONTH), 'departure', 'party');
      continue;
    }
    // The words between the two ends belong to other readers.
    add(
      { start: match.start, end: match.start + 1 },
      { kind: 'whole', count: numberOf(match.groups[0]!), noun: 'tickets' },
    );
  }
}

function readCompanions(sentence: Sentence, add: Add): void {
  for (const match of sentence.findAll(COMPANION).map((found) => withName(sentence, found))) {
    const [count, plural, one, bare] = match.groups;
    const isAlong = sentence.match(match.end, SPEAKER_FOLLOWS) ?? sentence.match(match.end, COMES_TOO);
    const mayBeNobody = bare
      ? ALSO_NOBODY.has(bare) || mayBeCode(sentence, match.start)
      : plural === 'others' && !count;
    if (mayBeNobody && !isAlong && !sentence.follows(match.start, IS_LISTED)) continue;
    const isBystander =
      sentence.follows(match.start, BEFORE_A_BYSTANDER) || sentence.match(match.end, AFTER_A_BYSTANDER);
    // "My sister's wedding" and "a family reunion" say what the trip is for.
    const isOwner = /['’]s$/i.test(sentence.typed(match)) && !sentence.match(match.end, TRAVELLING);
    if (isBystander || isOwner || sentence.match(match.end, AN_EVENT)) sentence.take(undefined, match);
    else {
      const uncounted = plural === 'parents' ? 2 : plural ? undefined : 1;
      add(match, {
        kind: 'companion',
        count: count ? numberOf(count) : uncounted,
        noun: plural ?? one ?? bare,
        isNumbered: count !== undefined || /^(?:1|one)\b/i.test(sentence.typed(match)),
      });
    }
  }
}

/** Takes "2 adults" and "my wife" before their numbers can become days or a budget. */
export function readPartyMembers(sentence: Sentence): Member[] {
  const members: Member[] = [];
  const add: Add = (match, member) => {
    sentence.take('party', match);
    members.push({ start: match.start, end: match.end, ...member });
  };
  for (const match of sentence.findAll(ADULTS_AND_CHILDREN))
    add(match, { kind: 'whole', count: Number(match.groups[0]) + Number(match.groups[1]) });
  for (const match of sentence.findAll(COUNTED_ADULTS)) {
    const [count = '', others] = match.groups;
    add(match, { kind: others ? 'companion' : 'adults', count: numberOf(count) });
  }
  for (const match of sentence.findAll(CHILD_BY_AGE))
    add(match, { kind: 'companion', count: 1, noun: 'child', isNumbered: true });
  for (const match of sentence.findAll(WHOLE)) {
    const [group, people, we, couple] = match.groups;
    // "Not just me" gives no number.
    if (sentence.word(match.start - 1) === 'not') add(match, { kind: 'companion', noun: 'group' });
    else add(match, { kind: 'whole', count: numberOf(group ?? people ?? we ?? (couple ? '2' : '1')) });
  }
  for (const match of sentence.findAll(COUPLES)) {
    if (!sentence.follows(match.start, NOT_THE_PARTY))
      add(match, { kind: 'adults', count: 2 * numberOf(match.groups[0] ?? '1') });
  }
  for (const match of sentence.findAll(ME_PLUS))
    add(match, { kind: 'whole', count: 1 + numberOf(match.groups[0]!) });
  readTickets(sentence, add);
  readCompanions(sentence, add);
  for (const match of sentence.findAll(TIMES)) {
    // "Bags x2" and "2 x 23kg" count something else.
    const isCounted = (at: number) =>
      sentence.subjectAt(at) === 'party' || COUNTED_OTHERWISE.test(sentence.tokens[at]?.word ?? '');
    if (!isCounted(match.start - 1) && !(match.groups[1] && isCounted(match.end)))
      add(match, { kind: 'whole', count: Number(match.groups[0] ?? match.groups[1]) });
  }
  return members;
}
