import { cellNamed as cell } from '../../../test/verbs.js';
import {
  acceptableForms,
  ALL_CELLS,
  badgesOf,
  cellsOf,
  explain,
  formsOf,
  knownVerb,
  potentialOf,
  verbFor,
  whyEmpty,
} from './index.js';

const shown = (id, name) => formsOf(verbFor(id), cell(name));
const first = (id, name) => shown(id, name)[0];

/** The first form of each verb in one cell. */
const each = (ids, name) =>
  ids
    .split(' ')
    .map((id) => first(id, name))
    .join(' ');

/** The first form of each cell of one tense. */
const table = (id, tense) =>
  cellsOf(tense)
    .flatMap((one) => formsOf(verbFor(id), one).slice(0, 1))
    .join(', ');

test('each tense has six persons for two objects, and -lak', () => {
  expect(table('lát', 'present')).toBe(
    'látok, látsz, lát, látunk, láttok, látnak, látom, látod, látja, látjuk, látjátok, látják, látlak',
  );
  expect(table('kér', 'past')).toBe(
    'kértem, kértél, kért, kértünk, kértetek, kértek, kértem, kérted, kérte, kértük, kértétek, kérték, kértelek',
  );
  expect(table('vár', 'conditional')).toBe(
    'várnék, várnál, várna, várnánk, várnátok, várnának, várnám, várnád, várná, várnánk, várnátok, várnák, várnálak',
  );
  expect(table('tör', 'imperative')).toBe(
    'törjek, törj, törjön, törjünk, törjetek, törjenek, törjem, törd, törje, törjük, törjétek, törjék, törjelek',
  );
  expect(table('lát', 'personalInfinitive')).toBe(
    'látnom, látnod, látnia, látnunk, látnotok, látniuk',
  );
  expect(first('lát', 'future you 1sg')).toBe('látni foglak');
  expect(first('lát', 'pastConditional indefinite 1sg')).toBe('láttam volna');
  expect(first('lát', 'infinitive')).toBe('látni');
});

test('harmony is three-way or two-way, ends at an unrounded vowel, and ignores prefixes', () => {
  expect(each('ül kér vár', 'present indefinite 2pl')).toBe('ültök kértek vártok');
  expect(each('ül odaér', 'present indefinite 3pl')).toBe('ülnek odaérnek');
  expect(each('tanít ölel', 'present indefinite 1sg')).toBe('tanítok ölelek');
  expect([first('süt', 'past indefinite 3sg'), first('süt', 'past indefinite 1sg')]).toEqual([
    'sütött',
    'sütöttem',
  ]);
  expect(each('küld ül', 'personalInfinitive 1sg')).toBe('küldenem ülnöm');
  expect(first('átvisz', 'present definite 3sg')).toBe('átviszi');
});

test('some verbs with only i, í or é take back endings', () => {
  const back =
    `ír sír bír nyír hív szív vív nyit szid irt tilt szít ring bízik hízik nyílik iszik izzik
    siklik indít tisztít simít pirít sikít visít virít ritkít hígít bénít némít`.split(/\s+/);
  expect(back.filter((id) => knownVerb(id).harmony !== 'back')).toEqual([]);
  expect(each('céloz hisz visz csíp int épít', 'present indefinite 1sg')).toBe(
    'célzok hiszek viszek csípek intek építek',
  );
});

test('a sibilant takes -l for te and assimilates j, a digraph doubling its first letter', () => {
  expect(each('olvas néz főz edz fest', 'present indefinite 2sg')).toBe(
    'olvasol nézel főzöl edzel festesz',
  );
  expect(each('mászik edz játszik fest hagy', 'present definite 1pl')).toBe(
    'másszuk eddzük játsszuk festjük hagyjuk',
  );
  expect(each('mászik edz olvas', 'imperative definite 2sg')).toBe('mászd edzd olvasd');
});

test('a linking vowel follows two consonants, or a long vowel and t', () => {
  expect(each('fűt játszik edz hall ajánl véd áll száll lát', 'infinitive')).toBe(
    'fűteni játszani edzeni hallani ajánlani védeni állni szállni látni',
  );
  expect(shown('mond', 'present indefinite 2sg')).toEqual(['mondasz', 'mondsz']);
  expect(shown('zeng', 'infinitive')).toEqual(['zengeni', 'zengni']);
  expect(each('hall ajánl ért', 'present you 1sg')).toBe('hallak ajánllak értelek');
});

test('the past takes -t, -ott, or -ott for ő alone, by the class of the base', () => {
  const ids = 'tanul marad áll ad lát mond fogad enged ért hall fut elad befut';
  expect(each(ids, 'past indefinite 3sg')).toBe(
    'tanult maradt állt adott látott mondott fogadott engedett értett hallott futott eladott befutott',
  );
  expect(each(ids, 'past indefinite 1sg')).toBe(
    'tanultam maradtam álltam adtam láttam mondtam fogadtam engedtem értettem hallottam futottam eladtam befutottam',
  );
});

