import { describe, expect, it } from 'vitest';
import { parseSentence } from './index';
import { reads, TODAY } from './testing/reads';

describe('a date is read whole or not at all', () => {
  reads(`
    Good Friday back Easter Monday | 03-26 | back 03-29
    Easter Sunday 2038 | 2038-04-25
    on April twenty first | 04-21
    on 8th of this month | 01-08
    in March, on the 8th | 03-08
    next year in March | 2028-03-01..2028-03-31
    first Friday in May | 05-07
    June, July or August | 06-01..08-31
    Sunday the 7th | 02-07
    Black Friday | ~Black Friday | !departure
    over Easter weekend | ~Easter weekend | !departure
    July 4th weekend | ~July 4th weekend | !departure
    I can't leave until 12 September | 09-12..
    between yesterday and the 24th | ~yesterday and the 24th | !departure
    this Friday night | 01-08 | ~night
    before the end of March | 01-06..03-31
    1st two wks of May | 05-01..05-14
    school hols in July | ~school hols in July | !departure
    the May long weekend | ~May long weekend | !departure !return
    I'm getting married next week | ~next week
    9th to 17th | 01-09..01-17
    Feb half term | ~Feb half term | !departure
    half term, 13-21 Feb | 02-13..02-21
    the week before 5 May | ~week before 5 May | !departure
    a week on Friday | ~a week on Friday | !departure
    in 3 months | ~in 3 months | !departure
    June or August | ~June or August | !departure
    Friday 13 March | ~Friday 13 March | !departure
    in July except the 14th | ~July except the 14th | !departure
    in July but not the first week | ~July ~first week | !departure
    5 May, 9 June | ~5 May, 9 June | !departure
  `);
});

describe('a return is never lost, nor taken for the way out', () => {
  reads(`
    I want to return on March 14th | back 03-14
    return flights 10-17 July | 07-10 | back 07-17
    the return flight will be the 13th | back 01-13
    with a March 14th return | back 03-14
    6-13 March r/t | 03-06 | back 03-13
    round trip in June | 06-01..06-30 | !return
    3 May return | 05-03 | !return
    return 14 March | ~14 March | !departure !return
    5 May back 03/04 | 05-05 | ~back 03/04 | !return
    at least a week in May | 05-01..05-31 | ~at least a week | !return
    a long weekend in May | 05-01..05-31 | ~long weekend | !return
    one way, for a week | ~a week | !return
  `);
});

describe('stays and weekdays', () => {
  reads(`
    in July for a week | 07-01..07-31 | 7n
    for a week and a half | 10-11n
    7-10 nights | 7-10n
    a week or two | 7-14n
    a 5 day trip | 5n
    5D4N | 4n
    week long trips w/c 10 May | 05-10..05-16 | 7n
    any Sat in Feb, back Tues | 02-01..02-28 | on 6 | 3n
    cheapest week in Crete | > HER CHQ | ~week in | !return
    up to 10 nights | 1-10n
    any weekend in May | 05-01..05-31 | on 5 | 2n
    Friday to Sunday in May | 05-01..05-31 | on 5 | 2n
    in May, out Thursday back Monday | 05-01..05-31 | on 4 | 4n
    Fridays or Saturdays in June | 06-01..06-30 | on 56
    weekdays in June | 06-01..06-30 | on 12345
  `);
});

describe('a party', () => {
  reads(`
    for 4 people, 900 total | x4 | 225
    $300 for 2 people | x2 | 150 USD
    me and my wife, 400 euros each | x2 | 400 EUR
    for 2, £500 | x2 | ask 500 GBP | !budget
    2 adults 2 kids | x4
    with my wife and son | x3
    me + 3 mates | x4
    me and the missus, 350 quid the lot | x2 | 175 GBP
    me and my 7 amigos, 900 | ~7 amigos, 900 | !party !budget
    my assistant will be coming along | x2
    for my wife | ~my wife | !party
    my husband and I want to take our 3 kids | x5
    2 returns, €500 the pair | x2 | 250 EUR | !return
    for my family: just me, my wife and my son | x3
    four people leaving with me | x5
    4 economy tickets | x4 | economy
    to visit my sister
    with my kids under £300 | ~my kids ~£300 | !party !budget
    2 adults and an infant | ~2 adults and an infant | !party
    my wife and our munchkins | ~my wife and our munchkins | !party
  `);
});

