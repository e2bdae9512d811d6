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
  ...each('forró olcsó', { adverb: '~n|?~an' }),
  késő: { adverb: '~n' },
  isteni: { adverb: '~en' },
  ...each(
    `anyagi biológiai fizikai formai földrajzi gazdasági gyakorlati jogi kémiai logikai matematikai
    nyelvtani orvosi politikai statisztikai szakmai tartalmi társadalmi technikai`,
    { adverb: '~lag' },
  ),
  ...each(
    'egyéni elméleti elvi eredeti erkölcsi érzelmi lelki pénzügyi szellemi testi történelmi',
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
  észt: { ...UNGRADED, adverb: '~ül' },
  fiatal: { lowering: false, adverb: '~on' },
  gazdag: { lowering: false, adverb: '~on' },
  szabad: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vastag: { lowering: false, plural: '~ok|~ak', adverb: '~on' },
  vak: { lowering: false, adverb: '~on' },
  ...each('amatőr boldog vagány', { lowering: false }),
  ...each('agg avantgárd', { lowering: false, adverb: '' }),
  ...each('álnok bolond hazug pimasz pogány', { lowering: false, adverb: '~ul|?~an' }),
  vitéz: { lowering: false, adverb: '~ül|?~en' },
  ...each('rivális saját', UNGRADED),
};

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
