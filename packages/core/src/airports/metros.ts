export interface Metro {
  /** The IATA city code. Some are also the code of the city's main airport. */
  code: string;
  name: string;
  /** The main airport first. */
  airports: string[];
}

const metro = (code: string, name: string, airports: string): Metro => ({
  code,
  name,
  airports: airports.split(' '),
});

/** Cities with a code of their own. Other airports are grouped by their city's name and distance. */
export const METROS: readonly Metro[] = [
  metro('LON', 'London', 'LHR LGW STN LTN LCY SEN'),
  metro('PAR', 'Paris', 'CDG ORY BVA'),
  metro('MIL', 'Milan', 'MXP BGY LIN'),
  metro('ROM', 'Rome', 'FCO CIA'),
  metro('VCE', 'Venice', 'VCE TSF'),
  metro('BRU', 'Brussels', 'BRU CRL'),
  metro('FRA', 'Frankfurt', 'FRA HHN'),
  metro('STO', 'Stockholm', 'ARN BMA NYO'),
  metro('OSL', 'Oslo', 'OSL TRF'),
  metro('REK', 'Reykjavík', 'KEF RKV'),
  metro('BFS', 'Belfast', 'BFS BHD'),
  metro('GLA', 'Glasgow', 'GLA PIK'),
  metro('WAW', 'Warsaw', 'WAW WMI'),
  metro('BUH', 'Bucharest', 'OTP BBU'),
  metro('MOW', 'Moscow', 'SVO DME VKO ZIA'),
  metro('IEV', 'Kyiv', 'KBP IEV'),
  metro('TCI', 'Tenerife', 'TFS TFN'),
  metro('IST', 'Istanbul', 'IST SAW'),
  metro('IZM', 'İzmir', 'ADB'),
  metro('BAK', 'Baku', 'GYD'),
  metro('EAP', 'Basel', 'BSL'),
  metro('NYC', 'New York', 'JFK EWR LGA SWF'),
  metro('WAS', 'Washington', 'IAD DCA BWI'),
  metro('CHI', 'Chicago', 'ORD MDW'),
  metro('DFW', 'Dallas', 'DFW DAL'),
  metro('HOU', 'Houston', 'IAH HOU'),
  metro('ORL', 'Orlando', 'MCO SFB'),
  metro('DTT', 'Detroit', 'DTW'),
  metro('YTO', 'Toronto', 'YYZ YTZ'),
  metro('YMQ', 'Montréal', 'YUL YHU'),
  metro('YEA', 'Edmonton', 'YEG'),
  metro('MEX', 'Mexico City', 'MEX NLU'),
  metro('SAO', 'São Paulo', 'GRU CGH VCP'),
  metro('RIO', 'Rio de Janeiro', 'GIG SDU'),
  metro('BHZ', 'Belo Horizonte', 'CNF'),
  metro('BUE', 'Buenos Aires', 'EZE AEP'),
  metro('DXB', 'Dubai', 'DXB DWC'),
  metro('THR', 'Tehran', 'IKA THR'),
  metro('TYO', 'Tokyo', 'HND NRT'),
  metro('OSA', 'Osaka', 'KIX ITM UKB'),
  metro('SPK', 'Sapporo', 'CTS OKD'),
  metro('SEL', 'Seoul', 'ICN GMP'),
  metro('BJS', 'Beijing', 'PEK PKX'),
  metro('SHA', 'Shanghai', 'PVG SHA'),
  metro('CTU', 'Chengdu', 'TFU CTU'),
  metro('TPE', 'Taipei', 'TPE TSA'),
  metro('BKK', 'Bangkok', 'BKK DMK'),
  metro('KUL', 'Kuala Lumpur', 'KUL SZB'),
  metro('JKT', 'Jakarta', 'CGK HLP'),
  metro('MEL', 'Melbourne', 'MEL AVV MEB'),
];
