// Nouns and names that Hunspell lacks, gets wrong or cannot put in order. An entry replaces
// Hunspell's word, and the word's compounds follow it. docs/nouns.md explains the facts.

/** The same facts for each of these words. */
export const each = (words, facts) =>
  Object.fromEntries(words.split(/\s+/).map((word) => [word, facts]));

const LOWERING = { lowering: true };
const SHORTENING = { stemClass: 'shortening' };

const FAMILY = {
  apa: { his: 'ap+ja|?~ja', hisMany: '~i|?ap+jai' },
  anya: { his: 'any+ja|?~ja', hisMany: '~i|?any+jai' },
  atya: { his: 'aty+ja|?~ja', hisMany: '~i|?aty+jai' },
  szülő: { hisMany: 'szül+ei|?~i' },
  fiú: { my: 'fi+am|~m', his: 'fi+a|~ja', hisMany: 'fi+ai|~i' },
  báty: { plural: 'bátyá+k', my: 'bátyá+m', his: '~ja', myMany: 'bátyá+i' },
  bátya: { his: 'báty+ja', hisMany: 'báty+jai', myMany: '~i' },
  öcs: { my: 'öcsé+m', his: 'öccs+e|?~e', myMany: 'öcsé+i' },
  nagybácsi: { my: 'nagybátyá+m|~m', his: 'nagybáty+ja|~ja', myMany: 'nagybátyá+i|~jai' },
  nagynéni: {
    harmony: 'front',
    my: 'nagynéné+m|~m',
    his: 'nagynén+je|~je',
    myMany: 'nagynéné+i|~jei',
  },
  vő: { plural: '~k|vej+ek', my: 'vej+em|~m', his: 'vej+e', hisMany: 'vej+ei' },
  férfi: {
    harmony: 'back',
    lowering: true,
    my: '~m',
    vacillates: true,
    plural: '~ak|?~k',
    his: '~ja|?~a',
    hisMany: '~jai|~ai',
    myMany: '~jai',
  },
  felmenő: {},
  barát: { his: '~ja', hisMany: '~ai|?~jai' },
  szomszéd: { his: '~ja|~a', hisMany: '~ai|~jai' },
};

// The final vowel gives way to -aj- or -ej- before "his".
const J_STEMS = {
  ajtó: { his: 'ajtaj+a|~ja', hisMany: '~i|?ajtaj+ai' },
  disznó: { his: 'disznaj+a|~ja', hisMany: '~i|?disznaj+ai|?diszn+ai' },
  zászló: { his: 'zászlaj+a|~ja', hisMany: '~i|?zászlaj+ai|?zászl+ai' },
  erdő: { his: 'erdej+e|~je', hisMany: 'erd+ei|~i|?erdej+ei', myMany: '~i|erd+ei' },
  erő: { his: 'erej+e|?~je', hisMany: '~i|?erej+ei' },
  esztendő: { his: 'esztendej+e|~je', hisMany: 'esztend+ei|~i' },
  idő: { his: 'idej+e|?~je', hisMany: '~i|?idej+ei' },
  tető: { his: 'tetej+e|~je' },
  tüdő: { his: 'tüdej+e|?~je' },
  belső: { his: 'belsej+e|~je' },
  külső: { his: 'külsej+e|~je' },
};

const OTHER_STEMS = {
  bajusz: {
    plural: '~ok|bajsz+ok',
    accusative: '~t|bajsz+ot',
    my: 'bajsz+om|~om',
    his: 'bajsz+a|~a',
  },
  bíró: { plural: '~k|bírá+k', his: '~ja|bírá+ja', hisMany: '~i|bírá+i' },
  falu: {
    stem: 'falv',
    plural: '=ak|~k',
    accusative: '~t',
    superessive: '~n',
    my: '~m',
    his: '~ja|=a',
    hisMany: '=ai|~i',
  },
  hamu: { plural: '~k|hamv+ak', his: '~ja|hamv+a', hisMany: 'hamv+ai|~i' },
  lé: { stem: 'lev', superessive: '=en|~n' },
  száj: { ...LOWERING, my: 'szá+m|~am' },
  szó: {
    stem: 'szav',
    plural: '=ak|~k',
    accusative: '~t',
    superessive: '~n|?=on',
    my: '=am|?~m',
    his: '=a|?~ja',
    hisMany: '=ai|?~i',
  },
  éjfél: { ...SHORTENING, accusative: '~t|=et', his: '=e|?~je' },
  keresztnév: SHORTENING,
  jel: { ...LOWERING, accusative: '~et|?~t' },
  szülött: { ...LOWERING, his: '~e|~je' },
  ...each('benzinár devizaár eszközár ezüstár gabonaár', { ...LOWERING, his: '~a' }),
  ...each('alj hárs', LOWERING),
  csöpp: { ...LOWERING, his: '~je' },
  ...each('fonal naptár', { ...LOWERING, accusative: '~at|~t', his: '~a' }),
  boholy: { stem: 'bolyh', stemClass: 'dropping' },
  dörgedelem: {},
  hazafi: { plural: '~ak|~k' },
  mag: {
    plural: '~ok|magv+ak',
    accusative: '~ot|?magv+at',
    his: '~ja|magv+a',
    hisMany: '~jai|magv+ai',
  },
  műhely: { accusative: '~t|~et' },
  oldal: { ...LOWERING, accusative: '~t|~at', his: '~a' },
  öröm: { accusative: '~et|~öt', his: '~e|?~je' },
  hold: { ...LOWERING, hisMany: '~jai|?~ai' },
  ...each('fej hely munkahely munkatárs újszülött koraszülött bennszülött olaj kőolaj', LOWERING),
  ...each('cipzár kaptár', { ...LOWERING, plural: '~ak|~ok', accusative: '~at|~t', his: '~ja|~a' }),
};

