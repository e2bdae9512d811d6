export const SENTENCE_PAGES = [
  {
    id: 'questions',
    title: 'Questions',
    summary: '*ki?* · *mi?* · *hol?* · *mikor?*',
    body: `
A yes-or-no question has the words of a statement. Only the tune changes: it rises on the last syllable but one, and falls on the last.

A question word stands **right before the verb**, and the tune falls from it.

| word | asks |
| --- | --- |
| *ki*, *mi* | who, what |
| *hol* | where |
| *hová*, *honnan* | where to, where from |
| *mikor* | when |
| *miért* | why |
| *hogy*, *hogyan* | how |
| *milyen* | what … like |
| *melyik* | which |
| *hány*, *mennyi* | how many, how much |

*ki* and *mi* take endings as nouns do: *kit*, *kivel*, *miről*. The answer usually has the same ending.`,
    examples: [
      ['Beszél magyarul?', 'Do you speak Hungarian?'],
      ['Hol született?', 'Where were you born?'],
      ['Kivel él? A férjemmel.', 'Who do you live with? With my husband.'],
      ['Mit jelent ez a szó?', 'What does this word mean?'],
    ],
    mistake:
      'Parting the question word from its verb. Say *Hol lakik Anna?* and not ~~Hol Anna lakik?~~',
  },
  {
    id: 'negation',
    title: 'No, never, nobody',
    summary: '*nem* · *sem* · *senki* · *soha*',
    body: `
*nem* stands right before what it denies. In a command it is *ne*, and *nem* with *van* is *nincs*.

“Not either” is *sem*, or *sincs* for *van*. “Not this but that” is *nem …, hanem*.

| some | every | no |
| --- | --- | --- |
| *valaki*, someone | *mindenki* | *senki* |
| *valami*, something | *minden* | *semmi* |
| *valahol*, somewhere | *mindenhol* | *sehol* |
| *valamikor*, some time | *mindig* | *soha* |

A word of the last column **still needs** *nem* or *sem* before the verb. Two negatives do not cancel out.`,
    examples: [
      ['Nem látok semmit.', 'I cannot see anything.'],
      ['Senki sincs otthon.', 'Nobody is at home.'],
      ['Én sem dohányzom.', 'I do not smoke either.'],
      ['Nem orvos vagyok, hanem tanár.', 'I am not a doctor but a teacher.'],
    ],
    mistake: 'Using one negative, as in English. Say *Soha nem kávézom*, not ~~Soha kávézom~~.',
  },
  {
    id: 'word-order',
    title: 'Word order',
    summary: 'topic · focus · verb',
    body: `
Endings show who does what, so the order is free to show what matters. First comes the **topic**, which you are talking about. The **focus**, the answer or the contrast, stands right before the verb.

| sentence | says |
| --- | --- |
| *Anna felhívta Pétert.* | what happened |
| *Anna hívta fel Pétert.* | it was Anna |
| *Anna Pétert hívta fel.* | it was Péter |

A focus pushes a prefix behind the verb. So do *nem*, a question word and a phrase with *csak*, “only”.

A phrase with *is*, “too”, and words for “all”, such as *mindenki* and *mindig*, are stressed but are no focus. They leave the prefix in place.

With no focus and no prefix, a noun with no article usually takes that place: *Anna könyvet olvas.*`,
    examples: [
      ['Holnap Szegedre utazom.', 'Tomorrow I am travelling to Szeged.'],
      ['Csak Anna jött el.', 'Only Anna came.'],
      ['Anna is eljött.', 'Anna came too.'],
      ['Mindig felhívom anyámat.', 'I always call my mother.'],
    ],
    mistake: 'Treating “everyone” as a focus. Say *Mindenki eljött*, not ~~Mindenki jött el~~.',
  },
  {
    id: 'relative-clauses',
    title: 'Who, which and where',
    summary: '*aki* · *ami* · *ahol*',
    body: `
Put **a** before a question word, and it joins two clauses. It is never left out, and its clause is set off by commas.

| word | for |
| --- | --- |
| *aki* | a person |
| *ami* | a thing, or a whole clause |
| *amely* | a named thing, in writing |
| *amelyik* | one out of several |
| *ahol*, *ahová*, *ahonnan* | a place |
| *amikor* | a time |

It takes the number of its noun, and the case that its **own** clause needs: *a barátok, akikkel utazom*.

As objects, *akit*, *amit* and *amelyet* are indefinite. Only *amelyiket* is definite.`,
    examples: [
      ['Van egy nővérem, aki Pécsen él.', 'I have a sister who lives in Pécs.'],
      ['Ez az a könyv, amit olvasok.', 'This is the book that I am reading.'],
      ['Ez az a falu, ahol apám született.', 'This is the village where my father was born.'],
      ['Ő az a tanár, akitől tanulok.', 'She is the teacher I learn from.'],
    ],
    mistake: 'Leaving it out, as English can. Say *a ház, amit látok*, not ~~a ház látok~~.',
  },
  {
    id: 'hogy-clauses',
    title: 'That, because and so that',
    summary: '*azt, hogy* · *azért, mert*',
    body: `
*hogy* is “that”, and has a comma before it. As an object its clause is **definite**: *Tudom, hogy itt van.*

A clause cannot take an ending, so a form of *az* carries the one that the verb wants.

| pointing word | meaning |
| --- | --- |
| *azt mondja, hogy* | says that |
| *annak örül, hogy* | is glad that |
| *attól fél, hogy* | is afraid that |
| *arra gondol, hogy* | is thinking that |
| *azért …, mert* | because |
| *azért …, hogy* | so that |

For a **purpose**, a wish or a request, the verb after *hogy* is in the imperative. Its prefix stays on for a purpose, and usually moves behind it in a request.

Other joining words are *mivel*, “since”, *bár*, “although”, and *ezért*, “so”.`,
    examples: [
      ['Remélem, hogy sikerül.', 'I hope that it works out.'],
      ['Azért tanulok, mert magyar a családom.', 'I am learning because my family is Hungarian.'],
      ['Azért jöttem, hogy aláírjam.', 'I have come in order to sign it.'],
      ['Azt kérte, hogy írjam alá.', 'She asked me to sign it.'],
    ],
    mistake:
      'Using an infinitive for what someone else should do. Say *Azt akarom, hogy várj*, not ~~Akarlak várni~~.',
  },
  {
    id: 'reported-speech',
    title: 'She said, he asked',
    summary: '*Azt mondta, hogy…*',
    body: `
A report keeps the **tense that was spoken**. Only the persons change.

| said | reported after *hogy* |
| --- | --- |
| *Beteg vagyok.* | *beteg* |
| *Dolgozom.* | *dolgozik* |
| *Dolgoztam.* | *dolgozott* |
| *Hol laksz?* | *hol lakom* |
| *Ráérsz?* | *ráérek-e* |
| *Várj!* | *várjak* |

A yes-or-no question adds *-e*, “whether”, to its verb, with a hyphen. With no verb it goes on the word that stands for one: *hogy magyar-e*.

A command stays in the imperative.`,
    examples: [
      ['Azt mondta, hogy Szegeden lakik.', 'She said that she lived in Szeged.'],
      ['Megkérdezte, hogy hol születtem.', 'He asked where I had been born.'],
      ['Nem tudom, hogy nyitva van-e.', 'I do not know whether it is open.'],
      ['Azt mondták, hogy várjunk.', 'They told us to wait.'],
    ],
    mistake: 'Using *ha* for “whether”. Say *Nem tudom, jön-e*, not ~~Nem tudom, ha jön~~.',
  },
  {
    id: 'conditions',
    title: 'If and when',
    summary: '*ha ráérek* · *ha ráérnék*',
    body: `
*ha* is “if”. Unlike in English, both halves usually have the **same** form of the verb.

| kind | if | then |
| --- | --- | --- |
| it may happen | *ha ráérek* | *megyek* |
| it is imagined | *ha ráérnék* | *mennék* |
| it did not happen | *ha ráértem volna* | *mentem volna* |

The second half may begin with *akkor*, “then”. *bárcsak*, “if only”, and *mintha*, “as if”, take the conditional too.

## When

*amikor* is “when”, *amíg* is “while”, *miután* is “after” and *mielőtt* is “before”. For “until”, say *amíg* with *nem*: *Várok, amíg meg nem jön.*`,
    examples: [
      ['Ha esik, otthon maradunk.', 'If it rains, we will stay at home.'],
      ['Ha gazdag lennék, sokat utaznék.', 'If I were rich, I would travel a lot.'],
      ['Ha szóltál volna, segítettem volna.', 'If you had told me, I would have helped.'],
      ['Miután megérkeztem, felhívtam.', 'After I arrived, I called her.'],
    ],
    mistake: 'Copying the English past after “if”. “If I knew” is *ha tudnám*, not ~~ha tudtam~~.',
  },
  {
    id: 'official-style',
    title: 'Forms and official letters',
    summary: '*részére* · *alapján* · *esetén*',
    body: `
Offices use nouns where speech has verbs: *a kérelem benyújtása után* is “after you hand in the application”. Find the verb of the sentence first, then read each phrase from its end.

| word | meaning |
| --- | --- |
| *részére* | for, addressed to |
| *alapján* | on the basis of |
| *esetén* | in case of |
| *céljából* | for the purpose of |
| *napon belül* | within … days |

## On a form

| label | asks for |
| --- | --- |
| *családi név* | family name |
| *utónév* | given name |
| *születési név* | name at birth |
| *anyja neve* | mother’s name at birth |
| *lakcím* | address |
| *családi állapot* | marital status |
| *kelt* | place and date of signing |
| *aláírás* | signature |

A letter opens with *Tisztelt*, “Dear”, and closes with *Tisztelettel*.`,
    examples: [
      ['Tisztelt Kérelmező!', 'Dear Applicant,'],
      ['Értesítjük, hogy kérelme megérkezett.', 'We inform you that your application has arrived.'],
      ['A másolatot nyolc napon belül küldje el!', 'Send the copy within eight days.'],
      ['Kérdés esetén hívja a hivatalt!', 'If you have a question, call the office.'],
    ],
    mistake:
      'Giving your mother’s married name. *Anyja neve* asks for the name that she was born with.',
  },
];
