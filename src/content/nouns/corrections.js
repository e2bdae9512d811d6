// Nouns and names that Hunspell lacks, gets wrong or cannot put in order. An entry replaces
// Hunspell's word, and the word's compounds follow it. docs/nouns.md explains the facts.

import { OWNED } from './owned.js';
import { LOWERING, SHORTENING, STEMS } from './stems.js';
import { each } from './words.js';

const BACK_FIRST = { harmony: 'back', vacillates: true };

// Hunspell allows these either harmony, or gives them the wrong one.
const HARMONIES = {
  ...each(
    `adapter blogger hamburger hardver hipermarket kábel klaszter póker púder roller
    sajtburger sláger szoftver szupermarket`,
    { his: '~e|~je' },
  ),
  ...each('advent ádvent amulett bankett kartell krokett omlett szonett', {}),
  ...each('karate klarinét kolesz macesz pajesz', BACK_FIRST),
  ...each('fater krapek muter pancser', { ...BACK_FIRST, his: '~ja|~je' }),
  ...each('honvéd lakcím', { harmony: 'front' }),
  cowboy: { sound: 'kauboj', his: '~ja' },
  jazz: { harmony: 'front', accusative: '~t', instrumental: 'jazz-+zel', translative: 'jazz-+zé' },
  sherry: { sound: 'seri' },
  spray: { sound: 'szpré', hyphen: true },
};

// A noun that was an adjective may link as it did, or not: hajótöröttek, indiaiak, but nácik.
const FROM_ADJECTIVES = {
  ...each(
    `derivált hajótörött sebesült sugárfertőzött tört transzformált transzponált választott
    bernáthegyi burmai földönkívüli hollandiai idevalósi indiai izlandi jénai józsefvárosi
    kisalföldi kubai kunsági londoni marokkói mexikói munkanélküli pekingi tokaji újfundlandi`,
    LOWERING,
  ),
  ...each('amcsi ezres fagyi milliárdos náci zárthelyi', {}),
};

// These are plural already, or have their owner in them.
const WITHOUT_PLURAL = each(
  `alkáliák aprófalvak aprószentek egytestvérek háromkirályok javak kisállamok léptek mindenszentek
  nehézásványok nejek üzelmek vejek anyjuk apjuk apádurad apámuram bátyámuram fiamuram gazduram
  ipamuram kiskomám kiskorod kiskorotok kiskoruk kiskorunk komámuram öcsémuram urambátyám belseje
  eleje föle híja szélte tojássárgája világvége őexcellenciája őfelsége őfensége
  őkegyelmessége őlordsága őméltósága őszentsége`,
  (word) => ({ singularOnly: true, lowering: !/[ae]$/.test(word) }),
);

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
  ...each('tudta volta', (word) => {
    const stem = word.slice(0, -1);
    return { plural: '', my: `${stem}+om`, his: `${stem}+a`, hisMany: '' };
  }),
  mivolt: { ownedOnly: true, his: '~a', hisMany: '' },
  hátul: { ownedOnly: true, his: '~ja' },
  jó: { plural: 'jav+ak|~k', my: 'jav+am', his: 'jav+a', hisMany: 'jav+ai' },
  ...each('CD LCD hátramenet projekt', {}),
  pár: { his: '~ja' },
};

export const NOUNS = {
  ...STEMS,
  ...OWNED,
  ...HARMONIES,
  ...FROM_ADJECTIVES,
  ...WITHOUT_PLURAL,
  ...TIMES,
  ...UNLISTED,
};

export const NAMES = {
  ...each('Alpok Gellért-hegy Kárpátok Országház', LOWERING),
  ...each('Halászbástya Kúria Szózat', {}),
  Lánchíd: { harmony: 'back', ...SHORTENING },
  Győr: { superessive: '~ön|?~ött' },
};
