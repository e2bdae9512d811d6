export const VERB_WORD_PAGES = [
  {
    id: 'participles',
    title: 'Participles',
    summary: '*író* · *írt* · *írva* · *írható*',
    body: `
Three participles stand before a noun, as adjectives do: *-ó/-ő* for what is doing it, *-t/-tt* for what is done, and *-andó/-endő* for what is to be done.

{{forms presentParticiple pastParticiple futureParticiple: ír, olvas, fizet, kitölt}}

Irregular verbs change their stem: *menő*, *jövő*, *evő*, *alvó*.

The past participle usually looks like the *ő* form of the past. All that belongs to a participle stands before it: *a Szegeden élő testvérem*, “my brother who lives in Szeged”.

## Open, closed and doable

*-va/-ve* says how something is done, or with *van* what state it is in. *-ható/-hető* is “can be done”, and *-hatatlan/-hetetlen* is its opposite.

{{forms adverbialParticiple possible: zár, nyit, olvas, ért}}`,
    examples: [
      ['A Pécsre induló vonat késik.', 'The train leaving for Pécs is late.'],
      ['Itt van a kitöltött űrlap.', 'Here is the completed form.'],
      ['A bolt zárva van.', 'The shop is closed.'],
      ['Az aláírás olvashatatlan.', 'The signature is illegible.'],
    ],
    mistake: 'Putting *-va/-ve* before a noun. Say *a zárt ajtó*, not ~~a zárva ajtó~~.',
  },
  {
    id: 'causative',
    title: 'Having it done',
    summary: '*csináltat* · *olvasgat* · *kezdődik*',
    body: `
To **have** something done, add *-tat/-tet*. Most verbs of one syllable, and those that end in a consonant plus t, take *-at/-et*. After a vowel plus t the ending stays whole: *süttet*.

| does it | has it done |
| --- | --- |
| *csinál*, makes | *csináltat* |
| *javít*, repairs | *javíttat* |
| *vág*, cuts | *vágat* |
| *mos*, washes | *mosat* |
| *fest*, paints | *festet* |

Whoever does the work takes *-val/-vel*. If the plain verb has no object, that person is the object instead: *Megvárattam Annát*, “I kept Anna waiting”.

## Two more suffixes

*-gat/-get* is doing something a little at a time, or at leisure: *olvasgat*, *beszélget*.

*-ódik/-ődik* says that it happens by itself, with no object: *kezd* is “begins something”, and *kezdődik* is “begins”.`,
    examples: [
      ['Levágattam a hajamat.', 'I had my hair cut.'],
      ['A szerelővel javíttatom az autót.', 'I am having the mechanic repair the car.'],
      ['Este olvasgatok.', 'I do a little reading in the evening.'],
      ['A film nyolckor kezdődik.', 'The film begins at eight.'],
    ],
    mistake: 'Leaving the suffix out. *Levágtam a hajamat* says that you cut your hair yourself.',
  },
];
