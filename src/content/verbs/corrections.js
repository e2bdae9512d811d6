// Our own facts, which override those derived from Hunspell: [facts, lemmas]. Prefixed verbs inherit
// them from their base. A lemma that Hunspell lacks is added by being named here.
// docs/grammar.md explains each fact, and irregular.js how a form is written.

export default [
  // Verbs that Hunspell lists form by form, so that no class can be read from it.
  [{ transitivity: 'normal' }, 'bök csuk lök pök rak metsz játszik lő sző ró nyű vet bocsát hall'],
  [{ transitivity: 'none' }, 'hallatszik hallik illik látszik telik tetszik fő'],
  [{ transitivity: 'rare' }, 'alszik fekszik fürdik nő ugrik'],
  [{ transitivity: 'none', harmony: 'back' }, 'rí'],
  [{ transitivity: 'none', stem: 'vesz' }, 'vész'],

  // Verbs that Hunspell lacks.
  [{ transitivity: 'normal' }, 'grillez'],
  [{}, 'bulizik piknikezik'],

  // Linking vowels.
  [{ linking: 'never', past: 'mixed', imperative: 'tBecomesSs' }, 'lát'],
  [{ imperative: 'tBecomesSs' }, 'bocsát'],
  [{ linking: 'rarely' }, 'áll száll'],
  [{ linking: 'always' }, 'edz pedz'],
  [{ linking: 'either' }, 'hull hullik'],

  // The past.
  [{ past: 'mixed' }, 'küld érik'],
  [{ past: 'mixed' }, 'enged feled fogad szenved tagad csipked lépked repked tépked'],
  [{ forms: { 'past indefinite 3sg': ['…', 'tör-ö-tt-'] } }, 'törik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'múl-o-tt-'] } }, 'múlik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'szól-o-tt- (tolerated)'] } }, 'szól'],

  // The first person of -ik verbs.
  [{ firstPerson: 'k' }, 'hazudik kopik születik'],
  [{ firstPerson: 'm' }, 'ugrik'],

  // Vowel-dropping stems, from those that must drop to those that merely can.
  [{ dropping: 'always' }, 'őriz ellenőriz'],
  [
    { dropping: 'normally' },
    `céloz elemez ellenez érez jegyez jelez jellemez képez kínoz sebez szerez szoroz túloz végez
    vérez hímez címez terem gyötör sodor söpör seper tipor pödör peder fémjelez`,
  ],
  [
    { dropping: 'usually' },
    `javasol közöl töröl üdvözöl érdekel érdemel ismétel pótol őröl kotor ösztönöz toboroz összegez
    sugároz kölcsönöz lélegez versenyez becsmérel csépel`,
  ],
  [
    { dropping: 'sometimes' },
    `énekel ünnepel vásárol gyakorol pazarol bérel igényel irigyel helyesel kísérel mérsékel ingerel
    bélyegez torol vezérel vezényel birtokol bitorol indokol kárpótol gátol ócsárol tékozol`,
  ],
  [{ dropping: 'normally', secondStem: 'kétl' }, 'kétell'],

  // Stems that hide a vowel.
  [
    {
      secondStem: 'füröd',
      alternation: 'hiddenVowel',
      keepsCluster: false,
      forms: { 'present indefinite 2sg': ['fürd-e--sz', 'füröd-sz', 'fürd-öl (literary)'] },
    },
    'fürdik',
  ],
  [{ secondStem: 'ugor' }, 'ugrik'],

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
      potentialStems: ['fek', 'feküd'],
      forms: { 'present indefinite 2pl': ['…', 'feküd-tök'] },
    },
    'fekszik',
  ],
  [{ potentialStems: ['nyugod', 'nyug'] }, 'nyugszik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'esküd-t-'] } }, 'esküszik esküdik'],
];

/** Hunspell entries that are not dictionary forms. */
export const NOT_VERBS = `
  dolgoz dohányoz egyez hiányoz
`;
