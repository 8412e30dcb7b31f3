import { wordSet } from './sentence';

/** Words that can come straight after a place's name, and so show where it ends. */
const JOINING_WORDS = wordSet(`
  to from in on at for by with without and or but under below over about around between
  during before after until till via if when whenever while as so then than into out of off up less no not
  only just any anytime sometime some this next early mid late max maximum budget cheap cheapest please pls
  plz thanks asap return returning back round roundtrip rt oneway leaving departing flying flight flights
  fare fares ticket tickets airport airports area i im we is drops goes gets falls sub within one ideally
  preferably either all`);

/** Words of a request that name no place, though many are an airport's code or a village. */
const OTHER_WORDS = wordSet(`
  a an the my our your his her their its it me us you he she they them him that these those there here id ill
  ive wed lets whats am are be been being have has had do does dont did can cant could would should will wont
  may might must hi hey hello ok okay yes oh also too very really maybe probably ever again now soon later
  what which where who how why much many more most few both each every other another same else something
  anything nothing somewhere anywhere everywhere nowhere wherever place places city town country home abroad
  away want wants wanna need needs like love hope hoping plan planning plans try trying look looking find
  search searching show tell let know notify alert alerts ping watch watching track tracking monitor check set
  create make add keep eye get getting go going gonna gotta come coming fly travel travelling traveling head
  heading leave depart arrive arriving land landing take taking book booking buy pay spend save stay staying
  see visit visiting meet attend catch use help give send remind escape explore relax ski surf eat run drop
  fall start starting end live living based work move moving celebrate join able trip trips holiday holidays
  vacation vacay getaway break honeymoon weekend weekends journey route tour airfare airfares plane air
  airline airlines airways seat seats class deal deals offer offers price prices cost costs sale bargain option
  options connection way ways haul good best great low lowest cheaper affordable decent quick short long last
  minute first second new warm hot cold sunny beautiful lovely fun flexible urgent possible available
  beach sun snow spring summer autumn winter christmas xmas easter thanksgiving year years month months week
  weeks day days night nights morning evening afternoon overnight time date dates business family friend
  friends wife husband partner kids mum mom dad parents myself solo two three four person people wedding
  conference birthday bag bags luggage hotel total tops per pp near nearby close due thank ryanair easyjet
  wizz wizzair jet ba klm lufthansa emirates delta united southwest jetblue qantas north south east west
  central coast island islands mountains capital national international domestic`);

/** Well-known places that are also everyday words, or people's names. */
export const AMBIGUOUS_NAMES = wordSet(
  'nice split male cork la was buffalo phoenix charlotte sofia austin victoria canton logan liberty midway hobby metro tours douglas hollywood bradley mitchell lambert hopkins',
);

/** Words that begin longer names: "New London" is not London. */
export const NAME_PREFIXES = wordSet('new san santa saint st port fort lake');

const STARTS_WITH_LETTER = /^[a-z\u00df-\u0e3e\u0e40-\u1fff\u3040-\ud7ff]/;

/** Numbers, punctuation, taken words and either end of the sentence count too. */
export const isJoiningWord = (word: string): boolean =>
  JOINING_WORDS.has(word) || !STARTS_WITH_LETTER.test(word);

export const isEverydayWord = (word: string): boolean => isJoiningWord(word) || OTHER_WORDS.has(word);
