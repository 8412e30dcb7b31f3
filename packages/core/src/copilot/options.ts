import type { Cabin, StopLimit } from '../trips';
import { leadIn, phrase, type Match, type Sentence } from './sentence';

const STOP = '(?:stop (?:- )?overs?|stops?|stopovers?|layovers?|connections?|changes?|transfers?)';
const DIRECT = '(?:direct|directly|nonstop|non (?:- )?stop)';
const AT_MOST = '(?:max|maximum(?: of)?|at most|up to|no more than|not more than|only|<)';
const LIMIT_ENDS = '(?: (?:or (?:less|fewer)|at most|each way))*';
export const UNWANTED = '(?:no|not|without|avoid|avoiding|(?:dont|do not) (?:want|need)|hate)';

/** In order: "doesn't have to be direct" and "direct or one stop" both hold "direct". */
const STOP_PHRASES: [StopLimit | undefined, RegExp][] = [
  ['one', phrase(`(?:less|fewer) than (?:2|two) ${STOP}`)],
  // An alert has no such limits, and neither of its others would be true to them.
  [
    undefined,
    phrase(`(?:(?:1|one) (?:or|-|to) )?(?:${AT_MOST} )?(?:[2-4]|two|three) (?:- )?${STOP}${LIMIT_ENDS}`),
  ],
  [undefined, phrase(`at least (?:1|one) ${STOP}`)],
  [
    'one',
    phrase(
      `(?:(?:${DIRECT}|0) (?:or|-|/|to) (?:with )?)?(?:${AT_MOST} )?(?:1|one|single) (?:- )?(?:short )?${STOP}(?: or ${DIRECT})?${LIMIT_ENDS}`,
    ),
  ],
  ['any', phrase(`any (?:number of |amount of )?${STOP}`)],
  ['any', phrase(`(?:(?:dont|do not) (?:mind|care about)|(?:ok|okay|fine|happy) with) (?:a |the )?${STOP}`)],
  ['any', phrase(`(?:(?:doesnt|does not|dont|no) (?:have|need)(?: to be| for)?|not necessarily) ${DIRECT}`)],
  ['direct', phrase(`(?:${UNWANTED}|0|zero) (?:any |a )?(?:${STOP}|connecting flights)`)],
  [
    'any',
    phrase(
      `(?:${STOP}|connecting flights) (?:are |is )?(?:ok|okay|fine|allowed|dont matter|no problem)|` +
        `${DIRECT} or (?:not|indirect|connecting)|${DIRECT} not (?:needed|required|necessary|essential)|indirect`,
    ),
  ],
  [undefined, phrase(`(?:not|non) (?:- )?${DIRECT}`)],
  ['direct', phrase(`${DIRECT}(?: each way| both ways)?`)],
];

/** "Direct, or one stop at most" allows one stop, so the first phrase of the list that is found decides. */
export function readStops(sentence: Sentence): StopLimit | undefined {
  let said: StopLimit | undefined;
  for (const [limit, pattern] of STOP_PHRASES) {
    for (const match of sentence.takeAll('stops', pattern)) {
      if (limit) said ??= limit;
      else sentence.doubt(match, 'stops');
    }
  }
  return said;
}

const BUSINESS = '(?:bu[is]{1,4}ne?s{1,2}|biz)';
const ECONOMY = '(?:econ[oa]my|econmy|econ|eco)';
const CABIN_PHRASES: [Cabin, RegExp][] = [
  [
    'premium_economy',
    phrase(`premium (?:- )?${ECONOMY}(?: class)?|economy (?:plus|premium)|premium(?: class)?`),
  ],
  ['business', phrase(`${BUSINESS} (?:- )?(?:class?|cabin)`)],
  ['first', phrase('(?:first|1st) (?:- )?(?:class|cabin)')],
  ['economy', phrase(`(?:${ECONOMY}|coach)(?: (?:- )?class)?|main cabin`)],
];
const ANY_CABIN = phrase(
  '(?:any(?: (?:type|kind) of)?|whatever|not particular about(?: the)?|(?:dont|do not)(?: really)? (?:care|mind)(?: about)?(?: the| which| what)?|no preference (?:about|on|for|of)(?: the| which| what)?) (?:ticket |seating |seat |flight )?(?:class|classes|cabin)|' +
    '(?:class|cabin) (?:doesnt|does not) matter',
);
const REFUSED = leadIn(`(?:${UNWANTED}|anything but|except)(?: to)?(?: fly| travel)?(?: in)?`);
const LONE_BUSINESS = phrase(BUSINESS);
const IN_FIRST = phrase(
  '(?:in|or|fly|flying) first(?= (?:$|#|,|from |to |under |for |please |or ))|first(?= or #)',
);
/** "To Rome first" may be a cabin, or the first of two trips. */
const LONE_FIRST = phrase('first(?= (?:$|#|,|seats?|tickets?|fares?|from|to|under|please))');
/** "Check Rome first" */
const LOOKED_AT = leadIn('(?:check|try|look|looking|see)(?: [a-z]+){1,5}');
/** "On business" and "a business trip" are about the journey's purpose. */
const BEFORE_A_PURPOSE = leadIn('on|for|my|our|the|some|have|of|do|doing|important');
const PURPOSE_GOES_ON = phrase('trips?|travel|meetings?|conference|partners?|event|deal|purposes|reasons');
const CABIN_GOES_ON = phrase(
  '$|#|,|-|/|or|from|to|under|below|max|for|in|on|with|please|only|flights?|fares?|tickets?|seats?|return',
);

