// Our own facts, which override those derived from Hunspell: [facts, lemmas]. Prefixed verbs inherit
// them from their base. A lemma that Hunspell lacks is added by being named here.
// docs/grammar.md explains each fact, and irregular.js how a form is written.

export default [
  // Verbs that Hunspell lists form by form, so that no class can be read from it.
  [{ transitivity: 'normal' }, 'bök csuk lök pök rak metsz játszik lő sző ró nyű vet bocsát hall'],
  [{ transitivity: 'none' }, 'hallatszik hallik illik látszik telik tetszik fő rí'],
  [{ transitivity: 'rare' }, 'alszik fekszik fürdik nő ugrik'],
  [{ transitivity: 'none', stem: 'vesz' }, 'vész'],

  // Verbs that Hunspell lacks.
  [{ transitivity: 'normal' }, 'grillez'],
  [{}, 'bulizik piknikezik tellik'],
  [{ potentialOf: 'van' }, 'lehet'],

  // Verbs that only look as if they had a prefix, and one with two.
  [{ transitivity: 'normal' }, 'felügyel'],
  [{ prefix: 'újra' }, 'újrafeldolgoz újrafelhasznál újramegtestesül'],

  // Bases that are used only after a prefix: dolgozik, but kidolgoz.
  [{ bound: true }, 'dolgoz egyez eszel'],

  // Verbs that Hunspell wrongly allows an object.
  [{ transitivity: 'none' }, 'alapszik csillapszik kövérszik'],

  // Verbs that are heard with both harmonies: pisilek, pisilok.
  [{ wavers: true }, 'murdel pisil pukedlizik'],
  // Hunspell gives these only front endings, though the back ones of the rule are as usual or more so.
  [
    { harmony: 'back', wavers: true },
    'alibizik bratyiz csalizik guglizik morzéz nácizik pomádéz rokizik szajréz vándliz',
  ],
  [{ harmony: 'back' }, 'feketekávézik kavarint'],

  // Linking vowels.
  [{ linking: 'never', past: 'mixed', imperative: 'tBecomesSs' }, 'lát'],
  [{ imperative: 'tBecomesSs' }, 'bocsát'],
  [{ linking: 'rarely' }, 'áll múlik száll szól'],
  [{ linking: 'usually' }, 'küld'],
  [{ linking: 'always' }, 'hall'],
  [{ linking: 'normally' }, 'edz pedz'],
  [{ linking: 'either', past: 'mixed' }, 'véd'],
  [{ linking: 'either', past: 'longOrShort' }, 'hull hullik'],

  // The past.
  [{ past: 'mixedOrLong' }, 'érik'],
  [{ past: 'mixed' }, 'enged feled fogad szenved tagad csipked lépked repked tépked'],
  [{ forms: { 'past indefinite 3sg': ['…', 'tör-ö-tt-'] } }, 'törik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'múl-o-tt-'] } }, 'múlik'],

  // The first person of -ik verbs.
  [{ firstPerson: 'k' }, 'adatik hazudik kopik születik'],
  [{ firstPerson: 'm' }, 'fuldoklik haldoklik ugrik'],

  // Vowel-dropping stems, from those that must drop to those that merely can.
  [{ dropping: 'always' }, 'őriz ellenőriz terem'],
  [
    { dropping: 'normally' },
    `céloz címez elemez ellenez érdekel érez fémjelez gyötör hímez jegyez jelez jellemez képez kínoz
    peder pödör sebez seper sodor söpör szerez szoroz tipor túloz végez vérez`,
  ],
  [
    { dropping: 'usually' },
    `becsmérel bélyegez birtokol bitorol csépel érdemel helyesel igényel ingerel irigyel ismétel
    javasol kísérel kormányoz kotor kölcsönöz közöl lélegez mérsékel őröl ösztönöz összegez pótol
    sugároz toboroz töröl üdvözöl versenyez vezérel`,
  ],
  [{ dropping: 'withObject' }, 'bérel énekel gyakorol örököl ünnepel vezényel'],
  [
    { dropping: 'rarely' },
    `alelnököl cserez elnököl fegyverez hajporoz hengerel idegez káromol kerepel köröz mángorol merényel
    mészárol oroz parancsnokol párol perel porol poroz rejtjelez rostokol sürgönyöz szabályoz szemez
    szónokol tulajdonol ülnököl vádol varázsol védnököl`,
  ],

  // Stems that hide a vowel.
  [
    {
      secondStem: 'füröd',
      alternation: 'hiddenVowel',
      cluster: 'second',
      forms: { 'present indefinite 2sg': ['fürd-e--sz', 'füröd-sz', 'fürd-öl (literary)'] },
    },
    'fürdik',
  ],
  [{ stem: 'kétl', alternation: 'hiddenVowel', secondStem: 'kétell', cluster: 'first' }, 'kétell'],
  [{ secondStem: 'botol' }, 'botlik'],
  [{ secondStem: 'hajol' }, 'hajlik'],
  [{ secondStem: 'parázsol' }, 'parázslik'],
  [{ past: 'mixed' }, 'dohányzik hiányzik lélegzik zuhanyzik'],
  [{ cluster: 'first' }, 'hangzik visszhangzik burjánzik hullámzik'],

  // Stems in sz whose second stem the rule does not give.
  [
    {
      alternation: 'szStem',
      secondStem: 'alud',
      past: 'short',
      potentialStems: ['al', 'alud'],
      forms: {
        'present definite 3sg': ['alus-sza'],
        'present definite 1pl': ['alus-szuk'],
        'present definite 2pl': ['alus-szátok'],
        'present definite 3pl': ['alus-szák'],
      },
    },
    'alszik',
  ],
  [
    {
      secondStem: 'feküd',
      past: 'short',
      potentialStems: ['feküd', 'fek'],
      forms: { 'present indefinite 2pl': ['…', 'feküd-tök'] },
    },
    'fekszik',
  ],
  [{ forms: { 'imperative indefinite 3sg': ['…', 'tes-s-ék'] } }, 'tetszik'],
  [{ secondStem: 'szándékoz' }, 'szándékszik'],
  [{ potentialStems: ['nyugod', 'nyug'] }, 'nyugszik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'esküd-t-'] } }, 'esküszik esküdik'],
];

/** Hunspell entries that are not dictionary forms. */
export const NOT_VERBS = `
  bomol dohányoz dögöl fesel foszol fuldokol haldokol hangoz háramol hiányoz omol oszol ömöl romol
  aluszik csuszamoljanak eltel kampec kapcsolódhatik ottvesz rákövetkezik válhatik
  bodyzik e-zik ö-zik tv-zik uv-zik fogyton-fogy
`;
