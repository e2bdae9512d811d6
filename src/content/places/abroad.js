// Cities and regions outside the old Kingdom and the Americas. All take the endings of "in".

import { towns } from './towns.js';

const regions = (country, names) => ({ kind: 'region', country, in: names });

export const ABROAD = [
  towns(
    'Ausztria',
    `Bécs = Vienna / Wien; Graz (grác); Linz (linc); Salzburg; Innsbruck (inszbruk); Klagenfurt
    Villach (filah); Bregenz (brégenc); Sankt Pölten; Baden (báden); Wels (velsz); Steyr (stájer)
    Leoben; Krems (kremsz); Mödling; Dornbirn; Mariazell`,
  ),
  { kind: 'town', country: 'Ausztria', on: `Bécsújhely = Wiener Neustadt` },
  regions(
    'Ausztria',
    `Tirol = Tyrol; Stájerország = Styria; Karintia = Carinthia; Alsó-Ausztria = Lower Austria
    Felső-Ausztria = Upper Austria`,
  ),
  towns(
    'Németország',
    `Berlin; München = Munich; Hamburg; Köln = Cologne; Frankfurt; Stuttgart; Düsseldorf; Dortmund
    Essen; Bréma = Bremen; Drezda = Dresden; Lipcse = Leipzig; Hannover = Hanover; Bonn; Ulm
    Nürnberg = Nuremberg; Augsburg; Regensburg; Ingolstadt (ingolstat); Karlsruhe (karlszrúe)
    Kiel; Mannheim (manhejm); Heidelberg; Freiburg; Mainz (majnc); Wiesbaden; Aachen; Münster
    Würzburg; Duisburg; Darmstadt (darmstat); Potsdam; Weimar; Jéna = Jena; Lübeck (lübek)
    Saarbrücken; Konstanz (konstanc); Magdeburg; Braunschweig (braunsvejg); Koblenz (koblenc)
    Chemnitz (kemnic); Erlangen; Wuppertal; Offenbach (ofenbah); Dachau; Landshut
    Bayreuth (bájrojt); Gera; Zwickau`,
  ),
  regions(
    'Németország',
    `Bajorország = Bavaria; Szászország = Saxony; Baden-Württemberg; Hessen = Hesse; Brandenburg
    Türingia = Thuringia; Alsó-Szászország = Lower Saxony
    Észak-Rajna-Vesztfália = North Rhine-Westphalia`,
  ),
  towns(
    'Svájc',
    `Zürich (cürih) = Zurich; Genf = Geneva; Bern; Bázel = Basel; Lausanne- (lozann)
    Luzern = Lucerne; Winterthur; Sankt Gallen = St. Gallen; Zug; Locarno; Davos (davosz)`,
  ),
  towns(
    'Egyesült Királyság',
    `London; Manchester; Birmingham (börmingem?); Liverpool; Leeds (lídsz); Sheffield (sefild)
    Bristol; Newcastle- (keszl?); Nottingham (notingem?); Leicester; Oxford
    Cambridge- (kémbridzs); Southampton; Brighton; Reading (reding); Coventry (koventri); York
    Bath (bász); Norwich (norics); Portsmouth (portszmusz); Plymouth (plimusz)
    Bournemouth (bornmusz); Edinburgh- (edinboró); Glasgow- (glázgó); Aberdeen (eberdín); Cardiff
    Belfast; Northampton; Milton Keynes (kínz); Swindon; Bolton; Preston; Derby (derbi?); Hull
    Ipswich (ipszvics); Watford; Blackpool; Dover; Canterbury (kenterböri); Swansea- (szí?)
    Dundee- (dandi); Peterborough- (píterboró)`,
  ),
  towns('Írország', `Dublin (dablin?); Cork; Galway- (véj?); Limerick (limerik)`),
  towns(
    'Franciaország',
    `Párizs = Paris; Lyon; Marseille- (márszej); Toulouse- (tulúz); Nizza = Nice
    Bordeaux- (bordó); Strasbourg (strászbúr); Lille- (lil); Nantes- (nant); Grenoble- (grönobl)
    Cannes- (kann); Montpellier- (monpeljé); Versailles- (verszáj); Avignon; Dijon; Metz (mec)
    Rouen (ruan); Rennes- (renn); Nancy (nanszi); Toulon`,
  ),
  towns(
    'Hollandia',
    `Amszterdam = Amsterdam; Rotterdam; Hága = The Hague / Den Haag; Utrecht; Eindhoven
    Groningen; Haarlem
    Maastricht; Tilburg; Breda; Arnhem`,
  ),
  towns(
    'Belgium',
    `Brüsszel = Brussels; Antwerpen = Antwerp; Gent = Ghent; Liège- (liezs); Leuven`,
  ),
  towns(
    'Olaszország',
    `Róma = Rome; Milánó = Milan; Nápoly = Naples; Torino = Turin; Firenze = Florence; Bologna
    Velence = Venice; Genova = Genoa; Trieszt = Trieste; Verona; Padova = Padua; Palermo; Pisa
    Bari; Catania; Siena; Perugia; Bergamo; Brescia; Udine; Bolzano; Trento; Ancona; Cagliari
    Livorno; Messina; Vicenza; Mantova = Mantua; Lucca; Pavia; Piacenza; Assisi; Como; Treviso
    Gorizia`,
  ),
  towns(
    'Spanyolország',
    `Madrid; Barcelona; Valencia; Sevilla = Seville; Málaga; Alicante; Granada; Marbella; Murcia
    Pamplona; Santander; Valladolid; Palma; Tarragona; Cartagena; Oviedo; Benidorm
    Las Palmas (palmasz)`,
  ),
  towns('Portugália', `Lisszabon = Lisbon; Porto`),
  towns(
    'Svédország',
    `Stockholm; Göteborg = Gothenburg; Malmö; Uppsala; Lund; Helsingborg; Örebro`,
  ),
  towns('Norvégia', `Oslo; Stavanger; Trondheim (trondhejm)`),
  towns('Dánia', `Koppenhága = Copenhagen; Aarhus (órhusz)`),
  towns('Finnország', `Helsinki; Turku; Oulu; Lahti`),
  towns('Izland', `Reykjavík`),
  towns('Észtország', `Tallinn`),
  towns('Lettország', `Riga`),
  towns('Litvánia', `Vilnius (vilniusz)`),
  towns(
    'Lengyelország',
    `Varsó = Warsaw; Krakkó = Kraków / Cracow; Gdańsk; Poznań (poznany); Wrocław (vroclav)
    Katowice; Łódź (lúdzs); Zakopane; Tarnów (tarnuv)`,
  ),
  towns(
    'Csehország',
    `Prága = Prague; Brno = Brno / Brünn; Ostrava; Plzeň (plzeny) = Pilsen; Olomouc
    Karlovy Vary (vari); Liberec`,
  ),
  towns(
    'Románia',
    `Bukarest = Bucharest; Konstanca = Constanța; Bákó = Bacău; Craiova; Iași (jási)
    Ploiești (plojesti); Suceava; Galac = Galați`,
  ),
  towns('Szerbia', `Belgrád = Belgrade; Nis = Niš`),
  towns('Horvátország', `Split; Dubrovnik; Zára = Zadar; Póla = Pula; Abbázia = Opatija; Šibenik`),
  towns('Szlovénia', `Ljubljana; Maribor`),
  towns('Bosznia-Hercegovina', `Szarajevó = Sarajevo`),
  towns('Bulgária', `Szófia = Sofia; Várna = Varna`),
  towns('Görögország', `Athén (atén?) = Athens; Szaloniki (niki?) = Thessaloniki`),
  towns('Törökország', `Isztambul = Istanbul; Ankara; Izmir`),
  towns(
    'Ukrajna',
    `Kijev = Kyiv / Kiev; Lemberg = Lviv; Odessza = Odesa; Harkiv = Kharkiv
    Csernyivci = Chernivtsi; Dnyipro = Dnipro`,
  ),
  towns(
    'Oroszország',
    `Moszkva = Moscow; Kazany = Kazan; Novoszibirszk (birszk) = Novosibirsk; Volgográd = Volgograd
    Szocsi = Sochi`,
  ),
  { kind: 'town', country: 'Oroszország', on: `Szentpétervár = Saint Petersburg` },
  towns('Fehéroroszország', `Minszk = Minsk`),
  towns(
    'Izrael',
    `Jeruzsálem = Jerusalem; Tel-Aviv = Tel Aviv; Haifa; Netánja = Netanya; Asdód = Ashdod
    Beér-Seva = Beersheba; Ramat Gan; Herzlija = Herzliya; Eilat; Holon; Rehovot
    Askelón = Ashkelon; Hadera; Naharija = Nahariya; Petah Tikva; Názáret = Nazareth; Akkó = Acre
    Tibériás = Tiberias`,
  ),
  towns('Egyesült Arab Emírségek', `Dubaj = Dubai; Abu-Dzabi = Abu Dhabi`),
  towns('Egyiptom', `Kairó = Cairo; Alexandria`),
  towns('Dél-Afrika', `Johannesburg; Fokváros = Cape Town; Pretoria; Durban`),
  towns('Kenya', `Nairobi`),
  towns('Irán', `Teherán = Tehran`),
  towns('India', `Újdelhi = New Delhi; Mumbai`),
  towns('Kína', `Peking = Beijing; Sanghaj = Shanghai`),
  towns(
    'Japán',
    `Tokió = Tokyo; Oszaka = Osaka; Jokohama = Yokohama; Hirosima = Hiroshima; Szapporo = Sapporo`,
  ),
  towns('Dél-Korea', `Szöul = Seoul`),
  towns('Thaiföld', `Bangkok`),
  towns('Vietnám', `Hanoi`),
  towns('Indonézia', `Jakarta`),
  towns('Malajzia', `Kuala Lumpur`),
  towns('Fülöp-szigetek', `Manila`),
  towns('Irak', `Bagdad = Baghdad`),
  towns('Szíria', `Damaszkusz = Damascus`),
  towns('Libanon', `Bejrút = Beirut`),
  towns('Katar', `Doha`),
  towns('Grúzia', `Tbiliszi = Tbilisi`),
  towns('Marokkó', `Casablanca; Rabat`),
  towns('Tunézia', `Tunisz = Tunis`),
  towns('Nigéria', `Lagos (lagosz)`),
  towns('Ciprus', `Nicosia; Larnaca`),
  towns('Málta', `Valletta`),
  towns('Moldova', `Kisinyov = Chișinău`),
  towns('Albánia', `Tirana`),
  towns('Montenegró', `Podgorica`),
  towns('Észak-Macedónia', `Szkopje = Skopje`),
  towns(
    'Ausztrália',
    `Sydney- (szidni); Melbourne- (melbörn); Brisbane- (brizben); Perth (pörsz); Canberra; Hobart
    Adelaide- (edeléd); Darwin; Gold Coast (kószt); Geelong; Wollongong; Cairns (kernz)
    Townsville- (vil?); Launceston; Fremantle- (frimentl); Toowoomba; Parramatta`,
  ),
  {
    kind: 'state',
    country: 'Ausztrália',
    in: `Új-Dél-Wales (velsz) = New South Wales; Victoria; Queensland (kvínzlend?)
      Nyugat-Ausztrália = Western Australia; Dél-Ausztrália = South Australia`,
  },
  towns(
    'Új-Zéland',
    `Auckland (óklend?); Wellington; Christchurch (krájsztcsörcs); Dunedin (dönídin); Rotorua`,
  ),
];
