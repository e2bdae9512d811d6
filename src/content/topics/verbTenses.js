export const VERB_TENSE_PAGES = [
  {
    id: 'verbs-definite',
    title: 'Definite or not',
    summary: '*olvasok* · *olvasom* · *látlak*',
    body: `
Every tense has two sets of endings. The **object** of the verb chooses between them.

{{conjugate present indefinite definite: lát}}

## Definite

- A noun with *a* or *az*: *a házat*.
- A name: *Annát*.
- A noun with an owner: *a házamat*.
- *ezt*, *azt*, *őt*, *őket*, *Önt*, *melyiket*, *magát*, *egymást*.
- A clause with *hogy*, or an “it” that is understood.

## Indefinite

- No object at all.
- A noun with no article and no owner, or with *egy* or a number: *két házat*.
- *mit*, *kit*, *valamit*, *semmit*, *mindent*.
- “Me”, “us” and the familiar “you”: *engem*, *minket*, *téged*, *titeket*.

## I → you

When the subject is *én* and the object is *téged* or *titeket*, the ending is *-lak/-lek*.

{{forms present.you.1sg past.you.1sg: lát, szeret}}`,
    examples: [
      ['Látok egy házat.', 'I see a house.'],
      ['Látom a házat.', 'I see the house.'],
      ['Tudom, hogy itt van.', 'I know that he is here.'],
      ['Anna lát engem.', 'Anna sees me.'],
      ['Várlak.', 'I am waiting for you.'],
    ],
    mistake:
      'Keeping the indefinite ending before “the”. Say *Olvasom a könyvet*, not ~~Olvasok a könyvet~~.',
  },
  {
    id: 'verbs-present',
    title: 'Present',
    summary: '*tanulok* · *kérsz* · *ülnek*',
    body: `
One tense covers “I wait” and “I am waiting”, and often the near future too. The dictionary form is the indefinite *ő* form. Verbs in *-ik*, in s, sz or z, and in two consonants or *-ít* differ a little, and have pages of their own.

The formal *Ön* takes the *ő* form, and *Önök* the *ők* form. The pronoun is left out unless it is stressed.

## Indefinite

{{conjugate present indefinite: vár, kér, ül}}

## Definite

Back verbs have a **j** in four persons. Front verbs have it only for *mi*. After s, sz or z it copies that sound: *olvassa*, *nézzük*.

{{conjugate present definite: vár, kér, küld}}`,
    examples: [
      ['Magyarul tanulok.', 'I am learning Hungarian.'],
      ['Ön beszél angolul?', 'Do you speak English?'],
      ['Várjuk a vonatot.', 'We are waiting for the train.'],
      ['Két éve itt élünk.', 'We have lived here for two years.'],
    ],
    mistake: 'Giving *Ön* the *te* ending. Say *Ön beszél*, not ~~Ön beszélsz~~.',
  },
  {
    id: 'verbs-past',
    title: 'Past',
    summary: '*tanultam* · *adott* · *értettem*',
    body: `
One tense covers “waited”, “was waiting” and “have waited”. Its sign is *-t* or the longer *-ott/-ett/-ött*, followed by the person.

{{conjugate past indefinite definite: vár}}

A front verb takes the front shape of each ending.

{{conjugate past indefinite definite: kér}}

## Short sign or long

1. **Always short:** stems that end in a vowel plus l, r, n, ny, j or ly, most longer ones in *-ad/-ed*, and *áll* and *száll*.
2. **Long only in the indefinite** *ő* **form:** most other verbs, including longer ones in *-at/-et*, and *lát*, *mond*, *kezd*, *küld*, *hord*, *fogad* and *enged*.
3. **Always long:** stems in *-ít*, most that end in two consonants, and one-syllable stems in t other than *lát*: *futottam*, *nyitottam*, *sütöttem*.

{{forms past.indefinite.1sg past.indefinite.3sg: tanul, marad, ad, lát, tanít, ért, fut, nyit}}

A vowel-final stem takes *-tt*: *nőtt*, *lőtt*.`,
    examples: [
      ['Budapesten születtem.', 'I was born in Budapest.'],
      ['Apám egy gyárban dolgozott.', 'My father worked in a factory.'],
      ['Láttad a filmet?', 'Have you seen the film?'],
      ['Nem értettem a kérdést.', 'I did not understand the question.'],
    ],
    mistake:
      'Carrying the long sign of the *ő* form into the rest. It is *adott*, but *adtam*, not ~~adottam~~.',
  },
  {
    id: 'verbs-conditional',
    title: 'Conditional',
    summary: '*szeretnék* · *várna* · *kérném*',
    body: `
“Would” is *-na/-ne*, lengthened to *-ná/-né* before an ending. It goes on the same stem as the infinitive: *menni*, *menne*.

The indefinite *én* form ends in *-nék* in every verb. The *mi* and *ti* forms are the same in both sets.

{{conjugate conditional indefinite definite: vár}}

{{conjugate conditional indefinite definite: kér}}

## Would have

Add *volna*, which never changes, to the past tense.

{{conjugate pastConditional indefinite: vár}}

After *ha*, “if”, an unreal condition has the conditional in both halves.`,
    examples: [
      ['Szeretnék egy kávét.', 'I would like a coffee.'],
      ['Megismételné a kérdést?', 'Would you repeat the question?'],
      ['Ha lenne időm, többet olvasnék.', 'If I had time, I would read more.'],
      ['Ha tudtam volna, eljöttem volna.', 'If I had known, I would have come.'],
    ],
    mistake:
      'Making *-nék* harmonise. “I would wait” is *várnék*. With a back vowel, *várnák* means “they would wait for it”.',
  },
  {
    id: 'verbs-future',
    title: 'Future',
    summary: '*várni fogok* · *leszek*',
    body: `
Use the infinitive with the present tense of *fog*. It is *fog* that shows the person and the definite object.

{{conjugate future indefinite definite: vár}}

*nem*, a question word or a stressed word goes just before *fog*, and the infinitive follows: *nem fogok várni*. Otherwise a prefix takes that place: *meg fogom írni*.

When the time is clear, the present tense is just as common.

## Will be

*van* has its own future, *lesz*.

{{conjugate present indefinite: lesz}}`,
    examples: [
      ['Sokat fogok tanulni.', 'I will study a lot.'],
      ['Meg fogom írni a levelet.', 'I will write the letter.'],
      ['Holnap Szegedre utazunk.', 'We are travelling to Szeged tomorrow.'],
      ['Este otthon leszek.', 'I will be at home in the evening.'],
    ],
    mistake:
      'Putting the person on both verbs. Only *fog* takes it: *várni fogok*, not ~~várok fogok~~.',
  },
  {
    id: 'verbs-imperative',
    title: 'Imperative',
    summary: '*várj* · *olvassa* · *segítsen*',
    body: `
The sign is **j**. It makes commands and requests, “let’s” with *mi*, and “shall I?” with *én*. It also follows *hogy* for a wish or a purpose.

{{conjugate imperative indefinite definite: vár}}

## When the j changes

- After s, sz, z or dz, it copies that sound.
- After a short vowel, t and j become **ss**. They do in *lát* and *bocsát* too.
- After a long vowel or a consonant, t and j become **ts**.
- But **st** gives **ss**, and **szt** gives **ssz**.
- The irregular verbs have stems of their own: *menjen*, *jöjjön*, *egyen*.

{{forms imperative.indefinite.2sg imperative.definite.2sg: olvas, néz, szeret, lát, tanít, tart, fest, választ}}

“Don’t” is *ne*. In a command a prefix moves behind the verb: *írd meg*, *ne írd meg*.`,
    examples: [
      ['Kérem, üljön le!', 'Please sit down.'],
      ['Itt írja alá!', 'Sign it here.'],
      ['Ne menj el!', 'Don’t go away!'],
      ['Azt kéri, hogy várjunk.', 'She asks us to wait.'],
    ],
    mistake:
      'Using *nem* in a command: say *Ne várj!* and not ~~Nem várj!~~ Also keep *mutatja*, “shows it”, apart from *mutassa*, “show it”.',
  },
  {
    id: 'verbs-infinitive',
    title: 'Infinitive, must and may',
    summary: '*várni* · *várnom kell* · *várhat*',
    body: `
The infinitive is the stem plus *-ni*. After two consonants or a long vowel plus t, it is *-ani/-eni*, except in *állni*, *szállni* and *látni*. It follows verbs such as *akar*, *tud* and *szeret*.

## Must: the personal infinitive

With *kell* and other impersonal words, the infinitive takes the person. A named person takes *-nak/-nek*. *kell* itself changes only for tense: *kellett*, “had to”, and *kellene*, “should”.

{{conjugate personalInfinitive: vár, kér, ül}}

## May: -hat/-het

This makes a new, regular verb that means “may” or “can”. It never has *-ik*. For a skill, use *tud* instead.

{{forms infinitive potential: vár, lakik, segít, megy, jön, eszik, iszik, van, alszik}}`,
    examples: [
      ['Szeretek olvasni.', 'I like reading.'],
      ['Mennem kell.', 'I have to go.'],
      ['Annának dolgoznia kell.', 'Anna has to work.'],
      ['Bejöhetek?', 'May I come in?'],
    ],
    mistake: 'Putting the person on *kell*. “I have to go” is *mennem kell*, not ~~kellek menni~~.',
  },
];