/** Two cabins are a choice that an alert cannot hold, and a refused cabin alone names none. */
function soleCabin(sentence: Sentence, found: [Cabin, Match][], known?: Cabin): Cabin | undefined {
  let said = known;
  for (const [cabin, match] of found) {
    const whole = sentence.withLead(match, REFUSED);
    sentence.take('cabin', whole);
    if (whole.start < match.start) continue;
    if (said && said !== cabin) sentence.doubtAll('cabin');
    said ??= cabin;
  }
  return said;
}

export function readCabin(sentence: Sentence): Cabin | undefined {
  sentence.takeAll(undefined, ANY_CABIN);
  let said: Cabin | undefined;
  for (const [cabin, pattern] of CABIN_PHRASES) {
    said = soleCabin(
      sentence,
      sentence.findAll(pattern).map((match) => [cabin, match]),
      said,
    );
  }
  return said;
}

/** "Business" and "first" with no "class", once the dates have taken their own "first". */
export function readLoneCabin(sentence: Sentence, known: Cabin | undefined): Cabin | undefined {
  const business = sentence
    .findAll(LONE_BUSINESS)
    .filter(
      ({ start, end }) => !sentence.follows(start, BEFORE_A_PURPOSE) && sentence.match(end, CABIN_GOES_ON),
    );
  const found = [
    ...business.map((match): [Cabin, Match] => ['business', match]),
    ...sentence.findAll(IN_FIRST).map((match): [Cabin, Match] => ['first', match]),
  ];
  const said = soleCabin(sentence, found, known);
  for (const match of sentence.findAll(LONE_FIRST)) {
    const opensClause = match.start === 0 || /^(?:but|and|at|so)$/.test(sentence.word(match.start - 1));
    const isInTurn = sentence.follows(match.start, LOOKED_AT);
    if (!opensClause && !isInTurn && !sentence.follows(match.start, BEFORE_A_PURPOSE))
      sentence.doubt(match, 'cabin');
  }
  for (const match of sentence.findAll(LONE_BUSINESS)) {
    const isPurpose =
      sentence.follows(match.start, BEFORE_A_PURPOSE) || sentence.match(match.end, PURPOSE_GOES_ON);
    if (!isPurpose) sentence.doubt(match, 'cabin');
  }
  if (!said && sentence.claimsOf('cabin').length > 0) sentence.doubtAll('cabin');
  return said;
}

const ONE_WAY = phrase(
  '(?:one|1) (?:- )?way|oneway|ow|single(?= (?:tickets?|fares?|flights?|to|from|on|in|under|,|#|\\d\\S*|$))|no return(?: flight| ticket| needed)?',
);
const ROUND_TRIP = phrase(
  'round (?:- )?trips?|roundtrips?|rt|(?:two|2) (?:- )?way|both ways|back and forth|there and back|to and fro|up and down(?= (?:tickets?|flights?|fares?) )|aller (?:- )?return|ida y vuelta',
);

/** Whether the sentence asks for a return, where it says so in words that have no other use. */
export function readTicketKind(sentence: Sentence): boolean | undefined {
  const isOneWay = sentence.takeAll('ticket', ONE_WAY).length > 0;
  const isReturn = sentence.takeAll('ticket', ROUND_TRIP).length > 0;
  if (isOneWay && isReturn) for (const claim of sentence.claimsOf('ticket')) sentence.doubt(claim, 'return');
  return isOneWay || isReturn ? isReturn : undefined;
}