test('the conditional has -nék in every harmony', () => {
  expect(each('vár kér ül', 'conditional indefinite 1sg')).toBe('várnék kérnék ülnék');
  expect(first('kér', 'conditional definite 3pl')).toBe('kérnék');
  expect(shown('vár', 'conditional definite 1pl')).toEqual(
    shown('vár', 'conditional indefinite 1pl'),
  );
});

test('the imperative changes a final t, and has a short and a long form for te', () => {
  expect(each('szeret tanít fűt tart lát bocsát fest választ', 'imperative indefinite 2sg')).toBe(
    'szeress taníts fűts tarts láss bocsáss fess válassz',
  );
  expect(each('mond ad szeret tanít fest választ', 'imperative definite 2sg')).toBe(
    'mondd add szeresd tanítsd fesd válaszd',
  );
  expect(shown('kér', 'imperative definite 2sg')).toEqual(['kérd', 'kérjed']);
  expect([
    first('mutat', 'present definite 3sg'),
    first('mutat', 'imperative definite 3sg'),
  ]).toEqual(['mutatja', 'mutassa']);
});

test('an -ik verb takes -m or -k by verb, and its literary forms never lead', () => {
  expect(each('lakik dolgozik születik bújik hazudik hajlik', 'present indefinite 1sg')).toBe(
    'lakom dolgozom születek bújok hazudok hajlok',
  );
  expect(shown('lakik', 'conditional indefinite 1sg')).toEqual(['laknék', 'laknám']);
  expect(shown('lakik', 'imperative indefinite 3sg')).toEqual(['lakjon', 'lakjék']);
});

test('a stem drops its vowel always, optionally or never, and an -ik stem regains one', () => {
  expect(table('érez', 'present')).toBe(
    'érzek, érzel, érez, érzünk, éreztek, éreznek, érzem, érzed, érzi, érezzük, érzitek, érzik, érezlek',
  );
  expect(shown('énekel', 'present indefinite 1sg')).toEqual(['énekelek', 'éneklek']);
  expect(each('énekel igényel felel', 'present definite 3sg')).toBe('énekli igényli feleli');
  expect(each('ugrik fürdik hiányzik romlik', 'imperative indefinite 3sg')).toBe(
    'ugorjon fürödjön hiányozzon romoljon',
  );
  expect(each('ugrik fürdik hiányzik hangzik', 'infinitive')).toBe(
    'ugrani fürödni hiányozni hangzani',
  );
});

test('a stem in sz gives way to one in d or z outside the present', () => {
  expect(
    each(
      'alszik fekszik haragszik nyugszik öregszik igyekszik emlékszik játszik tetszik',
      'past indefinite 3sg',
    ),
  ).toBe('aludt feküdt haragudott nyugodott öregedett igyekezett emlékezett játszott tetszett');
  expect(each('alszik emlékszik emlékezik', 'present indefinite 1sg')).toBe(
    'alszom emlékszem emlékezem',
  );
  expect(first('átalszik', 'present definite 3sg')).toBe('átalussza');
});

test('a stem that ends in a vowel gains v before a vowel', () => {
  expect(each('lő nő sző fő ró hív', 'present indefinite 1sg')).toBe(
    'lövök növök szövök fövök rovok hívok',
  );
  expect(table('lő', 'imperative')).toContain('lőjem, lődd, lője, lőjük');
  expect(first('lő', 'past indefinite 3sg')).toBe('lőtt');
});

test('the irregular verbs keep their forms under a prefix', () => {
  expect(table('van', 'present')).toBe('vagyok, vagy, van, vagyunk, vagytok, vannak');
  expect(table('megy', 'present')).toBe('megyek, mész, megy, megyünk, mentek, mennek');
  expect(table('visszajön', 'present')).toBe(
    'visszajövök, visszajössz, visszajön, visszajövünk, visszajöttök, visszajönnek',
  );
  expect(table('jön', 'imperative')).toBe('jöjjek, gyere, jöjjön, jöjjünk, gyertek, jöjjenek');
  expect(each('megeszik iszik tesz elvisz lesz', 'past indefinite 3sg')).toBe(
    'megevett ivott tett elvitt lett',
  );
  expect(each('eszik iszik tesz vesz visz hisz', 'imperative definite 2sg')).toBe(
    'edd idd tedd vedd vidd hidd',
  );
  expect(shown('van', 'conditional indefinite 3sg')).toEqual(['lenne', 'volna']);
  expect(each('van megvan lesz', 'future indefinite 1sg')).toBe('leszek megleszek leszek');
  expect(first('van', 'pastConditional indefinite 3sg')).toBe('lett volna');
  expect(badgesOf(knownVerb('eszik'))).toEqual(['irregular', '-ik', 'sibilant', 'front']);
  expect(badgesOf(knownVerb('nincs'))).toEqual(['irregular', 'front']);
});

