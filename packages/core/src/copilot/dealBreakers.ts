import { WEEKDAY } from './calendarDates';
import { COUNT, NUMERAL, numberOf } from './counts';
import type { DraftFields, TOPIC_FIELDS } from './draft';
import { UNWANTED } from './options';
import { leadIn, phrase, type Sentence } from './sentence';

type Said = Pick<DraftFields, (typeof TOPIC_FIELDS.dealBreakers)[number]>;
type Times = Pick<Said, 'earliest_departure' | 'latest_departure'>;

const BAG = '(?:bags?|luggage|baggage|(?:suit)?cases?)';
const HOLD_WEIGHT = '(?:1[5-9]|[2-4]\\d) kgs?';
const CHECKED = `(?:checked(?: in)?|check ?(?:- )?in|hold|${HOLD_WEIGHT})`;
const BAG_ENDS = '(?: (?:(?:of )?[1-4]\\d kgs?|x [1-9]|each|included|incl|(?:to|for) check(?: in)?))*';
const NO_BAG = phrase(
  `(?:${UNWANTED}|0|zero) (?:an? |any )?(?:${CHECKED} )?${BAG}${BAG_ENDS}|` +
    `(?:just|only) (?:a )?(?:(?:hand|cabin) ${BAG}|carry (?:- )?on)|(?:(?:hand|cabin) ${BAG}|carry (?:- )?on) only`,
);
const WITH_BAG = phrase(
  `(?:(?:with|incl|inc|including|includes?|plus|and|need) (?:(?:${COUNT}) )?(?:${CHECKED} )*|(?:(?:${COUNT}) (?:x )?)?(?:${CHECKED} )+|` +
    `(?:[1-9]|one|two|three|four) )${BAG}${BAG_ENDS}|(?:with|incl|inc|plus) ${HOLD_WEIGHT}|${HOLD_WEIGHT}(?! [a-z])|${BAG} (?:included|incl|needed|required)|check(?:ing)? (?:in )?(?:${COUNT}) ${BAG}`,
);
const SELF_TRANSFER = phrase(
  `${UNWANTED} (?:a |any )?(?:self (?:- )?(?:transfers?|connect(?:ions?|ing)?)|(?:separate|split) tickets)|(?:all )?on one (?:ticket|booking)`,
);

const HOURS = `(${NUMERAL}) (?:hours?|hrs?|h)`;
const JOURNEY =
  '(?: (?:each way|long|(?:of )?(?:total )?(?:travel|flight|journey)(?: time)?|door to door|(?:in )?total(?= (?:$|,))))?';
const MAX_HOURS = phrase(
  `(?:under|below|within|max|maximum(?: of)?|at most|up to|<|(?:less|shorter) than|(?:no|not|nothing) (?:(?:more|longer) than|over)) ${HOURS}${JOURNEY}|` +
    `${HOURS} (?:or less|at most|tops|max(?! \\S*\\d| [€£$]))${JOURNEY}`,
);
const OTHER_MEASURE = phrase('\\d[\\d.]* (?:hours?|hrs?|h|minutes|mins?|km|miles|kgs?)');
const STOPOVER = '(?:layovers?|stopovers?|connections?|wait|drive|away)';
const ABOUT_A_STOPOVER = {
  before: leadIn(`${STOPOVER}(?: (?:of|is|are|should|must|be))*`),
  after: phrase(`(?:of )?${STOPOVER}|from`),
};

const CLOCK = '(\\d\\d?(?:[:.]?\\d\\d)? [ap]m|\\d\\d?:\\d\\d|0\\d{3}|noon|midday)';
const LEAVING = '(?: (?:flights?|departures?|leaving|leave|departing))*';
const FLIGHTS = '(?:flights?|departures?|starts?)';
const PARTS_OF_DAY: Record<string, Times> = {
  morning: { earliest_departure: '05:00', latest_departure: '12:00' },
  afternoon: { earliest_departure: '12:00', latest_departure: '18:00' },
  evening: { earliest_departure: '17:00' },
};
const AFTER_DAWN = '08:00';

function clockOf(words = ''): string | undefined {
  if (!/^\d/.test(words)) return '12:00';
  const [, hours = '', minutes = '00', half] = /^(\d\d?)(?:[:.]?(\d\d))?(?: ([ap])m)?$/.exec(words)!;
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? `${String(hour).padStart(2, '0')}:${minutes}` : undefined;
}

