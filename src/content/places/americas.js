import { towns } from './towns.js';

export const AMERICAS = [
  towns(
    'Egyesült Államok',
    `New York; Los Angeles (endzselesz); Chicago; Houston; Phoenix (főniksz); Philadelphia
    San Antonio; San Diego; Dallas (dallasz); San José (hoszé) = San Jose; Austin (ósztin)
    San Francisco; Columbus (kolumbusz); Indianapolis (indianapolisz); Charlotte- (sárlot)
    Seattle- (szietl); Denver; Washington; Boston; Nashville- (nesvil); Detroit (detrojt?)
    Portland (portlend?); Las Vegas (vegasz); Memphis (memfisz); Louisville- (vil?); Akron
    Baltimore- (baltimór); Milwaukee- (milvóki); Albuquerque- (albukörki); Tucson; Sacramento
    Kansas City (sziti); Atlanta; Miami (majami); Raleigh- (ráli); Minneapolis (minneapolisz)
    Tampa; New Orleans (orleansz); Cleveland (klívlend); Pittsburgh (pitszbörg?); Cincinnati
    Orlando; Saint Louis (lúisz) = St. Louis; Buffalo; Toledo; Youngstown (jangsztaun); Dayton
    Lorain (rén?); Salt Lake City (sziti); Richmond; Hartford; Bridgeport; New Haven (hévn)
    Newark; Trenton; New Brunswick (branzvik); Passaic (paszéik); Princeton; Rochester
    Albany (olbani); Providence- (providensz); Bethlehem; Allentown (elentaun); South Bend
    Madison; Ann Arbor; Sarasota; Naples (néplsz); Jacksonville- (vil?)
    Fort Lauderdale- (lóderdél); Oakland (óklend); Berkeley- (börkli); Palo Alto; Santa Barbara
    Honolulu; Anchorage- (enkoridzs); Brooklyn (bruklin?); Manhattan (menhetn?); Queens (kvínsz)
    Hollywood; Fairfield (ferfíld); Oklahoma City (sziti); Fresno; Pasadena; Reno; El Paso
    Arlington; Lexington; Charleston; Savannah- (szavanna); Boulder; Syracuse- (szirakjúz)
    Springfield (szpringfíld); Canton; Scranton; Stamford; Norwalk; Flint; Long Beach (bícs)
    Fort Worth (vörsz); Colorado Springs (szpringsz); Jersey City (sziti); Mesa; Aurora; Augusta
    Peoria; Erie- (íri); Utica; Ithaca; Elyria; Anaheim (enehejm); Santa Fe; Santa Cruz (krúz)
    Santa Rosa; Santa Ana; Pensacola; Daytona Beach (bícs); Tallahassee- (teleheszi?)
    Scottsdale- (dél?); Boise- (bojzi); Des Moines- (dimojn); Lincoln (linkon)
    Salem (szélem); Eugene- (dzsín?); Duluth (dulút); Saint Paul (pól) = St. Paul
    Grand Rapids (repidsz); Lansing (lenszing); Kalamazoo- (kalamazú); Gary (geri)
    Fort Wayne- (vén); Perth Amboy (amboj); Yonkers (jonkersz); Wilmington; Harrisburg
    Johnstown (dzsonsztaun); McKeesport; Little Rock (rok); Chattanooga`,
  ),
  {
    kind: 'state',
    country: 'Egyesült Államok',
    on: `Hawaii (havaji)`,
    onOrIn: `Rhode Island (ájlend?)`,
    in: `Alabama; Alaszka = Alaska; Arizona; Arkansas (arkanzasz); Kalifornia = California
      Colorado; Connecticut (konektikat); Delaware- (delever); Florida; Georgia; Idaho
      Illinois- (ilinoj); Indiana; Iowa; Kansas (kanzasz); Kentucky (kentaki); Louisiana
      Maine- (mén); Maryland (merilend?); Massachusetts (maszacsúszetsz); Michigan (micsigen?)
      Minnesota; Mississippi; Missouri (miszúri); Montana; Nebraska; Nevada
      New Hampshire- (hempsir); New Jersey- (dzsörzi); Új-Mexikó = New Mexico
      New York állam = New York State; Észak-Karolina = North Carolina
      Észak-Dakota = North Dakota; Ohio; Oklahoma; Oregon; Pennsylvania
      Dél-Karolina = South Carolina; Dél-Dakota = South Dakota; Tennessee- (teneszi)
      Texas (tekszasz); Utah- (júta); Vermont; Virginia; Washington állam = Washington State
      Nyugat-Virginia = West Virginia; Wisconsin (viszkonszin?); Wyoming (vajoming?)`,
  },
  towns(
    'Kanada',
    `Toronto; Montréal = Montreal; Vancouver; Calgary (kalgari); Edmonton; Ottawa; Winnipeg
    Hamilton; Windsor; Kitchener; Mississauga; Halifax (halifaksz); Regina; Saskatoon
    Welland (velend); Kelowna; Oshawa; Brampton; Burlington; Brantford; Lethbridge- (letbridzs)
    Niagara Falls (folsz); Guelph (gvelf); Waterloo (vaterlú); Sudbury (szadberi)
    Thunder Bay (béj); Burnaby (börnebi); Surrey- (szöri?); Laval; Kamloops (kemlupsz); Nanaimo
    Fredericton`,
  ),
  {
    kind: 'province',
    country: 'Kanada',
    on: `Új-Fundland = Newfoundland; a Prince Edward-sziget = Prince Edward Island`,
    in: `Ontario; Québec (kebek) = Quebec; Brit Columbia = British Columbia; Alberta; Manitoba
      Saskatchewan (szaszkacsevan); Új-Skócia = Nova Scotia
      Új-Brunswick (branzvik) = New Brunswick; Yukon`,
  },
  towns(
    'Mexikó',
    `Mexikóváros = Mexico City; Guadalajara; Monterrey (monterrej); Cancún; Acapulco; Mérida`,
  ),
  towns('Kuba', `Havanna = Havana`),
  towns(
    'Argentína',
    `Buenos Aires (ájresz); Rosario; Mendoza; La Plata; Mar del Plata; Bariloche (barilocse)`,
  ),
  towns(
    'Brazília',
    `São Paulo; Rio de Janeiro; Brazíliaváros = Brasília; Curitiba; Porto Alegre; Belo Horizonte
    Recife; Fortaleza; Campinas (kampinasz); Florianópolis (polisz)`,
  ),
  towns('Venezuela', `Caracas (karakasz); Maracaibo`),
  towns('Chile', `Santiago; Valparaíso`),
  towns('Uruguay', `Montevideo`),
  towns('Paraguay', `Asunción`),
  towns('Peru', `Lima`),
  towns('Kolumbia', `Bogotá; Medellín`),
  towns('Ecuador', `Quito`),
];