test('a prefix splits off in a command and in the future', () => {
  expect(shown('megír', 'imperative definite 2sg')).toEqual([
    'írd meg',
    'írjad meg',
    'megírd',
    'megírjad',
  ]);
  expect(shown('bejön', 'imperative indefinite 2sg')).toEqual([
    'gyere be',
    'jöjj be',
    'jöjjél be',
    'bejöjj',
    'bejöjjél',
  ]);
  expect(first('rájön', 'imperative indefinite 2sg')).toBe('jöjj rá');
  expect(first('meggyerekesít', 'imperative definite 2sg')).toBe('gyerekesítsd meg');
  expect(first('megír', 'future definite 1sg')).toBe('meg fogom írni');
  expect(first('egyetért', 'future indefinite 1sg')).toBe('egyet fogok érteni');
  expect(first('meggyullad', 'past indefinite 3sg')).toBe('meggyulladt');
  expect(knownVerb('fölvesz')).toMatchObject({
    prefix: 'föl',
    byRule: false,
  });
});

test('what only looks like a prefix stays in place', () => {
  const ids = `felel beszél kiált lehel elemez megy becsül legel felejt kiabál kirándul betűz
    ellenőriz befolyásol kifogásol kivitelez felvételizik felügyel`.split(/\s+/);
  expect(ids.filter((id) => knownVerb(id).prefix !== null)).toEqual([]);
  expect(first('leellenőriz', 'imperative definite 2sg')).toBe('ellenőrizd le');
});

test('-hat makes a regular verb, with no infinitive and no future', () => {
  const ids = 'olvas eszik iszik tesz vesz visz hisz megy jön van alszik ugrik megír'.split(' ');
  expect(ids.map((id) => potentialOf(knownVerb(id)).id).join(' ')).toBe(
    'olvashat ehet ihat tehet vehet vihet hihet mehet jöhet lehet alhat ugorhat megírhat',
  );
  expect(each('olvashat ihat', 'past indefinite 1sg')).toBe('olvashattam ihattam');
  expect(shown('megírhat', 'imperative definite 3sg')).toEqual(['megírhassa']);
  expect([...shown('mehet', 'infinitive'), ...shown('mehet', 'future indefinite 1sg')]).toEqual([]);
  expect(potentialOf(verbFor('mehet'))).toBeNull();
});

test('a defective verb leaves cells empty and says why', () => {
  const everyForm = (id) => ALL_CELLS.flatMap((one) => formsOf(knownVerb(id), one));
  expect(everyForm('nincs')).toEqual(['nincs', 'nincsen', 'nincsenek']);
  expect(table('havazik', 'past')).toBe('havazott');
  expect(table('történik', 'present')).toBe('történik, történnek');
  expect(first('szabad', 'future indefinite 3sg')).toBe('szabad lesz');
  expect(shown('kell', 'conditional indefinite 3sg')).toEqual(['kellene', 'kéne']);
  expect(table('szokott', 'past')).toContain('szoktam, szoktál, szokott');
  expect(table('siklik', 'imperative') + table('csuklik', 'imperative')).toBe('');
  expect(whyEmpty(knownVerb('siklik'), cell('imperative indefinite 2sg'))).toMatch(
    /no settled form/,
  );
  expect(whyEmpty(knownVerb('nincs'), cell('past indefinite 3sg'))).toMatch(/nem volt/);
});

test.each(['hallik', 'hírlik', 'dukál', 'jólesik', 'bekövetkezik', 'lezajlik'])(
  '%s has a third person and no other',
  (id) => {
    const used = ALL_CELLS.filter((one) => one.person && formsOf(knownVerb(id), one).length > 0);
    expect(new Set(used.map(({ person }) => person))).toEqual(new Set(['3sg', '3pl']));
  },
);

test('a verb of the third person keeps its prefix', () => {
  expect(['bekövetkezik', 'elkövetkezik'].map((id) => knownVerb(id).prefix)).toEqual(['be', 'el']);
});

test('transitivity belongs to each verb, and a prefix can change it', () => {
  expect(['megy', 'alszik', 'átalszik'].map((id) => knownVerb(id).transitivity)).toEqual([
    'none',
    'rare',
    'normal',
  ]);
  expect([...shown('megy', 'present definite 1sg'), ...shown('jön', 'past you 1sg')]).toEqual([]);
  expect(whyEmpty(knownVerb('megy'), cell('present definite 1sg'))).toMatch(/takes no object/);
});

test('a verb and its twin in -ik are different verbs', () => {
  expect(each('ér érik vesz veszik', 'past indefinite 3sg')).toBe('ért érett vett veszett');
  expect(each('nyúl nyúlik bán bánik bíz bízik', 'present indefinite 3sg')).toBe(
    'nyúl nyúlik bán bánik bíz bízik',
  );
});

test('a variant leads, or is shown with a label, or is only tolerated', () => {
  const labelled = explain(knownVerb('eszik'), cell('present indefinite 1sg'));
  expect(labelled.map(({ text, label }) => [text, label])).toEqual([
    ['eszem', null],
    ['eszek', 'informal'],
  ]);
  expect(shown('áll', 'infinitive')).toEqual(['állni']);
  expect(acceptableForms(knownVerb('áll'), cell('infinitive'))).toEqual(['állni', 'állani']);
  expect(acceptableForms(knownVerb('lakik'), cell('conditional indefinite 3sg'))).toEqual([
    'lakna',
    'laknék',
  ]);
});
