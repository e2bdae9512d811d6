export const VERB_CLASS_PAGES = [
  {
    id: 'verbs-sibilant',
    title: 'Sibilant verbs',
    summary: '*olvasol* · *nézzük* · *főzzön*',
    body: `
A stem that ends in **s, sz, z** or **dz** changes two things.

## The te ending

In the indefinite present, *-sz* becomes *-ol/-el/-öl*.

{{conjugate present indefinite: olvas, néz, főz}}

## The j copies the sibilant

This happens in the definite present and all through the imperative. A two-part letter doubles its first part: **ssz**, **ddz**.

{{forms present.definite.1pl imperative.indefinite.3sg: olvas, néz, játszik, edz}}

Stems in **st** and **szt** end in t, so they are not sibilant: *festesz*, *festjük*.`,
    examples: [
      ['Mit olvasol?', 'What are you reading?'],
      ['Jól főzöl.', 'You cook well.'],
      ['Anna hozza a kávét.', 'Anna is bringing the coffee.'],
      ['Nézzük a filmet.', 'We are watching the film.'],
    ],
    mistake: 'Leaving the j in. Say *olvassa*, not ~~olvasja~~, and *nézzük*, not ~~nézjük~~.',
  },
  {
    id: 'verbs-ik',
    title: 'Verbs in -ik',
    summary: '*lakik* · *lakom* · *dolgozol*',
    body: `
These verbs end in *-ik* in the indefinite present *ő* form, which is the one in the dictionary. Take it off before you add anything else, and ignore it for harmony.

In careful speech the *én* form of most ends in *-om/-em/-öm*, even with no object. The ordinary *-ok/-ek/-ök* is common in conversation, and some verbs prefer it: *hazudok*, *válok*, *tűnök*.

{{conjugate present indefinite: lakik, dolgozik}}

The other tenses have no *-ik*.

{{forms past.indefinite.3sg conditional.indefinite.3sg: lakik, dolgozik, utazik, érkezik}}

The *-ik* can be all that tells two verbs apart: *tör* is “breaks something”, and *törik* is “gets broken”.`,
    examples: [
      ['Hol lakik?', 'Where do you live?'],
      ['Budapesten lakom.', 'I live in Budapest.'],
      ['Egy iskolában dolgozom.', 'I work in a school.'],
      ['Mikor érkezik a vonat?', 'When does the train arrive?'],
    ],
    mistake: 'Adding an ending after the *-ik*. Say *lakunk*, not ~~lakikunk~~.',
  },
  {
    id: 'verbs-linking',
    title: 'Linking vowels',
    summary: '*értesz* · *tanítani*',
    body: `
When a stem ends in **two consonants**, or in a **long vowel plus t**, a vowel goes before these endings: *-sz*, *-tok*, *-nak*, *-lak*, the conditional *-na* and the infinitive *-ni*.

{{conjugate present indefinite: tanít, ért, küld}}

{{forms infinitive conditional.indefinite.3sg: tanít, ért, hall, játszik}}

## Exceptions

*áll*, *száll* and *lát* need no linking vowel: *állni*, *szállnak*, *látsz*.

Verbs with a changing stem add these endings to their fuller one: *aludni*, *fürödni*, *emlékezni*.

A few verbs allow both in some forms: *mondasz* or *mondsz*.`,
    examples: [
      ['Értesz magyarul?', 'Do you understand Hungarian?'],
      ['Mit tanítanak itt?', 'What do they teach here?'],
      ['Szeretnék segíteni.', 'I would like to help.'],
      ['A gyerekek kint játszanak.', 'The children are playing outside.'],
    ],
    mistake: 'Piling up consonants. Say *érteni*, not ~~értni~~, and *hallani*, not ~~hallni~~.',
  },
  {
    id: 'verbs-stems',
    title: 'Changing stems',
    summary: '*érzek* · *aludt* · *lövök*',
    body: `
These verbs take the usual endings, but on more than one stem.

## A vowel that comes and goes

Some verbs drop their last vowel before an ending that starts with a vowel. Some *-ik* verbs have already dropped it in the dictionary form, and get it back before a consonant.

{{forms present.indefinite.1pl imperative.indefinite.2sg: érez, őriz, ugrik, fürdik}}

## Sz in the present only

Some verbs in *-szik* have **d** or **z** in the other tenses.

{{forms past.indefinite.3sg infinitive: alszik, fekszik, haragszik, öregszik, emlékszik}}

*játszik*, *látszik* and *tetszik* keep their sz.

## Stems with v

A few short verbs that end in a vowel shorten it, and add **v**, before another vowel.

{{forms present.indefinite.1sg present.indefinite.2sg past.indefinite.3sg: lő, nő, sző}}`,
    examples: [
      ['Jól érzem magam.', 'I feel well.'],
      ['Jól aludtál?', 'Did you sleep well?'],
      ['Emlékszem a nagymamámra.', 'I remember my grandmother.'],
      ['Szegeden nőttem fel.', 'I grew up in Szeged.'],
    ],
    mistake: 'Keeping the sz outside the present. “I slept” is *aludtam*, not ~~alsztam~~.',
  },
  {
    id: 'verbs-irregular',
    title: 'Irregular verbs',
    summary: '*van* · *megy* · *jön* · *eszik*',
    body: `
Ten common verbs have to be learnt by heart. With a prefix they keep the same forms: *elmegy*, *elment*.

## Be, go and come

In the present, each uses more than one stem.

{{conjugate present indefinite: van, megy, jön}}

In the past, each keeps to one.

{{conjugate past indefinite: van, megy, jön}}

Leave out *van* and *vannak* when you say what someone is, or what they are like. “Is not” for a place or a possession is *nincs*.

## The sz verbs

Seven verbs have **sz** in the present and lose it everywhere else.

{{forms past.indefinite.3sg infinitive imperative.indefinite.3sg: lesz, tesz, vesz, visz, hisz, eszik, iszik}}

The everyday command “come!” is *gyere* to one friend and *gyertek* to several.`,
    examples: [
      ['Otthon vagyok.', 'I am at home.'],
      ['Hová mész?', 'Where are you going?'],
      ['Vonattal jöttünk.', 'We came by train.'],
      ['Mit ettél reggelire?', 'What did you eat for breakfast?'],
    ],
    mistake:
      'Saying “is” with a job or a quality. “Anna is a doctor” is *Anna orvos*, not ~~Anna orvos van~~.',
  },
];
