export const POSSESSIVE_PAGES = [
  {
    id: 'possessives',
    title: 'My, your, his and her',
    summary: '*házam* · *házad* · *háza*',
    body: `
The owner is an ending on the thing owned, which usually has *a* or *az* in front. Add a pronoun only for stress: *az én házam*. *Ön* uses the “his or her” form.

## After a consonant

{{possess sg: ház, kert, bőrönd}}

## After a vowel

{{possess sg: autó, szoba, cipő}}

## His or her

After a consonant, some nouns take *-a/-e* and others *-ja/-je*, so learn this form with the noun. A few are irregular.

{{decline nominative.1sg nominative.3sg: lakás, barát, apa, anya, idő}}

## Named owners and cases

The owner comes first and does not change: *Anna háza*. A plural noun as owner still uses the “his or her” form: *a szüleim háza*.

A case ending goes last: *házamban*, *házában*.`,
    examples: [
      ['Ez az útlevelem.', 'This is my passport.'],
      ['Mi az Ön címe?', 'What is your address?'],
      ['Péter felesége orvos.', 'Péter’s wife is a doctor.'],
      ['A házunkban négy szoba van.', 'There are four rooms in our house.'],
    ],
    mistake:
      'Using the pronoun instead of the ending. “My house” is *a házam* or *az én házam*, never ~~az én ház~~.',
  },
  {
    id: 'possessives-plural',
    title: 'Several things owned',
    summary: '*házaim* · *házaid* · *házai*',
    body: `
When more than one thing is owned, the sign of the plural is **i**, never *-k*.

After a consonant, start from the “his or her” form: *háza*, *házai*, *házaim*. After most vowels, add the i straight to the noun. A final a or e lengthens: *szobáim*.

{{possess pl: ház, könyv, autó}}

A few common nouns change: *barátja* but *barátaim*, and *szülő* but *szüleim*.

A case ending goes last: *gyerekeimmel*. After a number, use the singular: *két gyerekem*.`,
    examples: [
      ['A szüleim Szegeden élnek.', 'My parents live in Szeged.'],
      ['Itt vannak az irataim.', 'Here are my documents.'],
      ['Hány évesek a gyerekei?', 'How old are your children?'],
      ['A barátainkkal utazunk.', 'We are travelling with our friends.'],
    ],
    mistake: 'Adding the owner to the ordinary plural. Say *könyveim*, not ~~könyvekem~~.',
  },
  {
    id: 'possessives-have',
    title: 'To have',
    summary: '*Van egy fiam.* · *Nincs autóm.*',
    body: `
Hungarian has no everyday verb “to have”. It says that your thing **exists**: *van*, plus the noun with its owner’s ending.

The verb agrees with the thing, never with the owner.

| meaning | one thing | several |
| --- | --- | --- |
| have | *van* | *vannak* |
| do not have | *nincs* | *nincsenek* |
| had | *volt* | *voltak* |
| will have | *lesz* | *lesznek* |

A named owner takes *-nak/-nek*. The pronouns *nekem*, *neked* and *neki* are needed only for stress.

Put *van* or *nincs* before any of these: *van kutyám*, *nincs testvérem*.

{{possess sg: kutya, testvér}}`,
    examples: [
      ['Van egy testvérem.', 'I have a brother or sister.'],
      ['Önnek vannak gyerekei?', 'Do you have children?'],
      ['Nincs időm.', 'I have no time.'],
      ['A nagyapámnak volt egy boltja.', 'My grandfather had a shop.'],
    ],
    mistake:
      'Leaving the owner off the noun. “I have a dog” is *Nekem van egy kutyám*, not ~~Nekem van egy kutya~~.',
  },
];
