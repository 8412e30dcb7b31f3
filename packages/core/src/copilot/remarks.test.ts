import { describe } from 'vitest';
import { reads } from './testing/reads';

describe('a place in a side remark takes no side', () => {
  reads(`
    to Lisbon and then a train to Porto | > LIS | ~then a train to Porto
    from Dublin. Faro is dull. Anything in Lisbon? | DUB > LIS | ~Faro ~dull
    Lisbon. I could go to Faro, but is there anything in Lisbon? | ~Lisbon ~Faro | !destination
    cheaper than the train from Lisbon to Faro | LIS > FAO
    Dublin based, fancy Faro | DUB > FAO
    I depart at Dublin | DUB >
    zomg Dublin to Faro | DUB > FAO | ~zomg
  `);
});

describe('a day in a side remark is for neither journey', () => {
  reads(`
    my leave begins on 2 April and ends on 9 April | 04-02..04-09
    my trip starts on 2 April and ends on 9 April | 04-02 | back 04-09
    leaving 2 April. 9 April is too late | 04-02
    in April, 9 April won't work | ~April, 9 April | !departure
    the wedding takes place on 2 April, I leave on 4 April | 04-04 | ~2 April
  `);
});

describe('someone in a side remark is not counted', () => {
  reads(`
    to Lisbon for my brother's graduation | > LIS
    for me and my son. My son is so excited | x2
    my friend Asha and I | x2
    just myself and I want it direct | x1 | direct
    book my family a trip | ~my family | !party
  `);
});

describe('an amount for the whole party', () => {
  reads(`
    between the three of us we can spend 900 | x3 | 300
    3 adults, £900 all in | x3 | 300 GBP
    3 adults, 900 for all three | x3 | 300
    900 for all of us | ~900 for all of us | !party !budget
    900 for both | ~900 for both | !party !budget
    900 total | 900
  `);
});
