import { describe, expect, it } from 'vitest';
import { parseSentence } from './index';
import { fieldsOf, labelled } from './testing/labels';

// Model-written and model-labelled. The rules were fitted to these, so they guard against regressions and measure nothing.
const WHOLE_MONTHS = labelled(`
  hey can you watch flights from manchester to alicante in august, max 150 quid | MAN > ALC | 08-01..08-31 | 150 GBP
  NYC to London sometime in October under $500 nonstop | JFK+ > LHR+ | 10-01..10-31 | 500 USD | direct
  Let me know if Berlin to Bangkok goes under 550€ in November | BER > BKK+ | 11-01..11-30 | 550 EUR
  Business class Singapore to Sydney in June below 2,500 SGD | SIN+ > SYD+ | 06-01..06-30 | 2500 SGD | business
  Flights to Reykjavik from Boston, any time in February, $350 or less | BOS > KEF+ | 02-01..02-28 | 350 USD
  i'd like to visit my sister in Vancouver in May, flying from Glasgow | GLA+ > YVR | 05-01..05-31
  Copenhagen to New York in September, economy, up to 3000 DKK | CPH > JFK+ | 09-01..09-30 | 3000 DKK | economy
  Rome in April for under 60 euro, leaving from Brussels | BRU+ > FCO+ | 04-01..04-30 | 60 EUR
  is there a direct flight from Vienna to Nice in may for less than 100? | VIE > NCE | 05-01..05-31 | 100 | direct
  Johannesburg to Cape Town next month R1500 max | JNB+ > CPT | 02-01..02-28 | 1500 ZAR
  Wanna fly to Bali in Oct, 1 stop is fine, 1.2k usd tops | > DPS | 10-01..10-31 | 1200 USD | one
  Frankfurt to São Paulo first class in December | FRA+ > GRU+ | 12-01..12-31 | first
  kuala lumpur to seoul under RM900 in nov | KUL+ > ICN+ | 11-01..11-30 | 900 MYR
  Birmingham to Amritsar in november don't mind a layover £550 | BHX > ATQ | 11-01..11-30 | 550 GBP | any
  Dubai to Manila June or July AED 1,400 | DXB+ > MNL | 06-01..07-31 | 1400 AED
  Watch Porto to Luxembourg for me please. August. 100 euros max. | OPO > LUX | 08-01..08-31 | 100 EUR
  warsaw to london 200 zł in february | WAW+ > LHR+ | 02-01..02-28 | 200 PLN
  Perth to London one stop max, May 2028, under A$1800 | PER > LHR+ | 2028-05-01..2028-05-31 | 1800 AUD | one
  Mexico City to Madrid in July for 15,000 pesos | MEX+ > MAD | 07-01..07-31 | 15000 MXN
  London to Faro, July, direct, 100 | LHR+ > FAO | 07-01..07-31 | 100 | direct
  Notify me about cheap tix Philly to Orlando in april | PHL > MCO+ | 04-01..04-30
  Brisbane - Queenstown for skiing, Aug, <$500 AUD | BNE > ZQN | 08-01..08-31 | 500 AUD
  can i get to lisbon from berlin for 50 euro in feb?? | BER > LIS | 02-01..02-28 | 50 EUR
  Gothenburg to Alicante in October for no more than 1 500 SEK | GOT > ALC | 10-01..10-31 | 1500 SEK
  Lagos to London premium economy December $1500 | LOS > LHR+ | 12-01..12-31 | 1500 USD | premium_economy
  To: Hanoi. From: Paris. When: November. Max: 600 euros | CDG+ > HAN | 11-01..11-30 | 600 EUR
  rio to lisbon in sept, R$3000 | GIG+ > LIS | 09-01..09-30 | 3000 BRL
  i may need to fly to chicago in may from tampa | TPA > ORD+ | 05-01..05-31
  Any cheap flights from Bristol to somewhere sunny in February? | BRS > | 02-01..02-28
  Tallinn to Barcelona, flexible dates in april or may, 70€ or cheaper | TLL > BCN | 04-01..05-31 | 70 EUR
  Istanbul to Antalya 1.500 TL in June | IST+ > AYT | 06-01..06-30 | 1500 TRY
  mad-bog nov 650€ 1 stop ok | MAD > BOG | 11-01..11-30 | 650 EUR | one
  family of 4 Manchester to Orlando August 2027 under £600 per person direct | MAN > MCO+ | 08-01..08-31 | x4 | 600 GBP | direct
  Gdansk Bergen march 250 PLN | GDN > BGO | 03-01..03-31 | 250 PLN
  London to LA in septmber under 450 pounds | LHR+ > LAX | 09-01..09-30 | 450 GBP
  What's the cheapest Adelaide to Singapore in May? Ideally direct | ADL+ > SIN+ | 05-01..05-31 | direct
  toulouse seville april 45 euros | TLS+ > SVQ+ | 04-01..04-30 | 45 EUR
  Need to get from Winnipeg to Manila in December, one stop or less, 1400 CAD | YWG+ > MNL+ | 12-01..12-31 | 1400 CAD | one
  Seoul to Da Nang 300,000 won in April | ICN+ > DAD+ | 04-01..04-30 | 300000 KRW
  Could do with a cheap flight to Malta in June from Bournemouth | BOH+ > MLA+ | 06-01..06-30
  Kansas City to Cancun, all of February, $325 or under, nonstop only | MCI+ > CUN+ | 02-01..02-28 | 325 USD | direct
  If Madrid-Lima ever drops to 500€ between September and October let me know | MAD+ > LIM+ | 09-01..10-31 | 500 EUR
  Sacramento to Kona in sept, stops don't matter, under $400 | SMF+ > KOA+ | 09-01..09-30 | 400 USD | any
  To Istanbul, from Stansted or Gatwick, in March, up to £95 | STN LGW > IST+ | 03-01..03-31 | 95 GBP
  Would love Venice in October, I'm based in Glasgow, about £90 | GLA+ > VCE+ | 10-01..10-31 | 90 GBP
  Jakarta to Jeddah next month | CGK+ > JED+ | 02-01..02-28
  Accra to London in july less than 600 pounds no stopover | ACC+ > LHR+ | 07-01..07-31 | 600 GBP | direct
  price watch: Sydney/Tokyo, April, $900 AUD | SYD+ > HND+ | 04-01..04-30 | 900 AUD
  Helsinki to Malaga Oct or Nov, not more than 130 euros, max one change | HEL+ > AGP+ | 10-01..11-30 | 130 EUR | one
  dfw to cun 200-300 dollars in may | DFW > CUN | 05-01..05-31 | 300 USD
  Casablanca to Paris july 250 euros direct flight | CMN+ > CDG+ | 07-01..07-31 | 250 EUR | direct
  find me something cheap from cork to faro in june | ORK+ > FAO+ | 06-01..06-30
  alert me if flights from Houston to Lagos drop below $1,100 in December | IAH+ > LOS+ | 12-01..12-31 | 1100 USD
  lhr-sin biz class nov, £2.5k | LHR > SIN | 11-01..11-30 | 2500 GBP | business
  sydney to queenstown for the snow, july or august, 400 aud | SYD+ > ZQN+ | 07-01..08-31 | 400 AUD
  Can u check birmingham to amritsar in october no more than 1 stop 550 pounds | BHX+ > ATQ+ | 10-01..10-31 | 550 GBP | one
  my budget is 700 dollars and i want to go from Miami to Madrid in september | MIA+ > MAD+ | 09-01..09-30 | 700 USD
  Lisbon to Sao Paulo in Nov w/o stops 600 euros | LIS+ > GRU+ | 11-01..11-30 | 600 EUR | direct
  SEA to ICN prem economy in October, max 1500 USD | SEA > ICN | 10-01..10-31 | 1500 USD | premium_economy
  cheap flights to cape town from frankfurt in feb pls | FRA+ > CPT+ | 02-01..02-28
  Watch Geneva to Lisbon for me. April. Under 100 francs. | GVA+ > LIS+ | 04-01..04-30 | 100 CHF
  belfast to malaga, anytime in sept, dont want to pay more than £85 | BFS+ > AGP+ | 09-01..09-30 | 85 GBP
  nice to london in may under fifty euros | NCE+ > LHR+ | 05-01..05-31 | 50 EUR
  Portland to Maui sometime in april, hoping for under $450 | PDX+ > OGG+ | 04-01..04-30 | 450 USD
  tell me when dusseldorf to antalya is cheaper than 120 euro in october | DUS+ > AYT+ | 10-01..10-31 | 120 EUR
  Nonstop only please. Atlanta to Paris. June. $800. | ATL+ > CDG+ | 06-01..06-30 | 800 USD | direct
  glasgow - tenerife - november - £140 | GLA+ > TFS+ | 11-01..11-30 | 140 GBP
  can i get from Riga to Dublin for 60 eur in march | RIX+ > DUB+ | 03-01..03-31 | 60 EUR
  Seville in April from London, 70 quid, dont mind a stop | LHR+ > SVQ+ | 04-01..04-30 | 70 GBP | any
  watch fares san diego to tokyo for october, my limit is $750 | SAN+ > HND+ | 10-01..10-31 | 750 USD
  Perth to Christmas Island in May | PER+ > XCH+ | 05-01..05-31
`);

