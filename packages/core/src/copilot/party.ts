import { MAX_PASSENGERS } from '../trips';
import { NUMERAL, numberOf } from './counts';
import { COMES_TOO, isChild, isGroup, isLapChild, SPEAKER_FOLLOWS, type Member } from './partyMembers';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';
import { isJoiningWord } from './vocabulary';

/** Members that are named together: "2 adults, a teenager and 2 kids". */
interface List extends Stretch {
  members: Member[];
}

// As typed, since "we're", "we'll" and "US" fold into other words.
const WE = /^(?:[Ww][Ee](?:['’]\w+|ve)?|[Oo]ur|OUR|us)$/;
const IS_THE_COUNTRY = /^us ?(?:\$|dollars|air|\d{3})/;
const I = /^(?:i|im|id|ill|ive|me|my|myself)$/;
const BROUGHT = leadIn('(?:with|take|taking|bring|bringing|plus)(?: an?)?');
const SPEAKER_LEADS = leadIn('(?:me|myself|i) (?:and|plus|with)(?: an?)?');
const SPEAKER_IS_LISTED = leadIn('(?:me|myself|i) ,');
const SPEAKER_IS_EXTRA = phrase(
  '(?:, )?(?:(?:[a-z]+ ){0,2}(?:with|joining)|and|plus|besides|excluding|not (?:including|counting)|apart from|other than|as well as) (?:me|myself)|' +
    'and i(?= (?:$|,|#|are |to |from ))',
);
const A_GROUP_OF_FRIENDS = new RegExp(`^(?:${NUMERAL}) (?:friends|mates|lads|blokes|girls|ladies)$`, 'i');
const HAS = leadIn('have|got');
const COUNTS_EVERYONE = /\b(?:total|all|altogether|us|in (?:my|our|the))\b/i;
const SPEAKER_IS_COUNTED = phrase(
  '(?:, )?(?:(?:including|incl|counting) (?:me|myself)|(?:with )?(?:me|myself) included)',
);
const LIST_LINK = /^(?:tickets? ?)?(?:(?:and )?(?:i|me|myself) )?(?:,|and|, and|plus|with)?$/;
const ADDS = /^(?:and|plus|with)$/;
const FOR_A_NUMBER = phrase(`for (${NUMERAL})`);

const isWe = (sentence: Sentence, at: number) =>
  WE.test(sentence.tokens[at]?.typed ?? '') &&
  sentence.tokens[at - 1]?.word !== 'the' &&
  !IS_THE_COUNTRY.test(sentence.typed({ start: at, end: at + 2 }));

export const speaksForSeveral = (sentence: Sentence): boolean =>
  sentence.tokens.some(({ word }, at) => isWe(sentence, at) || word === 'honeymoon');

/** Whether "I" or "we" was said last before `start`. */
function speakerBefore(sentence: Sentence, start: number): 'I' | 'we' | undefined {
  for (let at = start - 1; at >= 0; at--) {
    if (isWe(sentence, at)) return 'we';
    if (I.test(sentence.tokens[at]!.word)) return 'I';
  }
  return undefined;
}

/** "For me and my son. My son loves it" starts afresh, where "2 adults. 2 kids" goes on. */
const startsAfresh = (sentence: Sentence, list: List, member: Member) =>
  sentence.isFullStop(list.end) && isCompanion(member) && !member.isNumbered;

function listsOf(sentence: Sentence, members: Member[]): List[] {
  const lists: List[] = [];
  for (const member of members) {
    const { start, end } = member;
    const list = lists[lists.length - 1];
    const isNext =
      list &&
      !startsAfresh(sentence, list, member) &&
      LIST_LINK.test(sentence.wordsOf({ start: list.end, end: start }).join(' '));
    // "2 adults to Rome with a child"
    const isTheirChild =
      isChild(member) && ADDS.test(sentence.word(start - 1)) && list?.members.every(isAdults);
    if (list && (isNext || isTheirChild)) {
      list.members.push(member);
      list.end = end;
    } else lists.push({ start, end, members: [member] });
  }
  return lists;
}

const isAdults = ({ kind }: Member) => kind === 'adults';
const isCompanion = ({ kind }: Member) => kind === 'companion';
const sumOf = (members: Member[]) => members.reduce((sum, { count }) => sum + (count ?? NaN), 0);

/** "Family of 4, 2 adults and 2 kids" agrees with itself, where "2 people, 1 child" may be two or three. */
function holdsTheRest(sentence: Sentence, whole: Member, { members }: List): boolean {
  const size = whole.count!;
  const rest = members.filter((member) => member !== whole);
  const isAdded = (member: Member | undefined) =>
    member !== undefined && member !== members[0] && ADDS.test(sentence.word(member.start - 1));
  if (isAdded(whole) || isAdded(members[members.indexOf(whole) + 1])) return false;
  const counted = sumOf(rest.filter(({ count }) => count));
  if (!rest.every(isCompanion)) return counted === size;
  return whole === members[0] ? counted + 1 === size && !rest.every(isChild) : counted < size;
}

/** The size of a list that holds a figure for the adults, or for everyone. NaN if it can be taken two ways. */
function statedSize(sentence: Sentence, list: List): number {
  const { start, end, members } = list;
  const whole = members.find(({ kind }) => kind === 'whole');
  if (whole && members.length > 1) return holdsTheRest(sentence, whole, list) ? whole.count! : NaN;
  // "With my family, 2 adults and 2 kids"
  if (isGroup(members[0]!) && sentence.word(members[0]!.end) === ',') return sumOf(members.slice(1));
  if (whole?.noun === 'tickets' || sentence.match(end, SPEAKER_IS_COUNTED)) return sumOf(members);
  const isSpeakerExtra = members.some((member) => sentence.match(member.end, SPEAKER_IS_EXTRA));
  if (isSpeakerExtra || sentence.follows(start, SPEAKER_LEADS)) return sumOf(members) + 1;
  // "I'm flying with 4 people" is said for four as often as for five.
  const mayLackSpeaker = sentence.follows(start, BROUGHT) && !COUNTS_EVERYONE.test(sentence.typed(list));
  return mayLackSpeaker && (speakerBefore(sentence, start) || !members.some(isChild)) ? NaN : sumOf(members);
}

/** "Me and my wife", "the kids and I". "I have 3 kids and I need a break" lists nobody. */
const namesSpeaker = (sentence: Sentence, { start, members }: List) =>
  sentence.follows(start, SPEAKER_LEADS) ||
  sentence.follows(start, SPEAKER_IS_LISTED) ||
  (sentence.word(start - 1) === 'me' && sentence.tokens[start]!.word === 'my') ||
  (!sentence.follows(start, HAS) && members.some(({ end }) => sentence.match(end, SPEAKER_FOLLOWS)));

/** "Ibiza, 4 friends": where nobody speaks of themselves, there is no one to add. */
const isWholeGroup = (sentence: Sentence, member: Member) =>
  A_GROUP_OF_FRIENDS.test(sentence.typed(member)) &&
  !sentence.follows(member.start, BROUGHT) &&
  !speakerBefore(sentence, sentence.length);

/** How many a list comes to: NaN if it does not say, and nothing if it may not be travelling. */
function sizeOf(sentence: Sentence, list: List, isSpeakerNamed: boolean): number | undefined {
  const { start, end, members } = list;
  if (!members.every(isCompanion)) return statedSize(sentence, list);
  if (namesSpeaker(sentence, list)) return sumOf(members) + 1;
  if (!sentence.follows(start, BROUGHT) && !sentence.match(end, COMES_TOO)) return undefined;
  // "We are taking my mum", "with our son" and "with 2 kids" do not say how many adults bring them.
  const owner = speakerBefore(sentence, start + 1);
  const hasOneAdult =
    speakerBefore(sentence, start) !== 'we' && (owner ? owner === 'I' : !members.every(isChild));
  return hasOneAdult || isSpeakerNamed ? sumOf(members) + 1 : NaN;
}

/** "For 2" counts only now, when the dates and the budget have left it. */
function readBareNumbers(sentence: Sentence): Member[] {
  return sentence.findAll(FOR_A_NUMBER).flatMap(({ start, end, groups }): Member[] => {
    const count = numberOf(groups[0]!);
    if (count < 1 || count > MAX_PASSENGERS || !isJoiningWord(sentence.word(end))) return [];
    sentence.take('party', { start, end });
    return [{ start, end, kind: 'whole', count }];
  });
}

/** Whether someone who is mentioned with no number is among those that were counted. */
function isAmong(member: Member, counted: Member[]): boolean {
  if (member.isNumbered || !isCompanion(member)) return false;
  if (isGroup(member) || counted.some(({ kind }) => kind === 'whole')) return true;
  return counted.some((one) => (isChild(member) ? isChild(one) : isAdults(one) || one.noun === member.noun));
}

/** The number of travellers. Where it is not certain, the party is left in doubt. */
export function countParty(sentence: Sentence, named: Member[]): number | undefined {
  const members = [...named, ...readBareNumbers(sentence)].sort((a, b) => a.start - b.start);
  if (members.length === 1 && isWholeGroup(sentence, members[0]!)) return members[0]!.count;
  const lists = listsOf(sentence, members);
  const isSpeakerNamed = lists.some((list) => namesSpeaker(sentence, list));
  const sized = lists.map((list) => ({ ...list, size: sizeOf(sentence, list, isSpeakerNamed) }));
  const counted = sized.flatMap((list) => (list.size ? list.members : []));
  // "My husband and I want to take our 3 kids" names each of them once.
  const addsUp =
    counted.length > 0 &&
    counted.every(isCompanion) &&
    new Set(counted.map(({ noun }) => noun)).size === counted.length;
  const sizes = new Set(addsUp ? [sumOf(counted) + 1] : sized.map(({ size }) => size).filter(Boolean));
  const [size] = sizes;

  const others = members.filter((member) => !counted.includes(member));
  const hasStray = others.some((member) => !isAmong(member, counted) || (member.count ?? 1) >= (size ?? 0));
  if (sizes.size > 1 || hasStray || members.some(isLapChild)) sentence.doubtAll('party');
  return size;
}
