import { describe } from 'vitest';
import { reads } from './testing/reads';

describe('companions are counted only when it is clear who brings them', () => {
  reads(`
    we would like to bring our three boys | ~our three boys | !party
    we're flying with my mum | ~my mum | !party
    I'm taking our daughter | ~our daughter | !party
    our son is coming too | ~our son | !party
    to Faro with 2 kids | > FAO | ~2 kids | !party
    I have 3 kids and I need a break | ~3 kids | !party
    I'm taking my 2 kids, we like the sun | x3
    with my wife and our 2 kids | x4
    me and our 2 kids | x3
    my wife and I are off, and we are bringing our son | x3
    I'm bringing the family | ~the family | !party
    me and my brother and his wife and their kid | x4
    me and 2 friends and their wives | ~2 friends and their wives | !party
    with a friend | x2
  `);
});

describe('"we" is never one traveller', () => {
  reads(`
    we want Faro under £200 | > FAO | 200 GBP | !party
    find us a flight | !party
    we'll be 4 | x4
    under 400 us dollars | 400 USD
    well, prices were lower
  `);
});

describe('a figure that may leave the speaker out', () => {
  reads(`
    I'm flying with 3 people | ~3 people | !party
    I am bringing 2 adults and a child | ~2 adults and a child | !party
    with 3 people in total | x3
    with 2 tickets | x2
    I'm flying with 4 adults, including me | x4
    five of us with me included | x5
    me and 3 people | x4
    2 adults and me | x3
    2 adults and me and my son | x4
    3 adults, not counting me | x4
    for 2 adults and I want it cheap | x2
  `);
});

describe('a figure that may leave the others out', () => {
  reads(`
    the two of us and our son | ~two of us and our son | !party
    2 people and 2 kids | ~2 people and 2 kids | !party
    2 people, 1 child | ~2 people, 1 child | !party
    with my wife and 2 guests | ~my wife and 2 guests | !party
    2 adults to Faro, the kids need a beach | > FAO | ~2 adults ~the kids | !party
    2 adults to Faro with my son | > FAO | x3
    1 adult (me) and 2 teens | x3
    with my family, 2 adults and 3 kids | x5
    family of 4, 2 adults and 2 kids | x4
    my wife and kids, 5 people | x5
  `);
});

describe('a traveller that no rule knows', () => {
  reads(`
    Priya and I are taking my son | ~Priya ~my son | !party
    with my lawyer | ~lawyer | !party
    me and my wife with another couple | ~my wife with another couple | !party
  `);
});

describe('someone who stays behind', () => {
  reads(`
    to Faro, my cousin says it is lovely, £90 | > FAO | 90 GBP
    I need a break from my colleagues
    are there others?
  `);
});
