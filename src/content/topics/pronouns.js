export const POSTPOSITION_PAGE = {
  id: 'postpositions',
  title: 'Postpositions',
  summary: '*alatt* · *mellett* · *után*',
  body: `
Words such as “under” and “after” come **behind** their noun, and most leave it with no case ending: *az asztal alatt*, *ebéd után*.

Those of place come in threes, as the cases do.

{{directions: alatt, fölött, előtt, mögött, mellett, között}}

## With a person

For “beside me”, the postposition takes the owner’s ending. *Ön* stays in front, like a noun: *Ön mellett*.

{{persons: mellett, után}}

A few need a case on the noun: *a házzal szemben*, opposite the house; *a hídon át*, across the bridge; *a városon kívül*, outside the town.`,
  examples: [
    ['A posta a bank mellett van.', 'The post office is next to the bank.'],
    ['A macska az ágy alá megy.', 'The cat goes under the bed.'],
    ['Munka után találkozunk.', 'We will meet after work.'],
    ['Ki ül mögötted?', 'Who is sitting behind you?'],
  ],
  mistake: 'Putting it first, as in English. Say *a ház előtt*, not ~~előtt a ház~~.',
};

export const PRONOUN_PAGES = [
  {
    id: 'possessive-pronouns',
    title: 'Mine and yours',
    summary: '*az enyém* · *a tiéd* · *Annáé*',
    body: `
These words stand **in place of** the thing owned, and have *a* or *az* in front.

| whose | one thing | several |
| --- | --- | --- |
| mine | *enyém* | *enyéim* |
| yours | *tiéd* | *tieid* |
| his or hers | *övé* | *övéi* |
| ours | *miénk* | *mieink* |
| yours (plural) | *tiétek* | *tieitek* |
| theirs | *övék* | *övéik* |

A noun does the same with *-é*, which has one shape only: *Péteré*, *Annáé*, *az Öné*. The question is *Kié?*, “Whose is it?”

A case ending goes last: *az enyémben*, *Annáéval*.

The ending *-ék* means someone and their family: *Kovácsék*, *Annáék*.`,
    examples: [
      ['Kié ez a táska?', 'Whose is this bag?'],
      ['Ez a toll az enyém.', 'This pen is mine.'],
      ['A ház a szüleimé.', 'The house is my parents’.'],
      ['Ez az Öné?', 'Is this yours?'],
    ],
    mistake: 'Using it before a noun. “My house” is *az én házam*, not ~~az enyém ház~~.',
  },
  {
    id: 'pronouns-objects',
    title: 'Me, myself and each other',
    summary: '*engem* · *őt* · *magam*',
    body: `
An object pronoun decides which set of endings the verb takes. It is often left out, since the ending hints at it.

| object | meaning | “sees” |
| --- | --- | --- |
| *engem* | me | *lát* |
| *téged* | you | *lát* |
| *minket* | us | *lát* |
| *titeket* | you (plural) | *lát* |
| *őt*, *őket* | him or her, them | *látja* |
| *Önt*, *Önöket* | you (formal) | *látja* |

With *én* as the subject, *téged* and *titeket* take *-lak/-lek*: *látlak*.

## Myself and each other

“Myself” to “themselves” are *magam*, *magad*, *maga*, *magunk*, *magatok* and *maguk*. “Each other” is *egymás*. They take cases as nouns do, and as objects they are **definite**.`,
    examples: [
      ['Péter ismer engem.', 'Péter knows me.'],
      ['Ismerem őt.', 'I know her.'],
      ['Hogy érzi magát?', 'How do you feel?'],
      ['Szeretjük egymást.', 'We love each other.'],
    ],
    mistake: 'Taking “me” for a definite object. Say *Anna vár engem*, not ~~Anna várja engem~~.',
  },
  {
    id: 'pronouns-endings',
    title: 'At my place, about you',
    summary: '*nálam* · *hozzád* · *róla*',
    body: `
A personal pronoun does not take a case ending. The **ending becomes the stem**, and the person is added to it.

{{pronouns: adessive, allative, ablative}}

Each stem keeps one shape, so there is nothing to harmonise. “On” has a stem of its own.

{{pronouns: superessive, sublative, delative}}

{{pronouns: dative, instrumental, inessive}}

*Ön* and *Önök* take endings as nouns do: *Önnél*, *Önhöz*, *Önökkel*.`,
    examples: [
      ['Nálunk vacsorázunk.', 'We are having dinner at our place.'],
      ['Mikor jössz hozzám?', 'When are you coming to see me?'],
      ['Sokat hallottam róla.', 'I have heard a lot about him.'],
      ['Kérdezhetek Öntől valamit?', 'May I ask you something?'],
    ],
    mistake: 'Adding the ending to the pronoun. “With me” is *velem*, not ~~énnel~~.',
  },
  {
    id: 'demonstratives',
    title: 'This and that',
    summary: '*ez a ház* · *ebben a házban*',
    body: `
*ez* is “this” and *az* is “that”. Before a noun they need the article too, and **both** words take the plural and the case: *ezekben a házakban*.

The **z** turns into the first consonant of the ending. It stays in *ezt* and *azt*, and before a vowel, except in *eddig* and *addig*. In “with” it is usually the v that gives way.

{{cased: ez, az}}

A postposition is said twice, and the z drops before a consonant: *ez alatt a híd alatt*, *e mellett a ház mellett*. One that needs a case is said once: *ezzel a házzal szemben*.`,
    examples: [
      ['Ez a vonat Szegedre megy.', 'This train goes to Szeged.'],
      ['Ebben az utcában lakom.', 'I live in this street.'],
      ['Azt a könyvet kérem.', 'I would like that book.'],
      ['Ezzel a busszal megyünk.', 'We are going by this bus.'],
    ],
    mistake: 'Putting the ending on the noun alone. Say *ebben a házban*, not ~~ez a házban~~.',
  },
];
