// Whether "his" has a j, where Hunspell allows both or has it wrong. corrections.js takes these in.

import { LOWERING } from './stems.js';
import { each } from './words.js';

const WITHOUT_J = {
  ...each(
    `ábrázat állat anyag átlag bölcsészkar centrum császár csapadék csapat csarnok csatár csillag
    diktátor direktor erőszak évad évszak foglalat folyadék folyam forradalmár gladiátor harmat
    hittan hordalék illat kántor látszat magzat nádor napszak oltár ópium paradicsom prédikátor
    professzor ravatal sivatag sógor sor szappan század szérum tanár tartalék titkár toldalék udvar
    választék vásár ventilátor versszak vezérkar vihar virág zálog zamat zápor zarándok zarándoklat
    zivatar zuhatag zsinat zsoltár`,
    { his: '~a|?~ja' },
  ),
  ...each(
    `bélyeg bőr cég éden égitest egyed egyén ellenőr ezred ezrelék fegyőr füzet fűszer gép karakter
    kelet kilométer küszöb meleg negyed november október özön paraméter partner pillér polgármester
    réteg szeptember szín szőnyeg szövet telep testőr tized töltelék tőr tréner úriember üveg vég`,
    { his: '~e|?~je' },
  ),
  ...each('énekkar zenekar', { his: '~a' }),
  számítógép: { harmony: 'front', his: '~e|?~je' },
  tál: { ...LOWERING, his: '~a|?~ja' },
};

const WITH_J = {
  ...each('boríték tányér', { his: '~ja|?~a' }),
  ...each('kád sál', { ...LOWERING, his: '~ja|?~a' }),
  pék: { his: '~je|?~e' },
};

// Both are in use, and the usual one comes first.
const EITHER = {
  ...each('betyár bognár kádár kalmár kasznár molnár sark', { his: '~a|~ja' }),
  ...each('bébiszitter drukker enzim hideg telivér', { harmony: 'front', his: '~e|~je' }),
  ...each(
    `babér bazár buborék cafat citrom csillár dezodor horror kacat kánon katlan kommentár lexikon
    madzag maszat moslék mustár paplan vályog zsandár`,
    { his: '~ja|~a' },
  ),
  ...each(
    `betét cet cseléd csütörtök denevér ecset gejzír hüvelyk internet karrier kaszkadőr
    koriander krém leander liter masszőr modem műtét net nikkel pech péntek prém premier rekviem
    röntgen segéd skanzen tiszt vekker zeller zsilip zsineg`,
    { his: '~je|~e' },
  ),
  ...each('alátét áttét', { harmony: 'front', his: '~je|~e' }),
  ...each('bunker fotel hotel motel panel', { vacillates: true, his: '~je|~e|~ja' }),
  ...each('farmer pajszer', { vacillates: true, his: '~je|~ja|~e' }),
  zár: { ...LOWERING, his: '~ja|~a' },
};

// One has the j, and several do without: elődje, elődei.
const WITH_J_IF_ONE = {
  barát: { his: '~ja', hisMany: '~ai|?~jai' },
  ...each('korlát szomszéd utód', { his: '~ja|~a', hisMany: '~ai|~jai' }),
  előd: { his: '~je|~e', hisMany: '~ei|~jei' },
  ügyvéd: { hisMany: '~ei|~jei' },
  ...each('esküdt küldött', { ...LOWERING, his: '~je|~e', hisMany: '~ei|~jei' }),
  ...each('alkalmazott halott leszármazott', { ...LOWERING, hisMany: '~ai|~jai' }),
};

export const OWNED = { ...WITHOUT_J, ...WITH_J, ...EITHER, ...WITH_J_IF_ONE };
