import { MONTH } from './calendarDates';
import { NUMERAL, numberOf } from './counts';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';
import { isJoiningWord } from './vocabulary';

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
  'wife|husband|hubby|spouse|partner|lover|missus|bestie|roommate|girlfriend|boyfriend|gf|bf|fiancee?|friend|buddy|mate|colleague|coworker|assistant|boss|' +
  'son|daughter|boy|girl|kid|child|toddler|teen|teenager|mum|mummy|mom|mommy|mother|dad|daddy|father|sister|sis|brother|bro|cousin|aunt|uncle|niece|nephew|grandma|grandpa|grandmother|grandfather|grand ?son|grand ?daughter|infant|baby';
const COMPANIONS =
  'kids|kiddos|children|childs|sons|daughters|boys|girls|teens|teenagers|toddlers|tots|grandkids|grandchildren|friends|buddies|besties|bros|lads|partners|mates|pals|' +
  'girlfriends|colleagues|coworkers|clients|employees|others|(?:other|more) (?:people|persons|passengers|travell?ers)|little ones|teammates|sisters|brothers|siblings|cousins|wives|husbands|in (?:- )?laws|parents|infants|babies';
const GROUPS = 'family|fam|team|crew|group|squad|gang';
const ADULTS = 'adults?|grown (?:- )?ups|grownups|seniors?';
const PEOPLE =
  'people|ppl|persons?|pax|passengers?|travell?ers?|individuals|guests|members|of us(?: adults)?|guys|students';
/** "2 kids (5 and 8)". A child under 2 would sit on a lap. */
const AGE = '(?:[2-9]|1[0-7])';
const AGES = `(?: (?:aged?|ages) ${AGE}(?: (?:, |and )${AGE})*| ${AGE}(?: , ${AGE})* and ${AGE})?`;
const IN_THE_GROUP = 'in (?:my|our|the) (?:group|party)';
const IN_ALL = '(?: (?:(?:in )?total|in all|altogether)(?! budget| of| price| cost))?';

const WHOLE = phrase(
  `(?:${GROUPS}|party) of (${NUMERAL})(?: (?:${PEOPLE}))?|(${NUMERAL}) (?:x )?(?:${PEOPLE}|(?:total )?${IN_THE_GROUP})(?: ${IN_THE_GROUP})?${IN_ALL}|` +
    `(?:we are|were|there are|(?:well|therell|(?:we|there) will|were (?:gonna|going to)) be) (${NUMERAL})(?= (?:$|,|and |we |in total ))|` +
    `(both of us|as a couple|(?:a )?couple (?:of )?adults|for a couple(?= (?:$|,|#|from |to |in |under )))|(solo|alone|(?:just|only) (?:me|myself)(?! and| with| plus| ,? ?my)|by myself|on my own)`,
);
const TICKETS = phrase(
  `(${NUMERAL}) (?:x )?(?:(?:#|flight|plane|airline|air|cheap|return|business|refundable|[a-z]+ airlines) ){0,6}(?:tickets?|seats?|tix|flights|returns|singles|fares)`,
);
const COUNTED_ADULTS = phrase(`(${NUMERAL}|an) (other |more )?(?:${ADULTS})(?: (?:${PEOPLE}))?${IN_ALL}`);
const COMPANION = phrase(
  `(?:(?:my|our|the|his|her|their|some) )?(?:(${NUMERAL}) (?:of (?:my|our|the) )?)?${DESCRIBED}(${COMPANIONS}|${GROUPS})${AGES}${IN_ALL}|` +
    `(?:my|our|his|her|their|the|an?|1|one) ${DESCRIBED}(${ONE_COMPANION})|(${ONE_COMPANION})`,
);
/** "2a 2c" and "2ad 1ch" */
const ADULTS_AND_CHILDREN = phrase('([1-9]) (?:a|ad|adt) (?:(?:,|plus|and) )?([1-9]) (?:c|ch|chd|k)');
const TIMES = phrase('x ([1-9])|([1-9]) x');
const COUNTED_OTHERWISE = /^(?:\d|bag|luggage|suitcase|week|night|day|stop)/;
/** After a companion: "and I", "is coming too". */
export const SPEAKER_FOLLOWS = phrase('(?:and|plus) (?:i(?! (?:am|was|live|have been) )|me|myself)');
export const COMES_TOO = phrase(
  '(?:(?:is|are|will be|will) )?(?:coming|come|joining|join|going|travel|travell?ing|flying|tagging) (?:along|too|with me|me)',
);
const IS_LISTED = leadIn('and|with|plus|for|# ,');
/** Around someone who is visited or only spoken of. */
const BEFORE_A_BYSTANDER = leadIn(
  'visit|visiting|see|seeing|meet|meeting|join|joining|(?:stay|staying|christmas|time) with|from|tell|notify',
);
const AFTER_A_BYSTANDER = phrase(
  'over|here|home|(?:who )?(?:lives|works|told|said|says|recommended|suggested|(?:is|are) (?:living|working|studying|getting married))',
);
const AFTER_A_MONTH = leadIn(MONTH);
const IS_GROUP = new RegExp(`^(?:${GROUPS})$`);

export const isGroup = ({ noun = '' }: Member): boolean => IS_GROUP.test(noun);
export const isLapChild = ({ noun = '' }: Member): boolean => /^(?:infant|bab)/.test(noun);
export const isChild = ({ noun = '' }: Member): boolean =>
  /^(?:grand ?)?(?:kid|child|son|daughter|teen|toddler|tots|little|boys?$|girls?$)/.test(noun);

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
    // "Not just me" gives no number.
    if (sentence.word(match.start - 1) === 'not') add(match, { kind: 'companion', noun: 'group' });
    else add(match, { kind: 'whole', count: numberOf(group ?? people ?? we ?? (couple ? '2' : '1')) });
  }
  for (const match of sentence.findAll(TICKETS)) {
    // "June 5 tickets" are for that day. The words between the two ends belong to other readers.
    if (sentence.follows(match.start, AFTER_A_MONTH)) continue;
    add(
      { start: match.start, end: match.start + 1 },
      { kind: 'whole', count: numberOf(match.groups[0]!), noun: 'tickets' },
    );
  }
  for (const match of sentence.findAll(COMPANION)) {
    const [count, plural, one, bare] = match.groups;
    const isAlong = sentence.match(match.end, SPEAKER_FOLLOWS) ?? sentence.match(match.end, COMES_TOO);
    // "Are there others?" asks about flights.
    const mayBeNobody = bare ?? (plural === 'others' && !count);
    if (mayBeNobody && !isAlong && !sentence.follows(match.start, IS_LISTED)) continue;
    const isBystander =
      sentence.follows(match.start, BEFORE_A_BYSTANDER) || sentence.match(match.end, AFTER_A_BYSTANDER);
    // "Family" describes the trip in "a family wedding".
    const isDescription =
      plural === 'family' &&
      !isJoiningWord(sentence.word(match.end)) &&
      !/^(?:trip|vacation|holiday)$/.test(sentence.word(match.end));
    if (isBystander || isDescription) sentence.take(undefined, match);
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
  for (const match of sentence.findAll(TIMES)) {
    // "Bags x2" and "2 x 23kg" count something else.
    const isCounted = (at: number) =>
      sentence.subjectAt(at) === 'party' || COUNTED_OTHERWISE.test(sentence.tokens[at]?.word ?? '');
    if (!isCounted(match.start - 1) && !(match.groups[1] && isCounted(match.end)))
      add(match, { kind: 'whole', count: Number(match.groups[0] ?? match.groups[1]) });
  }
  return members.sort((a, b) => a.start - b.start);
}