describe('deal-breakers', () => {
  reads(`
    with a bag | bag
    hand luggage only
    under 20 hours | 20h
    no self-transfer | one ticket
    after 9am | times 09:00..
    not before 7:30, nothing after 10pm | times 07:30..22:00
    four people, a checked bag, no dawn flights, 900 in all | x4 | 225 | times 08:00.. | bag
    arrive before 6pm | ~before 6pm | !dealBreakers
    out Friday evening back Sunday | 01-08 | back 01-10 | ~evening
    layover under 3 hours | ~layover under 3 hours | !stops
  `);
});

describe('an amount is in the right currency, or is no budget', () => {
  reads(
    `
    under 900 kr | ~900 kr | !budget
    15000 pesos | ~15000 pesos | !budget
    1 million rupiah | ~1 million rupiah | !budget
    NT$9000 | ~NT$9000 | !budget
    under 500 egyptian pounds | ~500 egyptian pounds | !budget
    under 900 quetzales | ~900 quetzales | !budget
    1.2 million won | 1200000 KRW
    under $400 | 400 USD
    from Oslo under 900 kr | OSL+ > | 900 NOK
    from Manila under 9000 pesos | MNL > | ~9000 pesos | !budget
    from Casablanca, 900 dirhams | CMN > | ~900 dirhams | !budget
    £100 each way | 200 GBP | !return
    £100 each way, one way | 100 GBP
    £50 a night | ~£50 a night | !budget
    at least £100 | ~at least £100
    between $300 and $400 | 400 USD
    £60 out and £50 back | ~£60 ~£50 | !budget
  `,
    { currency: 'EUR' },
  );
  describe('on an account in CAD', () =>
    reads('under $400 | 400 CAD\n under US$400 | 400 USD', { currency: 'CAD' }));
  describe('on an account in SEK', () => reads('under 900 kr | 900 SEK', { currency: 'SEK' }));
});

describe('a cabin', () => {
  reads(`
    economy or business | ~economy or business | !cabin
    bussiness class | business
    bizznis class | ~bizznis class | !cabin
    if business goes below 900 | 900 | ~business | !cabin
    not business class | ~not business class | !cabin
  `);
});

describe('a place', () => {
  reads(`
    La Guardia to Tacoma | LGA > SEA
    I was in Kingston | ~Kingston
    a week in Kingston | > KIN | 7n
    to Santos | ?Santos | !destination
    my departure location is LA | LAX >
    to Tuscany | > PSA FLR
    to Rome, Milan or Venice | > FCO+ MXP+ VCE+
    to Spain, ideally Seville | > SVQ
    to Rome and then Paris | ~Rome ~Paris | !destination
    from London Ontraio | ~London Ontraio | !origin
    anywhere but Rome | ~anywhere but Rome
    to Rome with Ryanair | > FCO+ | ~Ryanair
  `);

  it.each([
    ['to Sidney', ['SDY'], 'SYD'],
    ['to Portland', ['PDX'], 'PWM'],
    ['to Barcalona', undefined, 'BCN'],
    ['to Essen', undefined, 'DUS'],
    ['to Spain', undefined, 'MAD'],
    ['to the USA', undefined, 'ATL'],
    ['to Rome blorp', undefined, 'FCO'],
  ])('%j gives %j, and suggests %s', (text, codes, suggested) => {
    const draft = parseSentence(text, { today: TODAY });
    expect(draft.dest_codes).toEqual(codes);
    expect(draft.dest_suggestions?.flat()).toContain(suggested);
  });

  it('does not call a country unknown', () => {
    expect(parseSentence('to Spain', { today: TODAY })).toMatchObject({
      unread: [],
      unsettled: ['destination'],
    });
  });
});
