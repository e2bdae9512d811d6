export const VERB_USE_PAGES = [
  {
    id: 'verbs-lak',
    title: 'I … you',
    summary: '*látlak* · *szeretlek* · *vártalak*',
    body: `
One ending says both “I” and “you”: *-lak/-lek*. It is used only when the subject is *én* and the object is *téged* or *titeket*.

In the present it takes a linking vowel wherever *-nak/-nek* does. In the past it always has one.

{{forms present.you.1sg past.you.1sg conditional.you.1sg: vár, lát, kér, szeret, ért}}

The formal *Önt* is a definite object, and takes the definite form: *Várom Önt.*`,
    examples: [
      ['Szeretlek.', 'I love you.'],
      ['Holnap felhívlak.', 'I will call you tomorrow.'],
      ['Nem láttalak titeket.', 'I did not see you (all).'],
      ['Meg foglak látogatni.', 'I will visit you.'],
    ],
    mistake:
      'Using the ordinary *én* form before *téged*. Say *Látlak téged*, not ~~Látom téged~~.',
  },
  {
    id: 'verbs-commands',
    title: 'Irregular commands',
    summary: '*legyen* · *gyere* · *vedd*',
    body: `
The irregular verbs make their commands on a stem of their own. Most have **gy** where other verbs have j.

{{forms imperative.indefinite.2sg imperative.indefinite.3sg: lesz, megy, jön, eszik, iszik, tesz, vesz, visz, hisz}}

*van* borrows the forms of *lesz*. The everyday “come!” is *gyere* to one friend and *gyertek* to several, and *gyerünk* is “come on!”

## With a definite object

The short *te* form ends in **dd**.

{{forms imperative.definite.2sg imperative.definite.3sg: eszik, iszik, tesz, vesz, visz, hisz}}

*hadd* before the imperative means “let”: *Hadd nézzem!*, “Let me see.”`,
    examples: [
      ['Legyen szíves!', 'Be so kind.'],
      ['Jöjjön be!', 'Come in.'],
      ['Vegye le a kabátját!', 'Take off your coat.'],
      ['Tedd az asztalra!', 'Put it on the table.'],
    ],
    mistake: 'Building on the sz of the present. Say *egyen*, not ~~esszen~~.',
  },
  {
    id: 'verbs-potential',
    title: 'May and can',
    summary: '*várhat* · *mehetek* · *lehet*',
    body: `
Add *-hat/-het* to the stem to say that something is **allowed** or **possible**. The result is a regular verb with no *-ik*, and takes the usual endings.

{{forms potential: vár, kér, lakik, segít}}

These verbs use another stem.

{{forms potential: van, megy, jön, eszik, iszik, tesz, vesz, visz, hisz, alszik}}

So do other verbs with a changing stem: *emlékezhet*, *fürödhet*, *ugorhat*.

For a skill, or for being able, use *tud* with the infinitive: *Tudok úszni* is “I can swim”, and *Úszhatok* is “I may swim”.`,
    examples: [
      ['Leülhetek?', 'May I sit down?'],
      ['Fizethetek kártyával?', 'Can I pay by card?'],
      ['Itt nem parkolhat.', 'You may not park here.'],
      ['Miben segíthetek?', 'How can I help?'],
    ],
    mistake: 'Keeping the stem of the present. Say *mehetek*, not ~~megyhetek~~.',
  },
  {
    id: 'verbs-modal',
    title: 'Must, should and allowed',
    summary: '*kell* · *kellett* · *kellene*',
    body: `
Before or after an infinitive, *kell*, *lehet* and *szabad* change for **tense** but never for person.

| when | must | possible | allowed |
| --- | --- | --- | --- |
| now | *kell* | *lehet* | *szabad* |
| past | *kellett* | *lehetett* | *szabad volt* |
| would | *kellene* | *lehetne* | *szabadna* |

*kellene*, or in speech *kéne*, is “should”, and *kellett volna* is “should have”. For the future, say *kell majd*.

With *kell*, *szabad* and *sikerül*, “manage”, the infinitive shows the person: *mennem kellett*. A plain infinitive speaks of people in general, as it nearly always does with *lehet*.

*nem kell* is “need not”. “Must not” is *nem szabad* or *tilos*.`,
    examples: [
      ['Tegnap dolgoznom kellett.', 'I had to work yesterday.'],
      ['Többet kellene tanulnom.', 'I should study more.'],
      ['Itt lehet parkolni?', 'Is it possible to park here?'],
      ['Tilos dohányozni.', 'Smoking is forbidden.'],
    ],
    mistake: 'Using *nem kell* to forbid. *Nem kell bemenni* only says that you need not go in.',
  },
  {
    id: 'verbs-liking',
    title: 'I like it, it hurts',
    summary: '*tetszik* · *ízlik* · *fáj*',
    body: `
With these verbs the **thing** is the subject, and the verb agrees with it. The person takes *-nak/-nek*: *nekem*, *Annának*.

| one thing | several | meaning |
| --- | --- | --- |
| *tetszik* | *tetszenek* | like the look or sound of |
| *ízlik* | *ízlenek* | like the taste of |
| *hiányzik* | *hiányoznak* | miss |
| *kell* | *kellenek* | need |
| *fáj* | *fájnak* | hurt |

With *fáj*, the part of the body takes the owner’s ending: *Fáj a fejem.*

*tetszik* is an impression. For a lasting liking use *szeret*, which has an ordinary object: *Szeretem a zenét.*`,
    examples: [
      ['Tetszik Önnek a város?', 'Do you like the town?'],
      ['Nagyon ízlik a leves.', 'I like the soup very much.'],
      ['Fáj a torkom.', 'I have a sore throat.'],
      ['Hiányoznak a szüleim.', 'I miss my parents.'],
    ],
    mistake: 'Making yourself the subject. Say *Tetszik a ház*, not ~~Tetszem a házat~~.',
  },
  {
    id: 'verbs-habitual',
    title: 'What I usually do',
    summary: '*olvasni szoktam*',
    body: `
*szokott* with an infinitive says what someone **usually does**. It is past in form, but present in meaning.

{{conjugate past indefinite definite: szokik}}

Like *fog*, it shows the person and the definite object, and a prefix jumps in front of it: *Meg szoktam nézni a híreket.*

For “used to”, take the plain past with *régen*: *Régen sokat úsztam.*`,
    examples: [
      ['Hétkor szoktam felkelni.', 'I usually get up at seven.'],
      ['Mit szokott csinálni hétvégén?', 'What do you usually do at the weekend?'],
      ['Nem szoktunk reggelizni.', 'We do not usually have breakfast.'],
      ['Este szokta olvasni az újságot.', 'He usually reads the paper in the evening.'],
    ],
    mistake: 'Putting it in the present. Say *Úszni szoktam*, not ~~Úszni szokok~~.',
  },
  {
    id: 'verb-cases',
    title: 'Which ending a verb wants',
    summary: '*fél tőle* · *örül neki*',
    body: `
Many verbs, and some adjectives, want a certain case. English is no guide, so learn the case with the word.

| word | meaning | case |
| --- | --- | --- |
| *fél* | is afraid of | *-tól* |
| *függ* | depends on | *-tól* |
| *örül* | is glad of | *-nak* |
| *segít* | helps | *-nak* |
| *emlékszik* | remembers | *-ra* |
| *gondol* | thinks of | *-ra* |
| *készül* | prepares for | *-ra* |
| *büszke* | proud of | *-ra* |
| *találkozik* | meets | *-val* |
| *foglalkozik* | deals with | *-val* |
| *hisz* | believes in | *-ban* |
| *bízik* | trusts | *-ban* |
| *beszél* | talks about | *-ról* |
| *álmodik* | dreams of | *-ról* |
| *ért* | knows about | *-hoz* |
| *tartozik* | belongs to | *-hoz* |

*részt vesz*, “takes part”, has *-on/-en/-ön* for an event that you attend, and *-ban/-ben* for work that you share in.

Such a word is no object, so the verb is **indefinite**: *Emlékszünk a házra.*`,
    examples: [
      ['Félek a kutyától.', 'I am afraid of the dog.'],
      ['Örülök a levelednek.', 'I am glad of your letter.'],
      ['Mivel foglalkozik?', 'What do you do for a living?'],
      ['Büszke vagyok a családomra.', 'I am proud of my family.'],
    ],
    mistake: 'Copying an English object. Say *Találkozom Annával*, not ~~Találkozom Annát~~.',
  },
];