const RANGES_OF_DAYS = labelled(`
  dublin - lisbon 12-19 march €90 | DUB > LIS | 03-12..03-19 | 90 EUR
  cheapest way to get to Athens from Stockholm late september | ARN+ > ATH | 09-21..09-30
  toronto → cancun feb 10-20, 450 cad, direct only | YYZ+ > CUN | 02-10..02-20 | 450 CAD | direct
  anything to marrakech next weekend? | > RAK | 01-16..01-17
  AMS-JFK 5 May to 12 May max 1 stop €450 | AMS > JFK | 05-05..05-12 | 450 EUR | one
  track Zurich Porto mid-June 150 CHF | ZRH > OPO | 06-11..06-20 | 150 CHF
  Looking for a cheap one way from Madrid to Buenos Aires around the end of March | MAD > EZE+ | 03-21..03-31
  Melbourne to Auckland under 300 AUD between 1 and 10 April | MEL+ > AKL | 04-01..04-10 | 300 AUD
  LAX to Honolulu, Dec 26 - Jan 4, under $600, no layovers | LAX > HNL | 12-26..2028-01-04 | 600 USD | direct
  from Lyon to Montreal 2027-08-02 to 2027-08-09 600 eur | LYS > YUL+ | 08-02..08-09 | 600 EUR
  seattle to anchorage first week of july | SEA > ANC | 07-01..07-07
  Helsinki Rome 14.6.-21.6. | HEL > FCO+ | 06-14..06-21
  Stag do in Budapest 7-9 May from Liverpool, 80 quid | LPL > BUD | 05-07..05-09 | 80 GBP
  get me out of Minneapolis to Phoenix next week | MSP > PHX+ | 01-11..01-17
  Lisbon to Ponta Delgada, 3rd - 10th September, 79,99€ | LIS > PDL | 09-03..09-10 | 79.99 EUR
  dallas to cabo spring break march 13-20 under 400 | DFW+ > SJD | 03-13..03-20 | 400
  we're thinking Lanzarote in early december from Belfast, £200ish | BFS+ > ACE | 12-01..12-10 | 200 GBP | !party
  Istanbul to Berlin within the next 2 weeks | IST+ > BER | 01-06..01-20
  San Diego to Portland Oregon labor day weekend sept 3-6 | SAN > PDX | 09-03..09-06
  Calgary to Halifax over the last week of August for around 400 canadian | YYC > YHZ | 08-25..08-31 | 400 CAD
  Southampton to Jersey, second week of May, under 60 | SOU > JER | 05-08..05-14 | 60
  Honeymoon!! Zurich to the Maldives, business, 2-9 Oct, CHF 3'500 | ZRH > MLE | 10-02..10-09 | 3500 CHF | business | !party
  watch prices for Riga-Tbilisi thru march | RIX > TBS | 01-06..03-31
  New Orleans from Detroit, Feb 5th-9th, $180 max, no connections | DTW > MSY | 02-05..02-09 | 180 USD | direct
  Düsseldorf - Palma, 17.07.2027 - 24.07.2027, max. 120 EUR | DUS > PMI | 07-17..07-24 | 120 EUR
  Flying into Denver out of Newark sometime between march 3 and march 20 | EWR > DEN | 03-03..03-20
  bucharest to rome easter week 26 april - 2 may 60e | OTP+ > FCO+ | 04-26..05-02 | 60 EUR
  Athens to Santorini, end of this month | ATH > JTR | 01-21..01-31
  Split to Munich 30 Aug-2 Sep | SPU > MUC | 08-30..09-02
  Taipei to Okinawa mid April nonstop please | TPE+ > OKA | 04-11..04-20 | direct
  edinburgh > amsterdam, weekend after next, sub £80 | EDI > AMS | 01-23..01-24 | 80 GBP
  Doha to Kathmandu in the first half of October | DOH > KTM | 10-01..10-15
  Salt Lake City to Maui Jan 30 thru Feb 6, coach, up to $550 | SLC > OGG | 01-30..02-06 | 550 USD | economy
  Basel to Pristina from the 20th to the 24th of December, 150 francs | BSL > PRN | 12-20..12-24 | 150 CHF
  Charlotte to San Juan Puerto Rico, president's day weekend Feb 12-15 | CLT > SJU+ | 02-12..02-15
  bangalore to goa this weekend below ₹3,500 | BLR > GOI+ | 01-09..01-10 | 3500 INR
  Lisbon to Boston, July 10 +/- 2 days, 500 euro budget | LIS > BOS | 07-08..07-12 | 500 EUR
  Cologne to Zadar June 3rd till June 9th as cheap as possible | CGN > ZAD | 06-03..06-09
  Pls alert me for Stuttgart to Thessaloniki in late july, 140€ is my limit | STR+ > SKG+ | 07-21..07-31 | 140 EUR
  Trip to Japan, Amsterdam to Osaka, 25 March - 5 April, €750 | AMS+ > KIX+ | 03-25..04-05 | 750 EUR
  Naples to Paris Orly beginning of October | NAP+ > ORY | 10-01..10-10
  show me flights under $300 to Cartagena from Miami for mid march | MIA+ > CTG+ | 03-11..03-20 | 300 USD
  Pittsburgh to Fort Myers the weekend of March 6 | PIT+ > RSW+ | 03-06..03-07
  Stockholm to Phuket jan-feb max 5000 kr | ARN+ > HKT | 01-06..02-28 | 5000 SEK
  Nice → Copenhagen, May 14–18, under €110 | NCE+ > CPH+ | 05-14..05-18 | 110 EUR
  lax cdg june 1 thru june 10 under 800 dollars 1 layover max | LAX > CDG | 06-01..06-10 | 800 USD | one
  cheap direct Billund to Gran Canaria last week of november 1200 dkk | BLL+ > LPA+ | 11-24..11-30 | 1200 DKK | direct
  Zagreb to Dublin after 15 June, under 80 eur | ZAG+ > DUB+ | 06-16.. | 80 EUR
  get me to vegas this weekend | > LAS+ | 01-09..01-10
  Porto to Funchal sometime in the next 30 days for 40€ | OPO+ > FNC+ | 01-06..02-05 | 40 EUR
  ski trip geneva from edinburgh early march £75 | EDI+ > GVA+ | 03-01..03-10 | 75 GBP
  Singapore to Perth, S$350, Sept 4-12 | SIN+ > PER+ | 09-04..09-12 | 350 SGD
  I need to leave Bangkok for Hanoi by the end of January | BKK+ > HAN+ | 01-06..01-31
  Shannon to Boston in the middle of June for 400 or less | SNN+ > BOS+ | 06-11..06-20 | 400
  from Valencia to Rome between 10 and 14 June, budget of 55 | VLC+ > FCO+ | 06-10..06-14 | 55
  Denver to Puerto Vallarta march 20-27 nonstop < $400 | DEN+ > PVR+ | 03-20..03-27 | 400 USD | direct
  bangalore to goa this weekend under ₹3500 | BLR+ > GOI+ | 01-09..01-10 | 3500 INR
  Tokyo to Seoul April 28 to May 5, 35000 yen | HND+ > ICN+ | 04-28..05-05 | 35000 JPY
  Barcelona to Naples, second half of May, under 45€ | BCN+ > NAP+ | 05-16..05-31 | 45 EUR
  out of stansted into krakow, 9-11 april, £50 | STN > KRK+ | 04-09..04-11 | 50 GBP
  Paris to Athens between June 5th and June 20th, 120 euros or under, direct preferred | CDG+ > ATH+ | 06-05..06-20 | 120 EUR | direct
  milan > copenhagen last week of august 70 eur | MXP+ > CPH+ | 08-25..08-31 | 70 EUR
  Brisbane to Fiji in the first two weeks of September for under A$600 | BNE+ > NAN+ | 09-01..09-14 | 600 AUD
  family of 4, Luton to Malta, 24 July - 7 Aug, £180 each | LTN > MLA | 07-24..08-07 | x4 | 180 GBP
  Warsaw to Tbilisi may 1-3 800 zł | WAW+ > TBS+ | 05-01..05-03 | 800 PLN
  Looking at Nairobi from Amsterdam, 10-24 Oct, around 650 euros, no connections | AMS+ > NBO+ | 10-10..10-24 | 650 EUR | direct
  Kuala Lumpur to Taipei mid March, US$180 | KUL+ > TPE+ | 03-11..03-20 | 180 USD
  heathrow or gatwick to rome fri 19 feb til mon 22 feb max £110 | LHR LGW > FCO+ | 02-19..02-22 | 110 GBP
  hen party benidorm.. well alicante, from liverpool, 4-7 june, £90 | LPL+ > ALC+ | 06-04..06-07 | 90 GBP
  business class to Doha from Manchester, late Feb, under 2k gbp | MAN+ > DOH+ | 02-21..02-28 | 2000 GBP | business
  msp to phx march 6th thru 10th less than 200 dollars | MSP > PHX | 03-06..03-10 | 200 USD
  Bologna to Catania 8-22 August at most 1 stop €110 | BLQ+ > CTA+ | 08-08..08-22 | 110 EUR | one
  split to oslo, start of september | SPU+ > OSL+ | 09-01..09-10
  Cairo to Jeddah next week economy 200 usd | CAI+ > JED+ | 01-11..01-17 | 200 USD | economy
  Marseille → Algiers, july 10 to july 31, €180 max | MRS+ > ALG+ | 07-10..07-31 | 180 EUR
  Dublin to Boston before christmas | DUB+ > BOS+ | 01-06..12-24
`);

