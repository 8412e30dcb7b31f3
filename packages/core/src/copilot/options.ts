import type { Cabin, StopLimit } from '../trips';
import { COUNT } from './counts';
import { leadIn, phrase, type Sentence } from './sentence';

const STOP = '(?:stop (?:- )?overs?|stops?|stopovers?|layovers?|connections?|changes?|transfers?)';
const DIRECT = '(?:direct|directly|nonstop|non (?:- )?stop)';
const AT_MOST = '(?:max|maximum(?: of)?|at most|up to|no more than|not more than|only|<)';
const UNWANTED = '(?:no|not|without|avoid|avoiding|(?:dont|do not) want|hate)';

/** In order: "doesn't have to be direct" and "direct or one stop" both hold "direct". */
const STOP_PHRASES: [StopLimit | undefined, RegExp][] = [
  ['one', phrase(`(?:less|fewer) than (?:2|two) ${STOP}`)],
  [
    'one',
    phrase(
      `(?:(?:${DIRECT}|0) (?:or|-|/|to) (?:with )?)?(?:${AT_MOST} )?(?:1|one|single) (?:- )?(?:short )?${STOP}`,
    ),
  ],
  // The form has no such limit, and neither of its others would be true to it.
  [undefined, phrase(`(?:${AT_MOST} )?(?:[2-4]|two|three) (?:- )?${STOP}`)],
  ['any', phrase(`any (?:number of |amount of )?${STOP}`)],
  ['any', phrase(`(?:(?:dont|do not) (?:mind|care about)|(?:ok|okay|fine|happy) with) (?:a |the )?${STOP}`)],
  ['any', phrase(`(?:(?:doesnt|does not|dont|no) (?:have|need)(?: to be| for)?|not necessarily) ${DIRECT}`)],
  ['direct', phrase(`(?:${UNWANTED}|0|zero) (?:any )?(?:${STOP}|connecting flights)`)],
  [
    'any',
    phrase(
      `${STOP} (?:are |is )?(?:ok|okay|fine|allowed|dont matter|no problem)|${DIRECT} or (?:not|indirect)|indirect`,
    ),
  ],
  [undefined, phrase(`(?:not|non) (?:- )?${DIRECT}`)],
  ['direct', phrase(DIRECT)],
];

export function readStops(sentence: Sentence): StopLimit | undefined {
  const said = STOP_PHRASES.filter(([, pattern]) => sentence.takeAll(pattern).length > 0);
  return said[0]?.[0];
}

const CABIN_PHRASES: [Cabin, RegExp][] = [
  [
    'premium_economy',
    phrase('(?:premium|prem) (?:- )?(?:economy|econ|eco)(?: class)?|economy (?:plus|premium)|premium'),
  ],
  ['business', phrase('(?:business|biz|buisness) (?:- )?(?:class|cabin|seats?)')],
  ['first', phrase('(?:first|1st) (?:- )?(?:class|cabin)')],
  ['economy', phrase('(?:economy|econ|eco|coach)(?: class)?')],
  ['business', phrase('(?:business|biz)(?! (?:trip|travel|meeting|conference|partner) )')],
  ['first', phrase('first(?= (?:$|#|,|from |to |under |for |please |on |in ))')],
];
const REFUSED = leadIn(`${UNWANTED}(?: in)?`);
/** "On business" and "my first" are about the trip. */
const NOT_A_CABIN = leadIn('on|for|my|our|the|at');

export function readCabin(sentence: Sentence): Cabin | undefined {
  let said: Cabin | undefined;
  for (const [cabin, pattern] of CABIN_PHRASES) {
    for (const match of sentence.findAll(pattern)) {
      const isEverydayWord = match.end - match.start === 1 && (cabin === 'business' || cabin === 'first');
      if (isEverydayWord && sentence.follows(match.start, NOT_A_CABIN)) continue;
      if (!sentence.follows(match.start, REFUSED)) said ??= cabin;
      sentence.take(match);
    }
  }
  return said;
}

const OTHER_COUNT = phrase(
  `(?:${COUNT}) (?:adults?|people|persons|pax|passengers?|travell?ers?|kids?|children|child|of us|` +
    '(?:checked )?bags?|kg|km|miles|hours?|hrs?|h)|\\d\\d?(?:[:.]\\d\\d)? [ap]m|(?:one|1) (?:- )?way',
);

/** Takes "2 adults" and "9 am" out of the way, so that they become no day or budget. */
export function skipOtherCounts(sentence: Sentence): void {
  sentence.takeAll(OTHER_COUNT);
}
