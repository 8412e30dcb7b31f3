import { afterEach, describe, expect, it, vi } from 'vitest';
import { MAX_SENTENCE_LENGTH, parseSentence } from './index';
import { fieldsOf } from './testing/labels';
import { reads, TODAY } from './testing/reads';

describe('parseSentence', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('fills every chip of the acceptance sentence, and nothing else', () => {
    const text = 'direct flights London to Barcelona in July under 80 euros';
    expect(parseSentence(text, { today: TODAY })).toStrictEqual({
      raw_text: text,
      origin: 'London',
      origin_codes: ['LHR', 'LGW', 'STN', 'LTN', 'LCY', 'SEN'],
      destination: 'Barcelona',
      dest_codes: ['BCN'],
      date_from: '2027-07-01',
      date_to: '2027-07-31',
      budget: 80,
      currency: 'EUR',
      stops: 'direct',
      unread: [],
      unsettled: [],
    });
  });

  it('shows an airport by its own name', () => {
    expect(parseSentence('gatwick or luton to BCN', { today: TODAY })).toMatchObject({
      origin: 'London Gatwick or London Luton',
      destination: 'Barcelona El Prat',
    });
  });

  it('reads a sentence at the length limit, and not one past it', () => {
    const text = 'to Rome'.padEnd(MAX_SENTENCE_LENGTH);
    expect(parseSentence(text, { today: TODAY }).destination).toBe('Rome');
    expect(parseSentence(`${text}.`, { today: TODAY })).toStrictEqual({
      raw_text: `${text}.`,
      too_long: true,
      unread: [],
      unsettled: [],
    });
  });

  it.each(['', 'soon', '2027-02-30'])('reads no dates when today is "%s"', (today) => {
    expect(fieldsOf(parseSentence('to Faro, tomorrow', { today }))).toEqual({
      dest_codes: ['FAO'],
      unread: ['tomorrow'],
      unsettled: [],
    });
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'gives the same days in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const days = fieldsOf(parseSentence('next weekend, back in March', { today: TODAY }));
      expect([days.date_from, days.date_to, days.return_from, days.return_to]).toEqual([
        '2027-01-16',
        '2027-01-17',
        '2027-03-01',
        '2027-03-31',
      ]);
    },
  );
});

describe('route', () => {
  reads(`
    to Faro from Dublin | DUB > FAO
    Faro from Dublin | DUB > FAO
    DUB-FAO | DUB > FAO
    dub fao | DUB > FAO
    Dublin -> Faro | DUB > FAO
    between Dublin and Faro | DUB > FAO
    I'm in Dublin and want to see Faro | DUB > FAO
    Faro | > FAO
    Dublin to anywhere | DUB >
    Dublin to the south of France | DUB > | !destination
    Dublin to Faro via Madrid | DUB > FAO | ~via Madrid
    to Faro on Singapore Airlines | > FAO | ~Singapore Airlines
    to Faro for Paris fashion week | > FAO | ~Paris fashion
    Paris Charles de Gaulle to New York JFK | CDG > JFK
    Chicago O'Hare to Rome (FCO) | ORD > FCO
    London City to Beauvais | LCY > BVA
    London city break | > LHR+
    St. Louis to Washington D.C. | STL > IAD+
    Goa to GOA | GOI+ > GOA
    JAN to MYR 5 July | JAN > MYR | 07-05
    Tenerife North to Faro | TFN > FAO
    Quito to YUL in July | UIO > YUL | 07-01..07-31
    Madrid to Valencia | MAD > VLC
    Madrid to Valencia, Venezuela | MAD > VLN
    Portland ME to London Ontario | PWM > YXU
    Dublin to Barbados | DUB > BGI
    Dublin to Paris, Texas | DUB > | ?Paris, Texas | !destination
    Dublin to New London | DUB > | ?New London | !destination
    Dublin to Japan | DUB > | !destination
    Narnia to Faro | > FAO | ?Narnia | !origin
    from Hogwarts to Middle Earth | ?Hogwarts ?Middle Earth | !origin !destination
  `);
});

describe('everyday words', () => {
  reads(`
    Nice to Split in May | NCE > SPU | 05-01..05-31
    Nice in July | > NCE | 07-01..07-31
    man to male | MAN > MLE
    to Mar del Plata | > MDQ
    May I have a nice flight to split the cost
    it would be nice to go to Faro | > FAO
    I may fly to Faro with May | > FAO
    nice flights in July | 07-01..07-31
    a nice London trip | > LHR+
    it was cheap for the two of us | x2
    want to snorkel in Bali | > DPS | ~snorkel
    business trip to Faro | > FAO
    my first flight to Faro | > FAO
  `);
});