const ONE_DAY = labelled(`
  Need a flight home to Warsaw from Edinburgh on Dec 22nd, no more than £100 | EDI > WAW+ | 12-22 | 100 GBP
  me and my girlfriend want to go to Paris for valentines day from Bristol, budget 120 pounds each | BRS > CDG+ | 02-14 | x2 | 120 GBP
  mumbai to delhi tomorrow under rs 4000 | BOM+ > DEL | 01-07 | 4000 INR
  Prague to Milan this friday 1500 czk | PRG > MXP+ | 01-08 | 1500 CZK
  atl to mia 3/19 under $120 | ATL > MIA | 03-19 | 120 USD
  set up an alert for Denver to Austin on the 23rd of April, $99 | DEN > AUS | 04-23 | 99 USD
  Paris → Tokyo, départ 10 October, 700€ | CDG+ > HND+ | 10-10 | 700 EUR
  I need to be in Munich on Monday, flying from Hamburg | HAM > MUC | 01-11
  Tokyo to Sapporo Feb 5 ¥12,000 | HND+ > CTS+ | 02-05 | 12000 JPY
  Geneva to London City on Thursday morning | GVA > LCY | 01-07 | times 05:00..12:00
  Going to a wedding in Naples on 18 June, from Cork or Dublin | ORK DUB > NAP | 06-18
  bos-dca tmrw | BOS > DCA | 01-07
  ok so I need Porto → Amsterdam around the 14th of may, nothing over 90 euros | OPO > AMS | 05-14 | 90 EUR
  YVR YYZ oct 9 direct | YVR > YYZ | 10-09 | direct
  Nice to London on sunday | NCE > LHR+ | 01-10
  luton 2 malaga 2moro | LTN > AGP | 01-07
  Cairo to Jeddah 1 March economy class | CAI+ > JED | 03-01 | economy
  one way ticket bangkok to chiang mai day after tomorrow 1200 baht | BKK+ > CNX | 01-08 | 1200 THB
  Budapest to Eindhoven 15000 Ft next Saturday | BUD > EIN | 01-16 | 15000 HUF
  Santiago to Lima in 10 days | SCL > LIM | 01-16
  I want to spend new years eve in Berlin, leaving from Rome | FCO+ > BER | 12-31
  shanghai pudong to narita 2/14 2000 rmb | PVG > NRT | 02-14 | 2000 CNY
  ATH-LCA next tuesday | ATH > LCA | 01-12
  Biz class Dubai → Zurich 9 June AED 6000 | DXB+ > ZRH+ | 06-09 | 6000 AED | business
  MUNICH TO CAPE TOWN NOV 3 PREMIUM ECONOMY 1100 EURO | MUC+ > CPT+ | 11-03 | 1100 EUR | premium_economy
  chennai to colombo, 14th feb, 9k rupees | MAA+ > CMB+ | 02-14 | 9000 INR
  bring my mum over from Krakow to Dublin on 12 may, 60 euro | KRK+ > DUB+ | 05-12 | 60 EUR
  hkg to tpe tonight | HKG > TPE | 01-06
  Brussels to Marrakech 2027-04-10, 85 EUR, economy | BRU+ > RAK+ | 04-10 | 85 EUR | economy
  San Francisco to Mexico City in three weeks | SFO+ > MEX+ | 01-27
  Bilbao to Tenerife North 8th of december, two adults, 70 euros each | BIO > TFN | 12-08 | x2 | 70 EUR
  first class JFK to LHR on March 1st if it's ever below 2 grand | JFK > LHR | 03-01 | 2000 | first
  Cleveland to Charleston SC on april 9th | CLE+ > CHS+ | 04-09
  Turin to London, christmas eve, 60€ | TRN+ > LHR+ | 12-24 | 60 EUR
  Christchurch to Melbourne on Wednesday 17 March, NZD 280 | CHC+ > MEL+ | 03-17 | 280 NZD
  Memphis to Phoenix feb 20 one way cheapest | MEM+ > PHX+ | 02-20
  I'm in Munich and need to get to Istanbul on Feb 12, max 140 EUR | MUC+ > IST+ | 02-12 | 140 EUR
  first class dubai to london 3rd of march | DXB+ > LHR+ | 03-03 | first
  wedding in Dubrovnik on 12 June, coming from Dublin, up to €200 | DUB+ > DBV+ | 06-12 | 200 EUR
  need to fly boston to chicago next tuesday | BOS+ > ORD+ | 01-12
  get me from san francisco to mexico city in 2 weeks, 300 bucks | SFO+ > MEX+ | 01-20 | 300 USD
  dc to la on new years eve, coach, under 250 | IAD+ > LAX+ | 12-31 | 250 | economy
  Vienna-Tel Aviv 15.03. 150€ | VIE+ > TLV+ | 03-15 | 150 EUR
  Delhi to Toronto, one way, 25 August, max 55000 rupees | DEL+ > YYZ+ | 08-25 | 55000 INR
  manila to cebu day after tomorrow | MNL+ > CEB+ | 01-08
  Dublin to Boston on xmas | DUB+ > BOS+ | 12-25
`);

