/** Common airlines by IATA code, for sources that give no name. */
export const AIRLINE_NAMES = new Map(
  (
    'A3 Aegean|AA American Airlines|AC Air Canada|AD Azul|AF Air France|AI Air India|AK AirAsia|' +
    'AM Aeroméxico|AR Aerolíneas Argentinas|AS Alaska Airlines|AT Royal Air Maroc|AV Avianca|AY Finnair|' +
    'AZ ITA Airways|B6 JetBlue|BA British Airways|BR EVA Air|BT airBaltic|CA Air China|CI China Airlines|' +
    'CM Copa Airlines|CX Cathay Pacific|CZ China Southern|DE Condor|DL Delta|DY Norwegian|EI Aer Lingus|' +
    'EK Emirates|ET Ethiopian Airlines|EW Eurowings|EY Etihad|F9 Frontier|FI Icelandair|FJ Fiji Airways|' +
    'FR Ryanair|FZ flydubai|G3 GOL|GA Garuda Indonesia|HV Transavia|IB Iberia|JL Japan Airlines|JQ Jetstar|' +
    'KE Korean Air|KL KLM|KQ Kenya Airways|LA LATAM|LG Luxair|LH Lufthansa|LO LOT|LS Jet2|LX Swiss|LY El Al|' +
    'MH Malaysia Airlines|MS EgyptAir|MU China Eastern|NH ANA|NZ Air New Zealand|OS Austrian|' +
    'PC Pegasus|PR Philippine Airlines|QF Qantas|QR Qatar Airways|SA South African Airways|SK SAS|' +
    'SN Brussels Airlines|SQ Singapore Airlines|SV Saudia|TG Thai Airways|TK Turkish Airlines|' +
    'TO Transavia France|TP TAP Air Portugal|TR Scoot|TS Air Transat|U2 easyJet|UA United|UX Air Europa|' +
    'V7 Volotea|VA Virgin Australia|VN Vietnam Airlines|VS Virgin Atlantic|VY Vueling|W4 Wizz Air Malta|' +
    'W6 Wizz Air|WN Southwest|WS WestJet|Y4 Volaris|ZH Shenzhen Airlines|5J Cebu Pacific|6E IndiGo'
  )
    .split('|')
    .map((entry) => [entry.slice(0, 2), entry.slice(3)]),
);
