export const ADJECTIVE_PAGES = [
  {
    id: 'adjectives',
    title: 'Adjectives',
    summary: '*piros almák* · *az almák pirosak*',
    body: `
An adjective **before its noun** takes no ending, whatever the noun has: *a nagy házakban*.

When it says what things **are**, it takes the plural, and *van* and *vannak* are left out. With no noun after it, it takes the case too: *A pirosat kérem.*

{{words plural accusative: piros, szép, zöld, régi, olcsó, nehéz, nagy}}

In the plural most adjectives link with **a** or **e**, even after a final i, ú or ű. A few have **o**, such as *nagy*, *fiatal*, *gazdag* and *boldog*, and so do *magyar*, *angol*, *olasz* and those in *-tlan*. After a or e, which lengthens, and in *kicsik*, there is just *-k*: *drágák*.

*nagyon* is “very”, *elég* is “quite” or “enough”, and *túl* is “too”. All three stand before the adjective.`,
    examples: [
      ['Ez egy szép város.', 'This is a beautiful town.'],
      ['A szobák kényelmesek.', 'The rooms are comfortable.'],
      ['Régi házban lakunk.', 'We live in an old house.'],
      ['A kávé túl meleg.', 'The coffee is too hot.'],
    ],
    mistake: 'Making the adjective agree before its noun. Say *szép házak*, not ~~szépek házak~~.',
  },
  {
    id: 'comparison',
    title: 'Comparison',
    summary: '*nagy* · *nagyobb* · *legnagyobb*',
    body: `
“More” is *-bb*, which after a consonant is usually *-abb/-ebb*. A final a or e lengthens. For “most”, put *leg-* in front of that form.

{{words comparative superlative: olcsó, drága, gyors, idős}}

These have to be learnt.

{{words comparative superlative: jó, szép, nagy, kicsi, sok, könnyű, hosszú, nehéz}}

## Than and as

“Than” is *mint*, after a comma, or the ending *-nál/-nél*. “As … as” is *olyan …, mint*, with the plain adjective.

Add *-ik* to pick one out of two: *a nagyobbik*, “the bigger one”.`,
    examples: [
      ['A vonat gyorsabb, mint a busz.', 'The train is faster than the bus.'],
      ['A bátyám idősebb nálam.', 'My brother is older than me.'],
      ['Budapest a legnagyobb város.', 'Budapest is the biggest city.'],
      ['Olyan magas, mint az apja.', 'He is as tall as his father.'],
    ],
    mistake: 'Putting *leg-* on the plain adjective. Say *legszebb*, not ~~legszép~~.',
  },
  {
    id: 'adverbs',
    title: 'Adverbs',
    summary: '*gyorsan* · *jól* · *jobban*',
    body: `
To say **how**, most adjectives add *-an/-en*, and so do their comparatives. After a or e, which lengthens, and in *olcsón*, it is just *-n*: *drágán*. A few take *-on*: *fiatalon*, *gazdagon*, *szabadon*.

{{words adverb comparativeAdverb: gyors, szép, pontos, lassú, könnyű, jó, rossz}}

Languages, *rossz* and most adjectives in *-tlan/-tlen* take *-ul/-ül*: *magyarul*, *váratlanul*. So do their comparatives: *rosszabbul*. Many in *-i* take *-lag/-leg*: *eredetileg*.

*nagyon* means “very”, and no longer has anything to do with size.

## From numbers

{{numbers group times: 2, 3, 4, 5, 6}}`,
    examples: [
      ['Lassabban, kérem!', 'More slowly, please.'],
      ['Jól beszél magyarul.', 'You speak Hungarian well.'],
      ['Hárman vagyunk.', 'There are three of us.'],
      ['Kétszer voltam Budapesten.', 'I have been to Budapest twice.'],
    ],
    mistake:
      'Using the adjective for “well”. Say *Jól vagyok*, not ~~Jó vagyok~~, which is “I am good”.',
  },
  {
    id: 'word-building',
    title: 'Building words',
    summary: '*barát* · *barátság* · *barátságos*',
    body: `
Most long words are short ones with suffixes. These are for taking a word apart: check a word that you build yourself in the dictionary.

| suffix | makes | example |
| --- | --- | --- |
| *-ás/-és* | an action | *olvasás*, reading |
| *-ság/-ség* | a quality | *szépség*, beauty |
| *-s* | “with”; a trade | *sós*, salty; *órás*, watchmaker |
| *-tlan/-tlen* | “without” | *sótlan*, unsalted |
| *-i* | “of”, “from” | *szegedi*, of Szeged |
| *-ú/-ű* | “having such a” | *kék szemű*, blue-eyed |
| *-beli* | “found in” | *városbeli*, of the town |
| *-nyi* | an amount | *kanálnyi*, a spoonful of |
| *-stul/-stül* | “and all” | *családostul*, with the whole family |
| *-né* | “wife of” | *Kovácsné*, Mrs Kovács |
| *-cska/-cske* | “little” | *felhőcske*, little cloud |

## Compounds

Read a compound from the **end**. Its last part says what it is, and chooses the endings: *vasútállomás* is an *állomás*, a station, of the *vasút*, the railway.`,
    examples: [
      ['Szeretem az olvasást.', 'I love reading.'],
      ['A szomszédok barátságosak.', 'The neighbours are friendly.'],
      ['A nagyapám szegedi volt.', 'My grandfather was from Szeged.'],
      ['Magyar állampolgárságot kérek.', 'I am applying for Hungarian citizenship.'],
    ],
    mistake:
      'Keeping a town’s capital letter before *-i*. Write *egy budapesti lakás*, not ~~egy Budapesti lakás~~.',
  },
];