// Homonyms that decline apart. The commoner has no tag, and the tags are the dictionary's.
const HOMONYMS = {
  ár: { ...LOWERING, accusative: '~at|?~t', his: '~a' },
  'ár#flood': { ...LOWERING, accusative: '~t|~at', his: '~ja' },
  daru: {},
  'daru#bird': { stem: 'darv', accusative: '~t|=at', superessive: '~n' },
  kar: { his: '~ja' },
  'kar#faculty': { his: '~a' },
  nyár: { ...SHORTENING, recurring: '=anta' },
  'nyár#poplar': { ...LOWERING, his: '~ja|~a' },
  sarok: { stemClass: 'dropping' },
  'sarok#heel': { stemClass: 'dropping', ...LOWERING },
  szél: SHORTENING,
  'szél#edge': { accusative: '~t|~et', his: '~e' },
};

const WITH_OR_WITHOUT_J = {
  ...each('állat csapat csillag paradicsom sógor szappan tanár titkár udvar vihar', {
    his: '~a|?~ja',
  }),
  ...each(`bélyeg bőr cég füzet gép november október polgármester szeptember szín szőnyeg üveg`, {
    his: '~e|?~je',
  }),
  ...each('boríték tányér', { his: '~ja|?~a' }),
  ...each('énekkar zenekar', { his: '~a' }),
  ...each('fotel hotel', { vacillates: true, his: '~je|~e|~ja' }),
  citrom: { his: '~ja|~a' },
  pék: { his: '~je|?~e' },
  sál: { ...LOWERING, his: '~ja|?~a' },
  számítógép: { harmony: 'front', his: '~e|?~je' },
  tál: { ...LOWERING, his: '~a|?~ja' },
  ügyvéd: { hisMany: '~jei|?~ei' },
  zár: { ...LOWERING, his: '~ja|~a' },
  ...each('betét cet cseléd karrier krém műtét net prém segéd skanzen tiszt zsilip', {
    his: '~je|~e',
  }),
  ...each('csillár kánon kommentár lexikon mustár paplan zsandár', { his: '~ja|~a' }),
  alátét: { harmony: 'front', his: '~je|~e' },
  babér: { his: '~ja|~a' },
  // One has the j, and several do without: elődje, elődei.
  előd: { his: '~je|~e', hisMany: '~ei|~jei' },
  ...each('korlát utód', { his: '~ja|~a', hisMany: '~ai|~jai' }),
  ...each('esküdt küldött', { ...LOWERING, his: '~je|~e', hisMany: '~ei|~jei' }),
  // Hunspell gives these only the j.
  ...each('bébiszitter drukker', { harmony: 'front', his: '~e|~je' }),
  ...each('égitest egyén fegyőr úriember', { his: '~e|?~je' }),
  ...each('bölcsészkar csatár évszak forradalmár hittan vezérkar', { his: '~a|?~ja' }),
  ...each('betyár bognár erőszak kádár kalmár kasznár molnár', { his: '~a|~ja' }),
};

// "Every day", "every week".
const TIMES = {
  nap: { recurring: '~onta' },
  hajnal: { his: '~a', recurring: '~onta|~anta' },
  hét: { ...SHORTENING, recurring: '=ente' },
  tél: { ...SHORTENING, recurring: '=ente' },
  hó: { stem: 'hav', recurring: '=onta' },
  ...each('éjjel év reggel', { recurring: '~ente' }),
};

// Hunspell builds these, or has them only as adjectives. The drills need them listed.
const UNLISTED = {
  ...each(
    `anyanyelv ápoló edző férj fiatal fogorvos honosítás kávézó kerítés kirándulás könyvelő nyugdíjas
    önéletrajz sportoló sütő születés szülőváros tanító tanuló telefonszám törölköző`,
    {},
  ),
  // These are met mostly with an owner: a közelében, a hívei, a javára.
  ...each('hív mély', { his: '~e' }),
  ...each('közel veszt', { ownedOnly: true, his: '~e', hisMany: '' }),
  mivolt: { ownedOnly: true, his: '~a', hisMany: '' },
  hátul: { ownedOnly: true, his: '~ja' },
  jó: { plural: 'jav+ak|~k', my: 'jav+am', his: 'jav+a', hisMany: 'jav+ai' },
  lakcím: { harmony: 'front' },
  ...each('CD LCD hátramenet projekt', {}),
  sherry: { sound: 'seri' },
  cowboy: { sound: 'kauboj', his: '~ja' },
  híja: { singularOnly: true, unowned: true },
  pár: { his: '~ja' },
  honvéd: { harmony: 'front' },
};

export const NOUNS = {
  ...FAMILY,
  ...J_STEMS,
  ...OTHER_STEMS,
  ...HOMONYMS,
  ...WITH_OR_WITHOUT_J,
  ...TIMES,
  ...UNLISTED,
};

export const NAMES = {
  ...each('Alpok Kárpátok', LOWERING),
  Győr: { superessive: '~ön|?~ött' },
};