/** In order, since "not before 9am" holds "before 9am". A rule with no times leaves its words unread. */
const TIME_RULES: [RegExp, (groups: (string | undefined)[]) => Times][] = [
  [
    phrase(`(?:between |from )?(?:${CLOCK} (?:and|to|-) ${CLOCK}|(0\\d{3}) (?:and|to|-) (\\d{4}))`),
    (groups) => {
      const [first, last] = groups.filter(Boolean);
      return { earliest_departure: clockOf(first), latest_departure: clockOf(last) };
    },
  ],
  [
    phrase('(?:between (?=\\d+ and)|(?=(?:\\d|1[0-2]) -))(\\d\\d?) (?:and|-) (\\d\\d?) ([ap]m)'),
    ([a, b, half]) => {
      const isOverNoon = Number(a) % 12 > Number(b) % 12;
      return isOverNoon
        ? {}
        : { earliest_departure: clockOf(`${a} ${half}`), latest_departure: clockOf(`${b} ${half}`) };
    },
  ],
  [
    phrase(`(?:${UNWANTED}|nothing)${LEAVING} (?:before|earlier than) ${CLOCK}`),
    ([a]) => ({ earliest_departure: clockOf(a) }),
  ],
  [
    phrase(`(?:${UNWANTED}|nothing)${LEAVING} (?:after|later than) ${CLOCK}`),
    ([a]) => ({ latest_departure: clockOf(a) }),
  ],
  [
    phrase(`(?:after|from) ${CLOCK}|${CLOCK} (?:or later|onwards)`),
    ([a, b]) => ({ earliest_departure: clockOf(a ?? b) }),
  ],
  [phrase('after (\\d\\d?) h'), ([hour]) => ({ earliest_departure: clockOf(hour) })],
  [phrase('before (\\d\\d?) h'), ([hour]) => ({ latest_departure: clockOf(hour) })],
  [phrase(`(?:before|by) ${CLOCK}|${CLOCK} or earlier`), ([a, b]) => ({ latest_departure: clockOf(a ?? b) })],
  [
    phrase(
      `${UNWANTED} (?:super |very |really )?(?:dawn|early(?: morning)?) ${FLIGHTS}|${UNWANTED} early mornings`,
    ),
    () => ({ earliest_departure: AFTER_DAWN }),
  ],
  [
    phrase(
      `(?:${UNWANTED} (?:an? |in the )?|(?:early|late) (?:in the )?)(?:morning|afternoon|evening)s?|(?:morning|afternoon|evening) \\d\\d?(?::\\d\\d)?(?= (?:$|,|and |on ))|(?:at|around|about|past|to) (?:${NUMERAL})(?: o ?clock)? in the (?:morning|afternoon|evening)|(?:at |around )?${CLOCK}(?: in the (?:morning|afternoon|evening))?`,
    ),
    () => ({}),
  ],
  // These leave the day that they touch alone: "early Monday morning", "Friday after 5".
  [
    phrase(
      `(?:early|late)(?= (?:${WEEKDAY}|tomorrow) (?:morning|afternoon|evening|night) )|` +
        '(?:after|before) (?:midnight|(?:[1-9]|1[0-2])(?: o ?clock|(?= (?:$|, |under |max ))))',
    ),
    () => ({}),
  ],
  [
    phrase('(morning(?=s? \\S+ afternoon)|afternoon(?=s? \\S+ evening))s? (?:or|/) (afternoon|evening)s?'),
    ([first = '', last = '']) => ({
      ...PARTS_OF_DAY[last],
      earliest_departure: PARTS_OF_DAY[first]!.earliest_departure,
    }),
  ],
  [phrase('(?:in the )?(morning|afternoon|evening)s?'), ([part = '']) => PARTS_OF_DAY[part]!],
];
const GREETING = phrase('good (?:morning|afternoon|evening|day)');
const BARE_GREETING = phrase('(?:morning|afternoon|evening)(?= ,)');
const ARRIVING = leadIn(
  '(?:arrive|arrives|arriving|arrival|land|lands|landing|get there|be there|be in|back|home)(?: \\S+){0,5}',
);

function readTimes(sentence: Sentence): Times {
  sentence.takeAll(undefined, GREETING);
  const opening = sentence.match(0, BARE_GREETING);
  if (opening) sentence.take(undefined, opening);
  const said: Times = {};
  for (const [pattern, timesOf] of TIME_RULES) {
    for (const match of sentence.findAll(pattern)) {
      // The 6 of "May 6 - 10am" is a day, where that of "6-10am" is an hour.
      if (/^\d+ [-–]/.test(sentence.typed(match))) continue;
      sentence.take('times', match);
      const times = Object.entries(timesOf(match.groups));
      const isClear = times.length > 0 && times.every(([field, clock]) => clock && !(field in said));
      if (isClear && !sentence.follows(match.start, ARRIVING)) Object.assign(said, Object.fromEntries(times));
      else sentence.doubt(match, 'dealBreakers');
    }
  }
  return said;
}

function readMaxHours(sentence: Sentence): number | undefined {
  let hours: number | undefined;
  for (const match of sentence.takeAll('dealBreakers', MAX_HOURS)) {
    const isOtherTime =
      sentence.follows(match.start, ABOUT_A_STOPOVER.before) ||
      sentence.match(match.end, ABOUT_A_STOPOVER.after);
    if (isOtherTime || hours !== undefined) sentence.doubt(match);
    else hours = numberOf(match.groups[0] ?? match.groups[1]!);
  }
  return hours;
}

export function readDealBreakers(sentence: Sentence): Said {
  sentence.takeAll(undefined, NO_BAG);
  const said = {
    checked_bag: sentence.takeAll('dealBreakers', WITH_BAG).length > 0 || undefined,
    no_self_transfer: sentence.takeAll('dealBreakers', SELF_TRANSFER).length > 0 || undefined,
    max_hours: readMaxHours(sentence),
    ...readTimes(sentence),
  };
  for (const match of sentence.findAll(OTHER_MEASURE)) sentence.doubt(match);
  return said;
}

/** An alert's times hold for both directions, which "out Friday evening, back Sunday" does not ask for. */
export function withoutTimesOfOneLeg(sentence: Sentence, said: Said): Said {
  const isDay = (at: number) => sentence.subjectAt(at) === 'departure' || sentence.subjectAt(at) === 'return';
  const ofOneLeg = sentence
    .claimsOf('times')
    .filter((claim) => !/^(?:no|not|nothing|avoid)/i.test(sentence.typed(claim)))
    .filter(
      ({ start, end }) =>
        isDay(start - 1) || isDay(end + Number(sentence.word(end) === 'on' || sentence.word(end) === 'of')),
    );
  for (const claim of ofOneLeg) sentence.doubt(claim);
  return ofOneLeg.length > 0 ? { ...said, earliest_departure: undefined, latest_departure: undefined } : said;
}
