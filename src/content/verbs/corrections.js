// Our own facts, which override those derived from Hunspell: [facts, lemmas]. Prefixed verbs inherit
// them from their base. A lemma that Hunspell lacks is added by being named here.
// docs/grammar.md explains each fact, and irregular.js how a form is written.

export default [
  // Verbs that Hunspell lists form by form, so that no class can be read from it.
  [{ transitivity: 'normal' }, 'bök csuk lök pök rak metsz játszik lő sző ró nyű vet bocsát hall'],
  [{ transitivity: 'none' }, 'hallatszik hallik illik látszik telik tetszik fő rí'],
  [{ transitivity: 'rare' }, 'alszik fekszik fürdik nő ugrik'],
  [{ transitivity: 'none', stem: 'vesz' }, 'vész'],
  [{ transitivity: 'none', stem: 'kel' }, 'kél'],

  // Verbs that Hunspell lacks.
  [{ transitivity: 'normal' }, 'grillez'],
  [{ transitivity: 'rare' }, 'szelfizik'],
  [{}, 'bulizik piknikezik rokonszenvezik tellik'],
  [{ potentialOf: 'van' }, 'lehet'],

  // Verbs that only look as if they had a prefix, and those whose prefix Hunspell hides.
  [{ transitivity: 'normal' }, 'felügyel'],
  [{ prefix: 'együtt', transitivity: 'none', dropping: 'normally' }, 'együttérez'],
  [{ prefix: 'újra' }, 'újrafeldolgoz újrafelhasznál újramegtestesül'],

  // Bases that are used only after a prefix: dolgozik, but kidolgoz.
  [{ bound: true }, 'dolgoz egyez eszel förmed képed szörnyed'],

  // Verbs that Hunspell wrongly allows an object.
  [{ transitivity: 'none' }, 'alapszik csillapszik kövérszik'],
  [
    { transitivity: 'none' },
    `alaktalanodik andalodik aszúsodik bizonytalanodik bodorodik bolydul bütykösödik csöndesül
    csucsorodik csücsörödik domborodik éjjeledik érctelenedik érdektelenedik erkölcstelenedik
    érzékenyedik fásul fintorodik gombásodik gorombul gyámoltalanodik gyarapul gyávul gyöngül
    gyűrűsödik hamvad hemperedik higgad hitványul ikrásodik jésül kedélytelenedik kénytelenedik
    keskenyedik keskenyül kifogásoltatik komiszodik kornyad könyörül kurvul lottyad marjul meddül
    nappalodik nincstelenedik nyomul orcátlanodik petyhüdik pimaszodik pofátlanodik reggeledik renyhül
    szegül széled szigorodik szótlanodik tárgyiasul tornyosul tömörödik vásik`,
  ],

  // Budding, swarming and the like. Hunspell's flags allow an object, but it rejects the forms.
  [
    { transitivity: 'none' },
    `akaródzik bimbódzik bogárzik borjadzik bőrödzik fellegzik fogzik gyökeredzik hempergődzik hibádzik
    ivarzik lelkedzik leveledzik lúdbőrzik nedvedzik nyálzik pelyhedzik puszilódzik rajzik vérengzik`,
  ],

  // Verbs whose object Hunspell denies, or that look as if they seldom took one.
  [
    { transitivity: 'normal' },
    `abortál bosszul csepül csipked eddegél gyalul iddogál indítgat kapcsolgat kényszernyugdíjaz
    kiáltoz koldul köpül köszörül nézdegél nyekerget pellengérez periodizál próbálgat ravataloz
    szapul takarítgat tépked törül üvöltöz`,
  ],
  // What is played, drunk or said can be the object: zongorázza, rivallta.
  [
    { transitivity: 'rare' },
    `citerál fial furulyál füvez gajdol hadovál játszogat kábelez karattyol kornyikál nyögdel orgonál
    piál rikkan rivall sikítoz sikkant sipítoz tarhál ujjong visítoz zengedez zongorál`,
  ],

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
  [{ linking: 'normally', imperative: 'tBecomesSs' }, 'bocsát'],
  [{ linking: 'rarely' }, 'áll múlik száll szól'],
  [{ linking: 'usually' }, 'küld'],
  [{ linking: 'always' }, 'hall'],
  [{ linking: 'normally' }, 'edz pedz'],
  [{ linking: 'either', past: 'mixed' }, 'véd'],
  [{ linking: 'sometimes', past: 'mixed' }, 'függ'],
  [{ linking: 'either', past: 'longOrShort' }, 'hull hullik'],

  // The past.
  [{ past: 'mixedOrLong' }, 'érik'],
  [{ past: 'mixed' }, 'enged feled fogad szenved tagad csipked lépked repked tépked'],
  [{ past: 'shortOrMixed' }, 'eped múlik ragad réved senyved támad tojik törik vigad'],
  [{ past: 'mixedOrShort' }, 'megragad téved'],
  [{ past: 'mixed' }, 'elragad kiragad letámad megtámad'],
  [
    { past: 'short' },
    `beleragad bennragad beragad leragad odaragad összeragad ráragad feltámad
    betéved eltéved letéved megtéved odatéved`,
  ],
  [{ past: 'long' }, 'számkivet'],
  [{ past: 'longOrMixed' }, 'küzd'],
  // As "to take (time), to be affordable" it often borrows from tellik: sok időbe tellett.
  [
    {
      forms: {
        'past indefinite 3sg': ['…', 'tell-e-tt-'],
        'conditional indefinite 3sg': ['…', 'tell-e-ne-'],
      },
      formsAlone: true,
    },
    'telik',
  ],
  [{ forms: { 'present indefinite 2pl': ['mond-tok', 'mond-o--tok'] } }, 'mond'],
  [{ forms: { 'past indefinite 3sg': ['…', 'ajánl-t- (tolerated)'] } }, 'ajánl'],

  // The first person of -ik verbs.
  [{ firstPerson: 'k' }, 'adatik baszik cseszik fingik fosik hazudik kopik születik'],
  [{ firstPerson: 'm' }, 'fuldoklik haldoklik ugrik'],
  // It has no -ik, but keeps that first person as a plea.
  [{ forms: { 'present indefinite 1sg': ['…', 'könyörg-öm'] } }, 'könyörög'],

  // Verbs that are also met without their -ik.
  [
    { mayLoseIk: true },
    `biciklizik focizik internetezik kerékpározik sakkozik teniszezik tornázik túrázik vágyik
    zongorázik zuhanyozik`,
  ],

  // Vowel-dropping stems, from those that must drop to those that merely can.
  [{ dropping: 'always' }, 'terem'],
  [
    { dropping: 'normally' },
    `céloz címez elemez ellenez ellenőriz érdekel érez fémjelez gyötör hímez jegyez jelez jellemez
    kínoz őriz peder pödör sebez seper sodor söpör szerez szoroz tipor túloz végez vérez`,
  ],
  [
    { dropping: 'usually' },
    `becsmérel bélyegez birtokol bitorol csépel éljenez érdemel gyakorol helyesel igényel ingerel irigyel ismétel
    javasol kísérel kormányoz kotor kölcsönöz közöl lélegez mérsékel őröl ösztönöz összegez pótol
    sugároz toboroz töröl üdvözöl versenyez vezérel
    ámolyog bazsalyog bolyog börtönöz inog kiképez koboz öldököl rögtönöz tébolyog továbbképez utánoz
    vegyelemez viszonoz zajog`,
  ],
  [
    { dropping: 'sometimes' },
    'bujdokol eszközöl gyalogol képez lovagol nyeldekel térdepel udvarol',
  ],
  [{ dropping: 'withObject' }, 'bérel énekel örököl pazarol ünnepel vezényel'],
  [
    { dropping: 'rarely' },
    `alelnököl cserez elnököl fegyverez hajporoz hengerel idegez káromol kerepel köröz mángorol merényel
    mészárol oroz parancsnokol párol perel porol poroz rejtjelez rostokol sürgönyöz szabályoz szemez
    szónokol tulajdonol ülnököl vádol varázsol védnököl
    akadályoz aranyoz előlegez hangsúlyoz ostoroz rabol szagol`,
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
  // Hunspell lists no full stem for these, but their imperatives are in use: hanyatoljon.
  [{ cluster: 'only' }, 'botlik csömörlik gyülemlik hajlik hanyatlik kotlik parázslik sereglik'],
  // Porol is another verb, so porlik has no settled imperative.
  [{ cluster: 'unsettled' }, 'porlik'],
  [{ cluster: 'second' }, 'fuldoklik haldoklik'],
  [{ past: 'mixed' }, 'dohányzik hiányzik lélegzik zuhanyzik'],
  [{ cluster: 'first' }, 'hangzik visszhangzik burjánzik hullámzik'],

  // Stems in sz whose second stem the rule does not give.
  [
    {
      alternation: 'szStem',
      secondStem: 'alud',
      cluster: 'only',
      past: 'short',
      potentialStems: ['al', 'alud'],
      forms: {
        'present definite 3sg': ['alu-ssza'],
        'present definite 1pl': ['alu-sszuk'],
        'present definite 2pl': ['alu-sszátok'],
        'present definite 3pl': ['alu-sszák'],
        adverbialParticiple: ['al-va', '…'],
      },
    },
    'alszik',
  ],
  [{ secondStem: 'feküd', past: 'short', potentialStems: ['feküd', 'fek'] }, 'fekszik'],
  [{ forms: { adverbialParticiple: ['fek-ve', '…'] } }, 'fekszik'],
  // Its v stands only in the present: megbúvik, but megbújt.
  [{ alternation: 'szStem', secondStem: 'búj', firstPerson: 'k', participle: 'v' }, 'búvik'],
  [{ forms: { 'imperative indefinite 3sg': ['…', 'tes-s-ék'] } }, 'tetszik'],
  [{ secondStem: 'szándékoz' }, 'szándékszik'],
  [{ cluster: 'second' }, 'emlékszik szándékszik'],
  [{ forms: { 'present indefinite 3pl': ['igyekez-nek', 'igyeksz-e--nek'] } }, 'igyekszik'],
  [{ potentialStems: ['nyugod', 'nyug'] }, 'nyugszik'],
  [{ forms: { 'past indefinite 3sg': ['…', 'esküd-t-'] } }, 'esküszik esküdik'],

  // Stems in sz that have v in the present participle: alvó, törekvő, növekvő.
  [{ participle: 'vOnly' }, 'alszik fekszik'],
  [
    { participle: 'v' },
    'cselekszik dicsekszik esküszik gyanakszik igyekszik menekszik nyugszik törekszik',
  ],
  [{ participle: 'vBeforeO' }, 'haragszik növekszik'],
  // Stems that seldom drop their vowel, but do so in these words: rabló, rablás.
  [{ participle: 'usual' }, 'elnököl hengerel káromol merényel mészárol rabol szónokol varázsol'],

  // A past participle beside the one that the past tense gives.
  [{ forms: { pastParticiple: ['…', 'ír-o-tt-'] } }, 'ír'],
];

/** Hunspell entries that are not dictionary forms. */
export const NOT_VERBS = `
  bomol dohányoz dögöl fesel foszol fuldokol haldokol hangoz háramol hiányoz omol oszol ömöl romol
  aluszik csuszamoljanak eltel kampec kapcsolódhatik ottvesz rákövetkezik válhatik
  bodyzik e-zik ö-zik tv-zik uv-zik fogyton-fogy
  bekáfol elszociografizál ellentmondat észrevevődik fölbizsuz kifejtődik kirugódik lemalacozik
  lemeózik levitézlik megátalkodik
`;
