import { lazy } from './lazy';

/** The sources have no states, which people type to tell one Portland or Springfield from another. */
const AIRPORTS_BY_STATE: Readonly<Record<string, string>> = {
  'Alabama, AL': 'BHM HSV MOB MGM',
  'Alaska, AK': 'ANC FAI JNU KTN',
  'Arizona, AZ': 'PHX TUS AZA FLG YUM',
  'Arkansas, AR': 'LIT XNA',
  'California, CA': 'LAX SFO SAN SJC OAK SMF SNA BUR ONT LGB PSP FAT SBA MRY STS SBP',
  'Colorado, CO': 'DEN COS ASE GJT EGE DRO',
  'Connecticut, CT': 'BDL HVN',
  'Delaware, DE': 'ILG',
  'Florida, FL': 'MIA MCO FLL TPA RSW DJT JAX SRQ SFB PNS PIE EYW ECP TLH MLB DAB VPS GNV',
  'Georgia, GA': 'ATL SAV AGS CSG ABY',
  'Hawaii, HI': 'HNL OGG KOA LIH ITO',
  'Idaho, ID': 'BOI IDA LWS',
  'Illinois, IL': 'ORD MDW SPI PIA MLI BMI',
  'Indiana, IN': 'IND SBN FWA EVV LAF',
  'Iowa, IA': 'DSM CID BRL',
  'Kansas, KS': 'ICT MHK',
  'Kentucky, KY': 'SDF LEX',
  'Louisiana, LA': 'MSY BTR SHV LFT AEX',
  'Maine, ME': 'PWM BGR AUG',
  'Maryland, MD': 'BWI',
  'Massachusetts, MA': 'BOS ACK MVY ORH',
  'Michigan, MI': 'DTW GRR LAN TVC',
  'Minnesota, MN': 'MSP RST DLH',
  'Mississippi, MS': 'JAN GPT GTR GLH',
  'Missouri, MO': 'STL MCI SGF COU',
  'Montana, MT': 'BZN BIL MSO',
  'Nebraska, NE': 'OMA LNK',
  'Nevada, NV': 'LAS RNO',
  'New Hampshire, NH': 'MHT',
  'New Jersey, NJ': 'EWR ACY TTN',
  'New Mexico, NM': 'ABQ SAF',
  'New York, NY': 'JFK LGA SWF BUF ROC ALB SYR HPN ISP ART',
  'North Carolina, NC': 'CLT RDU GSO AVL ILM FAY OAJ PGV',
  'North Dakota, ND': 'FAR BIS GFK',
  'Ohio, OH': 'CLE CMH CVG DAY CAK LCK',
  'Oklahoma, OK': 'OKC TUL',
  'Oregon, OR': 'PDX EUG MFR RDM',
  'Pennsylvania, PA': 'PHL PIT MDT ABE',
  'Rhode Island, RI': 'PVD',
  'South Carolina, SC': 'CHS MYR GSP CAE FLO',
  'South Dakota, SD': 'FSD RAP ATY',
  'Tennessee, TN': 'BNA MEM TYS CHA MKL TRI',
  'Texas, TX': 'DFW IAH AUS DAL HOU SAT ELP MAF LBB AMA CRP',
  'Utah, UT': 'SLC PVU SGU',
  'Vermont, VT': 'BTV',
  'Virginia, VA': 'RIC ORF ROA CHO',
  'Washington, WA': 'SEA GEG',
  'West Virginia, WV': 'CRW',
  'Wisconsin, WI': 'MKE MSN GRB ATW',
  'Wyoming, WY': 'JAC',
  'Alberta, AB': 'YYC YEG',
  'British Columbia, BC': 'YVR YYJ YLW',
  'Newfoundland, NL': 'YYT',
  'New Brunswick, NB': 'YSJ YQM',
  'Manitoba, MB': 'YWG',
  'Nova Scotia, NS': 'YHZ YQY',
  'Ontario, ON': 'YYZ YTZ YOW YHM YXU YQG',
  'Quebec, QC': 'YUL YQB',
  'Saskatchewan, SK': 'YXE YQR',
};

interface State {
  name: string;
  abbreviation: string;
}

const statesByAirport = lazy(() => {
  const states = new Map<string, State>();
  for (const [label, codes] of Object.entries(AIRPORTS_BY_STATE)) {
    const [name = '', abbreviation = ''] = label.split(', ');
    for (const code of codes.split(' ')) states.set(code, { name, abbreviation });
  }
  return states;
});

/** The state or province of the larger airports of the United States and Canada. */
export function stateOf(code: string): State | undefined {
  return statesByAirport().get(code);
}
