import { describe } from 'vitest';
import { reads } from './testing/reads';

describe('words that are cut short', () => {
  reads(`
    any flite lpool to oslo tomoz | LPL > OSL+ | 01-07
    kc to indy 2nite | MCI > IND | 01-06
    b4 end of june abt £70 | 01-06..06-30 | 70 GBP
    9 apr rtn 12th | 04-09 | back 04-12
    3 tkts 90 ea | x3 | 90
    searching 4 flights to Lisbon | > LIS
    me n my dad | x2
    7n in june | 7n | 06-01..06-30
    sun morn | 01-10 | times 05:00..12:00
    thu eve | 01-07 | times 17:00..
    to :smile: Lisbon | > LIS
  `);
});

describe('dates in the order and marks of other countries', () => {
  reads(`
    june 3rd week | 06-15..06-21
    oct end | 10-21..10-31
    june 3rd 2 weeks | 06-03 | 14n
    4.-9. april | 04-04..04-09
    4. april | 04-04
    for 4. April | x4 | 04-01..04-30
    monday 18 | 01-18
    monday 19 | ~monday 19 | !departure
    to and fro 2-6 april | 04-02 | back 04-06
  `);
});

describe('the day out and the day back', () => {
  reads(`
    out 2 april, in 6 april | 04-02 | back 04-06
    2 april out, 6 april back | 04-02 | back 04-06
    2 april onward 6 april return | 04-02 | back 04-06
    to Lisbon and back 2-6 april | > LIS | 04-02 | back 04-06
    4 nights 2-6 april | 04-02 | back 04-06
    4 nights 2-20 april | 04-02..04-20 | 4n
    april 2 or 3 nights | 04-01..04-30 | 2-3n
    april 9 back same day | 04-09 | 0n
    april 18 night flight | 04-18 | ~night flight
    april 4n5d | 04-01..04-30 | 4n
  `);
});

describe('a number after a month that is no day', () => {
  reads(`
    april 3 couples | 04-01..04-30 | x6
    april 5 lads | 04-01..04-30 | x5
    april 2 cases | 04-01..04-30 | bag
    april 12d | 04-01..04-30 | 12n
    april 7-11am | 04-01..04-30 | times 07:00..11:00
    in april 3 seats | 04-01..04-30 | x3
    april 3 seats | ~april 3 seats | !departure !party
  `);
});

describe('a party in few words', () => {
  reads(`
    me + 2 | x3
    3 x adults 600 combined | x3 | 200
    couple, to Lisbon | x2 | > LIS
    2 adults and a 9 year old | x3
    sister mum and me | x3
    with 5 lads | x6
    SIN-DAD | SIN > DAD
  `);
});

describe('times and bags in few words', () => {
  reads(`
    0700-1100 | times 07:00..11:00
    morning or afternoon | times 05:00..18:00
    friday after 6 | 01-08 | ~after 6 | !dealBreakers
    not too early | ~not too early
    april, no weekends | 04-01..04-30 | on 12345
    20kg | bag
    8kg bag | ~8kg bag
  `);
});
