import { describe } from 'vitest';
import { reads } from './testing/reads';

describe('small talk does not stop a save', () => {
  reads(`
    my exams are over, to Lisbon in May | > LIS | 05-01..05-31
    I am burnt out. Dublin to Faro | DUB > FAO
    hiiii, sooo, to Lisbon | > LIS
    I forgot to explain, to Lisbon | > LIS
    to Lisbon, no preference about airlines | > LIS
    can you check Lisbon first | > LIS
  `);
});

describe('a wish in plain English does', () => {
  reads(`
    to Lisbon, quiet engines | > LIS | ~engines
    to Lisbon, I must sleep | > LIS | ~sleep
    to Lisbon, I am blind | > LIS | ~blind
    to Lisbon, my lawyer is coming | > LIS | ~lawyer
    to Lisbon, I trust Breeze | > LIS | ~Breeze
    to Lisbon, i like spirit | > LIS | ~spirit
    to Lisbon june vueling | > LIS | 06-01..06-30 | ~vueling
    to Lisbon, no basic economy | > LIS | economy | ~basic
    10 june pm | 06-10 | ~pm
    mid week in March | 03-01..03-31 | ~mid week
  `);
});

describe('an English word beside a field is reported, and empties only a field that it can change', () => {
  reads(`
    to Lisbon tomorrow honest | > LIS | ~tomorrow honest | !departure
    to Lisbon honest | > LIS | ~honest
    our booking comprises 4 adults | x4 | ~comprises
  `);
});

describe('a slip in a word that sets a field', () => {
  reads(`
    dirct flihgts to lisbon in agust | > LIS | 08-01..08-31 | direct
    dublin to faro retrun 5-9 may undr 400 | DUB > FAO | 05-05 | back 05-09 | 400
    next wendesday | 01-13
    in juen | 06-01..06-30
    to Augusta | > AGS
    to Lisbon, says Jane | > LIS | ~Jane
  `);
});

describe('shorthand', () => {
  reads(`
    dep 3 jun ret 28 jun | 06-03 | back 06-28
    lhr-sin dep: 03 Mar 27 ret: 17 Mar 27 | LHR > SIN | 03-03 | back 03-17
    march '28 | 2028-03-01..2028-03-31
    march next yr | 2028-03-01..2028-03-31
    1.5.-8.5. | 05-01..05-08
    12.3-15.3 | 03-12..03-15
    edi-ams wkend in march | EDI > AMS | 03-01..03-31 | on 5 | 2n
    la to vegas sat | LAX > LAS | 01-09
    22 jan after 18h | 01-22 | times 18:00..
    £100 e/w | 200 GBP | !return
    1 checked bag 23kg nov | 11-01..11-30 | bag
    w/ 30kg | bag
    2 x 23kg bags | bag
    ldn to melb | LHR+ > MEL+
  `);
});

describe('a party in figures', () => {
  reads(`
    lgw to faro x2 | LGW > FAO | x2
    2x dublin to faro | DUB > FAO | x2
    2a 2c | x4
    2 adults 2 children (5 and 8) | x4
    with 4 other people | x5
    me my wife and 2 kids | x4
    1 child ticket and 1 adult ticket | x2
    I have a friend tagging along | x2
    with a bag x2 | bag
  `);
});

describe('dates that speak of each other', () => {
  reads(`
    next week, on the 14th | 01-14
    round trip for April 12 and April 15 | 04-12 | back 04-15
    round trip between April 12 and April 15 | 04-12..04-15 | !return
    round trip, with the return flight on the 11th | back 01-11
    a round trip. I need a return flight on the 11th | back 01-11
    11 to 28 May or somewhere around there | 05-11..05-28
    coming home March 14 | back 03-14
    8 May or soon after | 05-08..
    on the 8th, but this may change | 01-08
    to Lisbon valentines weekend | > LIS | ~valentines weekend | !departure
  `);
});

describe('a place among other words', () => {
  reads(`
    bos-sfo red eye | BOS > SFO | ~red eye
    south London to Faro | LHR+ > FAO
    I have to be in Kabul on 6 May | > KBL | 05-06
    off to Brazil. Get me to Lisbon | > LIS | ~Brazil
    from Leeds, what is there in leon | LBA > BJX
    I can't leave from Paris | ~can't leave from Paris
    I can't do Osaka | ~can't do Osaka
  `);
});

describe('a place that is put forward, or set aside, with no "to"', () => {
  reads(`
    how about Kobe in May | > UKB | 05-01..05-31
    what can you offer in Lisbon | > LIS
    Madrid is too hot, what about Lisbon | > LIS | ~Madrid
    Madrid was fun. Now to Lisbon | > LIS | ~Madrid
    I don't want to go to Madrid, fly me to Lisbon | > LIS | ~don't want to go to Madrid
    I'll be in Dublin, so from there please | DUB >
    we go to college in Dublin | DUB > | !party
    Eugene wants to go to Rome | > FCO+ | ~Eugene
    to Spain to Madrid | > MAD
    to Dublin to Faro | DUB > FAO
    Leeds to Dublin to Faro | LBA > | ~Dublin to Faro | !destination
    how bout Kabul to... Faro | KBL > FAO
    from belo horizonte | CNF >
  `);
});

describe('days and times among other words', () => {
  reads(`
    out on 3 May, and we'd be back 9 May, 2 adults | 05-03 | back 05-09 | x2
    on 3 May or I lose my deposit | 05-03
    I'd start on the 8th | 01-08
    next Friday, 15 January | 01-15
    from Monday 3 to May 9 | 05-03..05-09
    May 3 to the 9th or 10th | 05-03..05-10
    may 9 th | 05-09
    staying until 9 May | back 05-09
    I must be back in town on 9 May | back 05-09
    3 May, returning the day after | 05-03 | 1n
    shorter than 5 days | ~shorter than 5 days | !return
    between 6 and 9 pm | times 18:00..21:00
    after 630 pm | times 18:30..
    early in the morning | ~early in the morning | !dealBreakers
  `);
});

describe('an amount among other words', () => {
  reads(`
    I can stretch my budget by £50 | ~budget by £50
    flight BA 2490 | ~BA 2490
    I cannot spend over 300 | 300
  `);
});