const RETURN_TRIPS = labelled(`
  sfo to tokyo april 3 returning april 17 premium economy | SFO > HND+ | 04-03 | back 04-17 | premium_economy
  Chicago to Vegas March 14 for 4 nights, under 200 bucks | ORD+ > LAS | 03-14 | 4n | 200 USD
  gatwick to split july 8th back 15th | LGW > SPU | 07-08 | back 07-15
  2 adults Leeds to Tenerife 20th March for a week max £250pp | LBA > TFS+ | 03-20 | 7n | x2 | 250 GBP
  stansted to krakow any weekend in march under 40 | STN > KRK | 03-01..03-31 | on 5 | 2n | 40
  Barcelona to Ibiza Aug 5-8 return Aug 12-14 €50 | BCN > IBZ | 08-05..08-08 | back 08-12..08-14 | 50 EUR
  Milan to Catania leaving 30 July coming back 20 August under 120 € | MXP+ > CTA | 07-30 | back 08-20 | 120 EUR
  Round trip Houston to Lima, depart June 2, return June 16, $650 | IAH+ > LIM | 06-02 | back 06-16 | 650 USD
  heathrow to cape town, 18 dec to 22 dec, back in the new year on jan 6th, £900 | LHR > CPT | 12-18..12-22 | back 2028-01-06 | 900 GBP
  Sofia to Vienna 25/03 returning 29/03 | SOF > VIE | 03-25 | back 03-29
  I live in Nashville and want a week in Aruba in early November for under 450 dollars | BNA > AUA | 11-01..11-10 | 7n | 450 USD
  work trip, Dublin to Frankfurt, Tues 2 Feb, back Thurs 4 Feb | DUB > FRA+ | 02-02 | back 02-04
  Newcastle to Dalaman 10 nights from 6th June £220 | NCL > DLM | 06-06 | 10n | 220 GBP
  Austin to NYC thanksgiving, nov 23 returning nov 28, 350 | AUS > JFK+ | 11-23 | back 11-28 | 350
  Marseille to Algiers 5 july coming home 25 august under 250 euros | MRS > ALG | 07-05 | back 08-25 | 250 EUR
  Halifax to Dublin leaving the 12th of June and returning on the 26th | YHZ > DUB | 06-12 | back 06-26
  Looking at Cardiff to Faro end of May for a fortnight, £160 tops | CWL > FAO | 05-21..05-31 | 14n | 160 GBP
  leeds bradford to palma 2nd aug 7 nights £130 | LBA > PMI | 08-02 | 7n | 130 GBP
  Going from Raleigh to Denver on 4/17, coming back 4/21. Keep it under $280 | RDU+ > DEN+ | 04-17 | back 04-21 | 280 USD
  Wellington to Sydney Friday to Monday | WLG > SYD+ | 01-08 | back 01-11
  katowice to luton, 20-23 dec, back 2-4 jan, max 400 zl | KTW+ > LTN | 12-20..12-23 | back 2028-01-02..2028-01-04 | 400 PLN
  Aberdeen to Bergen July 19th for three nights | ABZ > BGO | 07-19 | 3n
  St Louis to Seattle, out Aug 12, home Aug 19 | STL+ > SEA+ | 08-12 | back 08-19
  Manchester to Islamabad, 10 Oct to 20 Oct, return 10 Nov to 20 Nov, £620 | MAN+ > ISB+ | 10-10..10-20 | back 11-10..11-20 | 620 GBP
  Larnaca to Athens and back, 5 Feb, returning 8 Feb | LCA+ > ATH+ | 02-05 | back 02-08
  stag do in prague, flying out of newcastle 14th may back on the 16th, 130 quid max | NCL+ > PRG+ | 05-14 | back 05-16 | 130 GBP
  philly to san juan 2/13 returning 2/20 | PHL+ > SJU+ | 02-13 | back 02-20
  Calgary to Halifax aug 1 for two weeks under C$500 | YYC > YHZ | 08-01 | 14n | 500 CAD
  Austin to NYC leaving March 5 coming back March 8 budget $275 | AUS+ > JFK+ | 03-05 | back 03-08 | 275 USD
  Montreal to Paris roundtrip june 10 / june 24 under 900 cad | YUL+ > CDG+ | 06-10 | back 06-24 | 900 CAD
  rt nyc to denver feb 12-15 $250 | JFK+ > DEN+ | 02-12 | back 02-15 | 250 USD
  going to budapest from eindhoven on the 3rd of april, home on the 6th | EIN+ > BUD+ | 04-03 | back 04-06
  Wellington to Sydney 2 may for 10 days NZ$450 | WLG > SYD+ | 05-02 | 10n | 450 NZD
  round trip Denver to Miami 3-9 March | DEN+ > MIA+ | 03-03 | back 03-09
  round trip Denver to Miami 3-9 March, back 20 March | DEN+ > MIA+ | 03-03..03-09 | back 03-20
`);

