// Adjectives and words of quantity, corrected as corrections.js corrects nouns.

import { each } from './corrections.js';

const UNGRADED = { lowering: false, comparative: '', adverb: '' };

export const ADJECTIVES = {
  jó: { plural: '~k', comparative: 'jo+bb', adverb: '~l' },
  rossz: { adverb: '~ul' },
  nagy: { lowering: false, plural: '~ok', his: '~ja', comparative: '~obb', adverb: '~on' },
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
  régi: { adverb: 'rég+en', comparative: 'rég+ebbi|~bb' },
  igaz: { my: '~am', adverb: '~án|?~ul' },
  profi: { lowering: false },
  ...each('drámai kíváncsi pokoli', { adverb: '~an|?~lag' }),
  ...each('buzgó forró frankó olcsó', { adverb: '~n|?~an' }),
  késő: { adverb: '~n' },
  ...each('érzéki isteni', { adverb: '~en' }),
  ...each(
    `anyagi biológiai fizikai formai földrajzi gazdasági gyakorlati jogi kémiai lélektani logikai matematikai
    nyelvtani orvosi politikai statisztikai szakmai tartalmi társadalmi technikai`,
    { adverb: '~lag' },
  ),
  ...each(
    'átmeneti egyéni elméleti elvi eredeti erkölcsi érzelmi lelki nemzetközi pénzügyi szellemi testi történelmi',
    {
      adverb: '~leg',
    },
  ),
  sűrű: { adverb: '~n|~en' },
  fő: { adverb: '~leg' },
  valószínű: { adverb: '~leg|~en' },
  ...each('ausztrál bajor brazil brit ezüst iszlám ortodox szovjet', UNGRADED),
  ...each('argentin palesztin', { harmony: 'back', ...UNGRADED }),
  rózsaszín: { harmony: 'front', ...UNGRADED },
  ...each('angolszász katalán ómagyar porosz ruszin szász tatár', { ...UNGRADED, adverb: '~ul' }),
  héber: { ...UNGRADED, his: '~je', adverb: '~ül' },
  észt: { ...UNGRADED, adverb: '~ül' },
  fiatal: { lowering: false, adverb: '~on' },
  gazdag: { lowering: false, adverb: '~on' },
  szabad: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vastag: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vak: { lowering: false, adverb: '~on' },
  ...each('amatőr boldog vagány', { lowering: false }),
  ...each('agg avantgárd', { lowering: false, adverb: '' }),
  ...each('álnok bolond hazug pimasz pogány', { lowering: false, adverb: '~ul|?~an' }),
  ...each(
    `aljas átkozott barbár botor csalárd csúf cudar fukar galád gaz gonosz hanyag hitvány huncut
    józan kaján kancsal klassz komisz konok makacs nyamvadt nyomorult ocsmány pajzán pazar
    pocsék ravasz rohadt rút silány spontán trágár trehány undok vacak vad`,
    { adverb: '~ul|?~an' },
  ),
  idegen: { accusative: '~t', his: '~je|~e', adverb: '~ül|?~en' },
  ...each('remek szent', { adverb: '~ül|?~en' }),
  szuper: { harmony: 'front', vacillates: true, adverb: '~ül|?~en' },
  keresztény: { adverb: '~ül|~en' },
  ...each('csupasz kopasz száraz', { adverb: '~on|?~an' }),
  követelőző: {},
  pozitív: { harmony: 'back', vacillates: true, his: '~ja' },
  ...each('kínai koreai', { comparative: '', adverb: '~ul' }),
  ...each('előző ellenkező', { comparative: '', adverb: '~leg|?~en' }),
  ...each('bal kedvenc múlt volt', { comparative: '', adverb: '' }),
  // What tells when or where has no degrees.
  ...each(
    `alatti egykori előtti esti évi feletti fölötti hajnali havi heti idei itteni jelenlegi jövőbeli
    kívüli közötti mostani napi nélküli ottani szerinti tavalyi tegnapi utáni`,
    { comparative: '' },
  ),
  // These tell what something is like, and so keep theirs.
  ...each('emberfeletti hétköznapi köznapi mindennapi rendkívüli természetfeletti', {}),
  vitéz: { lowering: false, adverb: '~ül|?~en' },
  ...each('rivális saját', UNGRADED),
};

/** Most adjectives in -i tell what a thing belongs to, and have no degrees in use. These have. */
export const GRADED_IN_I = new Set(
  `baráti ciki csini cuki drámai duci egyedi egyéni elemi emberi eredeti érzéki északi déli fincsi
  gagyi gyakori hétköznapi igazi izgi kapzsi keleti kései késői kíváncsi korai közeli köznapi maradi
  messzi mindennapi nyugati óriási ósdi ősi örömteli parányi pici piti pokoli profi régimódi
  rendkívüli sunyi szexi távoli trendi tuti uncsi valódi zsugori`.split(/\s+/),
);

export const QUANTITIES = {
  sok: { lowering: true, his: '~a', comparative: 'tö+bb', adverb: '~an' },
  több: { lowering: true, his: '~je|~e', adverb: '~en' },
  kevés: { stemClass: 'shortening', comparative: '=ebb', adverb: '=en' },
  elég: { stemClass: 'shortening', adverb: '=en' },
  ...each('pár egypár egynéhány', {
    plural: '',
    accusative: '~at|~t',
    lowering: true,
    adverb: '~an',
  }),
  számos: { lowering: true, adverb: '~an' },
  legtöbb: { lowering: true, his: '~je|~e', adverb: '~en' },
  mindhárom: { stem: 'mindhárm', lowering: true, plural: '', adverb: '=an' },
  mindkettő: { his: 'mindkettej+e|~je', adverb: 'mindkett+en' },
  összes: {},
};