describe('dates', () => {
  reads(`
    in January | 01-06..01-31
    next January | 2028-01-01..2028-01-31
    1-15 July | 07-01..07-15
    July 1-15, 2028 | 2028-07-01..2028-07-15
    from 3 Mar to 9 Mar | 03-03..03-09
    between the 1st and the 15th of July | 07-01..07-15
    the twenty-first of July | 07-21
    between June and July | 06-01..07-31
    28 Dec - 3 Jan | 12-28..2028-01-03
    28-3 July | 06-28..07-03
    3-10 January | 01-06..01-10
    5 January | 2028-01-05
    29 Feb | 2028-02-29
    31 February | ~31 February | !departure
    2027-07-01 to 2027-07-15 | 07-01..07-15
    15/07 | 07-15
    7/4-7/18 | 07-04..07-18
    03/04 | ~03/04 | !departure
    03/04/2027 | ~03/04/2027 | !departure
    early May | 05-01..05-10
    mid to late May | 05-11..05-31
    late June early July | 06-21..07-10
    last weekend in June | 06-26..06-27
    first two weeks of June | 06-01..06-14
    week of March 15 | 03-15..03-21
    tomorrow | 01-07
    this weekend | 01-09..01-10
    next weekend | 01-16..01-17
    next Friday | 01-15
    in 2 weeks | 01-20
    before 15 March | 01-06..03-14
    after 15 March | 03-16..
    3 May +/- 3 days | 04-30..05-06
    in July, not in August | 07-01..07-31
  `);

  describe('on the last day of a year, a Friday', () => {
    reads(
      `
      in December | 12-31
      next month | 2028-01-01..2028-01-31
      this weekend | 2028-01-01..2028-01-02
      in July | 2028-07-01..2028-07-31
    `,
      { today: '2027-12-31' },
    );
  });
});

describe('return', () => {
  reads(`
    10 July back 20 July | 07-10 | back 07-20
    returning 20-25 July, leaving 1-5 July | 07-01..07-05 | back 07-20..07-25
    10 July, back on the 20th | 07-10 | back 07-20
    20 Dec return 3 Jan | 12-20 | back 2028-01-03
    Friday back Sunday | 01-08 | back 01-10
    1-5 July for a week | 07-01..07-05 | 7n
    3 July for 5-7 nights | 07-03 | 5-7n
    July 3 - 7 nights | 07-03 | 7n
    a day trip on 5 May | 05-05 | 0n
    Dublin to Faro return in July | DUB > FAO | 07-01..07-31 | !return
    for a week | 7n
  `);
});

describe('budget', () => {
  reads(`
    max £120 | 120 GBP
    $1,200 | 1200 USD
    79,99 eur | 79.99 EUR
    1.200 euros | 1200 EUR
    1 250 NOK | 1250 NOK
    1.5k | 1500
    ８０€ | 80 EUR
    two hundred and fifty quid | 250 GBP
    A$400 | 400 AUD
    a $400 flight | 400 USD
    $700 CAD | 700 CAD
    £50-80 | 80 GBP
    between 50 and 80 euros | 80 EUR
    500 kr | ~500 kr | !budget
    under 80, prices in euros | 80 EUR
    not over 100 euros | 100 EUR
    over 100 | ~100
    try 500 | 500
    flight 412 | ~412
    July 15 €80 | 07-15 | 80 EUR
    25 EUR 15 July | 07-15 | 25 EUR
    July 15 300 euros | 07-15 | 300 EUR
    July 20 euros | 07-01..07-31 | 20 EUR
    under 30 July 5 | 07-05 | 30
    for 2 adults at 9 am | x2 | ~at 9 am | !dealBreakers
  `);
});

describe('cabin and stops', () => {
  reads(`
    premium economy, non-stop | premium_economy | direct
    1st July 1st class | 07-01 | first
    economy, not business | economy
    in business with no layovers | business | direct
    direct or one stop | one
    1 stop max 300 | 300 | one
    doesn't have to be direct | any
    up to 2 stops | ~up to 2 stops | !stops
  `);
});