const NO_DATES = labelled(`
  ping me when Oslo–Malaga is under 900kr | OSL+ > AGP | 900 NOK
  Newark to Tel Aviv nonstop business under 3k | EWR > TLV | 3000 | business | direct
  tell me when it's less than €35 to fly Bologna to Valencia | BLQ > VLC | 35 EUR
  find me a deal to seoul | > ICN+
  alert for ORD-LHR under 500 | ORD > LHR | 500
  could you keep an eye on Vilnius to Oslo, I can pay 40 euros | VNO > OSL+ | 40 EUR
  Oslo to Rome W/O layovers | OSL+ > FCO+ | direct
  Oslo to Rome w/ 1 stop | OSL+ > FCO+ | one
`);

const PARTLY_UNDERSTOOD = labelled(`
  LONDON TO DUBAI FEB HALF TERM UNDER £400 | LHR+ > DXB+ | 400 GBP | ~FEB HALF TERM | !departure
  Hong Kong to Osaka, cherry blossom time, late March to early April, HK$2000 | HKG > KIX+ | 03-21..04-10 | 2000 HKD | ~cherry blossom
  flights to Wakanda from Nairobi in June | NBO+ > | 06-01..06-30 | ?Wakanda | !destination
  Edinbrugh to Paris in June under £70 | > CDG+ | 06-01..06-30 | 70 GBP | ?Edinbrugh | !origin
  my parents are coming from Hyderabad to San Francisco in June, budget 70000 INR, max one stop | HYD > SFO | 06-01..06-30 | one | ~my parents ~70000 INR | !party !budget
  Auckland to Fiji july school holidays NZ$600 | AKL > NAN | 600 NZD | ~july school holidays | !departure
  Are there any non stop flights between Seattle and Paris this summer under 700 usd | SEA > CDG+ | 700 USD | direct | ~this summer | !departure
  SYD to LAX first, anytime in March, 8k aud | SYD > LAX | 03-01..03-31 | 8000 AUD | ~first | !cabin
  from Gotham City to Miami tomorrow | > MIA | 01-07 | ?Gotham City | !origin
  Going to Coachella, need Boston to Palm Springs April 8 | BOS > PSP | 04-08 | ~Coachella
  Ottawa to Fort Lauderdale, march break, C$380, prefer direct | YOW > FLL | 380 CAD | direct | ~march break | !departure
  Abu Dhabi to Kochi asap under 700 dirhams | AUH > COK | 700 AED | ~asap | !departure
  nyc to sf red eye jan 22 under 250 | JFK+ > SFO | 01-22 | 250 | ~red eye
  i wanna see the northern lights, london to tromso in feb under 120 quid | LHR+ > TOS | 02-01..02-28 | 120 GBP
  Vienna to Atlantis in August 200 eur | VIE > | 08-01..08-31 | 200 EUR | ?Atlantis | !destination
  flying Montreal to Lisbon for my 40th in September, 650$ | YUL+ > LIS | 09-01..09-30 | 650 CAD | ~40th
  Tel Aviv to Athens 3/5 $120 | TLV > ATH | 120 USD | ~3/5 | !departure
  Hamburg Mallorca Pfingsten 14.05.-22.05. 150€ | HAM > | 150 EUR | ~Mallorca Pfingsten 14.05.-22.05. | !destination !departure
  Baltimore to Orlando w/ kids, june, $150 a ticket | BWI > MCO+ | 06-01..06-30 | 150 USD | ~kids | !party
  Berlin → New York, irgendwann, 400€ max | BER > JFK+ | 400 EUR | ~irgendwann
  Hamburg nach Mallorca in July 99€ | 07-01..07-31 | 99 EUR | ~Hamburg nach Mallorca
  amsterdam to barcelonna in may under 90 euro | AMS > | 05-01..05-31 | 90 EUR | ?barcelonna | !destination
  Stockholm to Phuket over christmas, 7000 sek, 1 layover max | ARN+ > HKT | 7000 SEK | one | ~christmas | !departure
  flights from narnia to edinburgh in august | > EDI | 08-01..08-31 | ?narnia | !origin
  Dublin to Vienna for the christmas markets | DUB > VIE
  Dublin to Vienna christmas trip in December | DUB > VIE | ~christmas ~December | !departure
  round trip Denver to Miami in March | DEN > MIA | 03-01..03-31 | !return
  round trip Denver to Miami March 3 or March 4 | DEN > MIA | 03-03..03-04 | !return
`);

describe('sentences as travellers type them', () => {
  it.each([
    ...WHOLE_MONTHS,
    ...RANGES_OF_DAYS,
    ...ONE_DAY,
    ...RETURN_TRIPS,
    ...NO_DATES,
    ...PARTLY_UNDERSTOOD,
  ])('$text', ({ text, fields }) => {
    expect(fieldsOf(parseSentence(text, { today: '2027-01-06' }))).toEqual(fields);
  });

  it('leaves a date in another language empty', () => {
    const draft = parseSentence('Bogota to Medellin 5 de marzo', { today: '2027-01-06' });
    expect(draft).toMatchObject({ origin: 'Bogotá', destination: 'Medellín' });
    expect(draft).not.toHaveProperty('date_from');
  });
});
