// Adjectives and words of quantity, corrected as corrections.js corrects nouns.

import { each } from './words.js';

const LIKE_A_NOUN = { lowering: false };
const UNGRADED = { ...LIKE_A_NOUN, comparative: '', adverb: '' };

/** A people's adverb names its language: oroszok, oroszul. */
export const peopleFacts = (harmony) => ({
  ...LIKE_A_NOUN,
  harmony,
  absolute: true,
  adverb: harmony === 'back' ? '~ul' : '~ül',
});

export const ADJECTIVES = {
  jó: { plural: '~k', comparative: 'jo+bb', adverb: '~l' },
  rossz: { plural: '~ak|?~ok', adverb: '~ul' },
  nagy: {
    lowering: false,
    plural: '~ok',
    his: '~ja',
    comparative: '~obb',
    adverb: '~on',
    plainAdverb: true,
  },
  kicsi: { harmony: 'front', lowering: false, comparative: 'kis+ebb', adverb: '' },
  // It stands only before a noun.
  kis: { onlyCases: ['nominative'], comparative: '' },
  ...each('különb ezernyi milliárdnyi milliónyi', { comparative: '' }),
  szép: { comparative: 'sze+bb' },
  hosszú: { plural: '~ak|~k', comparative: 'hossz+abb', adverb: 'hossz+an' },
  lassú: { plural: '~ak|~k', comparative: 'lass+abb|~bb', adverb: 'lass+an' },
  könnyű: { plural: '~ek|~k', comparative: 'könny+ebb', adverb: 'könny+en' },
  ifjú: { plural: 'ifj+ak|~k', comparative: 'ifj+abb', adverb: '~n|ifj+an' },
  szörnyű: { plural: '~ek|~k', comparative: '~bb|?szörny+ebb', adverb: 'szörny+en|~en' },
  bő: { plural: 'bőv+ek|~k', comparative: 'bőv+ebb', adverb: 'bőv+en' },
  hű: { plural: '~ek|~k', comparative: '~bb|hív+ebb', adverb: '~en|hív+en' },
  régi: { adverb: 'rég+en', comparative: 'rég+ebbi|~bb', plainAdverb: true },
  igaz: { my: '~am', adverb: '~án|?~ul' },
  ...each('hideg meleg', { his: '~e|?~je' }),
  új: { adverb: '?~an' },
  bátor: { stemClass: 'dropping' },
  derék: { harmony: 'back', stemClass: 'shortening', adverb: '' },
  ...each('szamár szemét', { stemClass: 'shortening', adverb: '' }),
  ...each('alsó felső oldalsó túlsó végső', { plural: '~k', adverb: '' }),
  ...each('belső külső', { plural: '~k', adverb: '~leg' }),
  // Pet forms take a bare -k.
  ...each('cuki gagyi profi sunyi szexi', { ...LIKE_A_NOUN, adverb: '~n' }),
  ...each(
    'bazi ciki csini dagi duci fincsi icipici izgi pici piti pufi spéci trendi tuti uncsi',
    LIKE_A_NOUN,
  ),
  ...each('angyali drámai kíváncsi pokoli', { adverb: '~an|?~lag' }),
  ...each('bohó buzgó fakó forró frankó hiú mohó olcsó', { adverb: '~n|?~an' }),
  méltó: { adverb: '~an|~n' },
  ...each('bunkó dicső késő', { adverb: '~n' }),
  ...each('érzéki isteni mesteri művészi ördögi', { adverb: '~en' }),
  ...each(
    `állami anyagi biológiai esztétikai etikai fizikai formai földrajzi gazdasági
    genetikai gyakorlati gyári hatósági jogi katonai kémiai klinikai központi lélektani logikai
    matematikai műszaki nyelvtani orvosi politikai pszichológiai statisztikai stratégiai szakmai
    tartalmi társadalmi technikai technológiai`,
    { adverb: '~lag' },
  ),
  ...each(
    `átmeneti egészségi egyedi egyéni elméleti elvi eredeti erkölcsi értelmi érzelmi lelki
    minőségi nemzetközi pénzügyi szellemi szerkezeti területi testi történelmi üzleti zenei`,
    { adverb: '~leg' },
  ),
  sűrű: { adverb: '~n|~en' },
  fő: { adverb: '~leg' },
  valószínű: { adverb: '~leg|~en' },
  ...each('ausztrál bajor brazil brit ezüst hindu iszlám ortodox szovjet', UNGRADED),
  ...each('argentin palesztin', { harmony: 'back', ...UNGRADED }),
  rózsaszín: { harmony: 'front', ...UNGRADED },
  ...each(
    `abház angolszász asszír azték baskír búr csehszlovák drúz hucul kabar katalán kazár
    mameluk mandzsu mongol mordvin ómagyar oszét porosz ruszin szárd szász tatár vogul votják`,
    peopleFacts('back'),
  ),
  ...each('berber cseremisz észt hellén irokéz lett szír zürjén', peopleFacts('front')),
  héber: { ...peopleFacts('front'), his: '~je' },
  szlovén: { ...peopleFacts('front'), vacillates: true, adverb: '~ul|~ül' },
  // These name people as often as not.
  ...each(
    `anglikán barokk evangélikus germán görögkatolikus hajadon junior katolikus különc leszbikus
    muzulmán nagydarab nemtörődöm nomád nyomorék nyugdíjas öngyilkos pedofil protestáns református
    republikánus skandináv tálib vegán barát környezetbarát zsarnok`,
    LIKE_A_NOUN,
  ),
  // So may these, and then their object has no link.
  civil: { accusative: '~t|~et' },
  szegény: { accusative: '~et|*~t' },
  gonosz: { accusative: '~at|*~t', adverb: '~ul|?~an' },
  örök: { plural: '~ök|~ek', accusative: '~öt|~et' },
  ...each('elveszett jópofa morbid rusnya', {}),
  obszcén: { harmony: 'front', vacillates: true },
  ...each('ádáz jámbor mord torz zord', { adverb: '~ul|~an' }),
  kibaszott: { adverb: '~ul' },
  ...each('eszeveszett veszett', { adverb: '~ül|~en' }),
  őrült: { adverb: '~en|~ül' },
  fiatal: { lowering: false, adverb: '~on' },
  gazdag: { lowering: false, adverb: '~on' },
  szabad: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vastag: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vak: { lowering: false, adverb: '~on' },
  ...each('amatőr boldog karakán vagány', LIKE_A_NOUN),
  ...each('agg avantgárd', { lowering: false, adverb: '' }),
  ...each('álnok barbár bolond hazug pimasz pogány vacak', { lowering: false, adverb: '~ul|?~an' }),
  ...each(
    `aljas átkozott botor csalárd csúf cudar fukar galád gaz hanyag hitvány huncut
    józan kaján kancsal klassz komisz konok makacs nyamvadt nyomorult ocsmány pajzán pazar
    pocsék ravasz rohadt rút silány spontán trágár trehány undok vad`,
    { adverb: '~ul|?~an' },
  ),
  idegen: { accusative: '~t', his: '~je|~e', adverb: '~ül|?~en' },
  ...each('remek szent', { adverb: '~ül|?~en' }),
  szuper: { harmony: 'front', vacillates: true, adverb: '~ül|?~en' },
  keresztény: { accusative: '~t|~et', adverb: '~ül|~en' },
  ...each('csupasz kopasz száraz', { adverb: '~on|?~an' }),
  követelőző: {},
  pozitív: { harmony: 'back', vacillates: true, his: '~ja' },
  ...each('kínai koreai', { comparative: '', adverb: '~ul' }),
  ...each('előző ellenkező', { comparative: '', adverb: '~leg|?~en' }),
  ...each('bal kedvenc múlt volt', { comparative: '', adverb: '' }),
  vitéz: { lowering: false, adverb: '~ül|?~en' },
  ...each('rivális saját', UNGRADED),
};

export const QUANTITIES = {
  sok: { lowering: true, his: '~a', comparative: 'tö+bb', adverb: '~an' },
  több: { lowering: true, his: '~je|~e', adverb: '~en' },
  kevés: { stemClass: 'shortening', comparative: '=ebb', adverb: '=en' },
  elég: { stemClass: 'shortening', his: '=e', adverb: '=en' },
  ...each('pár egypár egynéhány', {
    plural: '',
    accusative: '~at|~t',
    lowering: true,
    adverb: '~an',
  }),
  számos: { lowering: true, plural: '?~ak', adverb: '~an' },
  fél: { stemClass: 'shortening', accusative: '=et|?~t', his: '=e' },
  másfél: { stemClass: 'shortening', harmony: 'front', accusative: '=et|~t', plural: '' },
  legtöbb: { lowering: true, his: '~je|~e', adverb: '~en' },
  mindhárom: { stem: 'mindhárm', lowering: true, plural: '', adverb: '=an' },
  mindkettő: { plural: '', his: 'mindkettej+e|~je', adverb: 'mindkett+en' },
  összes: { accusative: '~et|~t', plural: '?~ek' },
};
