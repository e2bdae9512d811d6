// Nouns whose stem or link Hunspell gets wrong or cannot put in order. corrections.js takes these in.

import { each } from './words.js';

export const LOWERING = { lowering: true };
export const SHORTENING = { stemClass: 'shortening' };

const FAMILY = {
  apa: { his: 'ap+ja|?~ja', hisMany: '~i|?ap+jai' },
  anya: { his: 'any+ja|?~ja', hisMany: '~i|?any+jai' },
  atya: { his: 'aty+ja|?~ja', hisMany: '~i|?aty+jai' },
  ...each('szülő ükszülő', (word) => ({ hisMany: `${word.slice(0, -1)}+ei|?~i` })),
  ...each('fiú kisfiú nagyfiú', (word) => {
    const stem = word.slice(0, -1);
    return { my: `${stem}+am|~m`, his: `${stem}+a|~ja`, hisMany: `${stem}+ai|~i` };
  }),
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
    hisMany: '~ai|~jai',
    myMany: '~jai',
  },
  felmenő: {},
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
  lé: { stem: 'lev', accusative: '=et|?~t', superessive: '=en|~n' },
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
  ...each('fonal naptár raktár', { ...LOWERING, accusative: '~at|~t', his: '~a' }),
  boholy: { stem: 'bolyh', stemClass: 'dropping' },
  dörgedelem: {},
  ...each('atyafi hazafi honfi', { plural: '~ak|~k' }),
  ifjú: { plural: 'ifj+ak|~k', his: '~ja', hisMany: 'ifj+ai|~i' },
  odú: { plural: '~k|odv+ak', accusative: '~t|?odv+at', his: '~ja|odv+a', hisMany: '~i|odv+ai' },
  tetű: {
    plural: 'tetv+ek|~k',
    accusative: '~t|tetv+et',
    his: '~je|tetv+e',
    hisMany: 'tetv+ei|~i',
  },
  fattyú: { plural: '~k|fatty+ak', accusative: '~t|fatty+at', his: '~ja|fatty+a' },
  jármű: { stem: 'járműv', accusative: '=et|~t', his: '=e|?~je' },
  szemét: { ...SHORTENING, his: '=e|~je' },
  ...each('seprű szegfű', {}),
  ...each('egész meny', { ...LOWERING, accusative: '~et|~t' }),
  bronz: { accusative: '~ot|~t' },
  ...each('reneszánsz spájz', { accusative: '~t|~ot' }),
  ...each('nonszensz spejz', { accusative: '~t|~et' }),
  erdőszél: { his: '~e' },
  tyúkól: LOWERING,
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

export const STEMS = { ...FAMILY, ...J_STEMS, ...OTHER_STEMS, ...HOMONYMS };
