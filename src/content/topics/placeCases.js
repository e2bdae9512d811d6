export const PLACE_GRID_PAGE = {
  id: 'cases-grid',
  title: 'The place grid',
  summary: 'where · where to · where from',
  body: `
Nine cases make a grid. Ask first whether something is **inside**, **on** or **at** the place. Then ask whether it stays there, goes there or comes from there.

{{places: ház}}

{{places: kert}}

## Which row?

- **In:** buildings, rooms, and most foreign towns and countries.
- **On:** surfaces, open spaces, events and some institutions, such as *posta* and *egyetem*.
- **At:** people, and anything that you are next to.

## Place names

Hungary and most Hungarian towns take the “on” row. Some towns take the “in” row, including *Győr*, *Eger* and most that end in m, n or ny.

{{places: Budapest, Magyarország, Debrecen, London}}

Towns that were once in Hungary behave like Hungarian ones: *Kolozsváron*, *Kassán*, *Pozsonyban*. Many islands take the “on” row too: *Cipruson*, *Máltán*.

A few towns also have an old ending for “in”: *Pécsett*, *Győrött*.`,
  examples: [
    ['Hol laksz? Budapesten.', 'Where do you live? In Budapest.'],
    ['Hová mész? Az orvoshoz.', 'Where are you going? To the doctor.'],
    ['Honnan jössz? A boltból.', 'Where are you coming from? From the shop.'],
    ['Bécsből Szegedre költöztek.', 'They moved from Vienna to Szeged.'],
  ],
  mistake:
    'Translating “in” word for word. It is *Magyarországon* and *Budapesten*, not ~~Budapestben~~.',
};

export const PLACE_CASE_PAGES = [
  {
    id: 'case-inessive',
    body: `
Being **inside** something. It answers *hol?*, “where?”

It also gives the month or the year in which something happens.

{{decline inessive inessive.pl: ház, szoba, kert, tükör}}`,
    examples: [
      ['A konyhában vagyok.', 'I am in the kitchen.'],
      ['Londonban élünk.', 'We live in London.'],
      ['Májusban születtem.', 'I was born in May.'],
      ['Bízom az orvosban.', 'I trust the doctor.'],
    ],
    mistake:
      'Dropping the n, as casual speech does. “I am in the shop” is *A boltban vagyok*, not ~~A boltba vagyok~~.',
  },
  {
    id: 'case-illative',
    body: `
Moving **into** something. It answers *hová?*, “where to?”

It is the usual “to” for a place that you end up inside, and for most foreign towns and countries.

{{decline illative illative.pl: ház, szoba, kert, tükör}}`,
    examples: [
      ['Iskolába megyek.', 'I am going to school.'],
      ['Tedd a táskába!', 'Put it in the bag.'],
      ['Amerikába költöztek.', 'They moved to America.'],
      ['Mennyibe kerül?', 'How much does it cost?'],
    ],
    mistake:
      'Using “in” for a movement. Say *A boltba megyek* for “I am going to the shop”, not ~~A boltban megyek~~.',
  },
  {
    id: 'case-elative',
    body: `
Moving **out of** something. It answers *honnan?*, “where from?”

It also says what a thing is made of.

{{decline elative elative.pl: ház, szoba, kert, tükör}}`,
    examples: [
      ['Kijön a házból.', 'He comes out of the house.'],
      ['Angliából jövök.', 'I come from England.'],
      ['Az asztal fából van.', 'The table is made of wood.'],
      ['Könyvből tanulok.', 'I am learning from a book.'],
    ],
    mistake:
      'Using it for Hungary, which takes the “on” endings. Say *Magyarországról*, not ~~Magyarországból~~.',
  },
  {
    id: 'case-superessive',
    body: `
Being **on** something. It answers *hol?*, “where?” After a vowel the ending is just *-n*.

It is used for Hungary and most Hungarian towns, for events, and for days of the week except *vasárnap*.

{{decline superessive superessive.pl: asztal, utca, szék, könyv}}`,
    examples: [
      ['A kulcs az asztalon van.', 'The key is on the table.'],
      ['Magyarországon születtem.', 'I was born in Hungary.'],
      ['Az egyetemen tanít.', 'She teaches at the university.'],
      ['Hétfőn dolgozom.', 'I am working on Monday.'],
    ],
    mistake:
      'Copying the vowel of the plural. It is *házak*, but *házon*, not ~~házan~~. The ending never has an a.',
  },
  {
    id: 'case-sublative',
    body: `
Moving **onto** something. It answers *hová?*, “where to?”, for every place that takes *-on/-en/-ön*.

It also gives a deadline or a planned length of time, and follows *gondol*, *vár* and *emlékszik*.

{{decline sublative sublative.pl: asztal, utca, szék, könyv}}`,
    examples: [
      ['Az asztalra teszem.', 'I put it on the table.'],
      ['Budapestre utazunk.', 'We are travelling to Budapest.'],
      ['Egy hétre jöttem.', 'I have come for a week.'],
      ['A családomra gondolok.', 'I am thinking of my family.'],
    ],
    mistake:
      'Going “into” a place that you are “on”. It is *Budapesten*, so say *Budapestre*, not ~~Budapestbe~~.',
  },
  {
    id: 'case-delative',
    body: `
Moving **off** something. It answers *honnan?*, “where from?”, for every place that takes *-on/-en/-ön*.

It is also the everyday way to say **about**.

{{decline delative delative.pl: asztal, utca, szék, könyv}}`,
    examples: [
      ['Leesett az asztalról.', 'It fell off the table.'],
      ['Szegedről jövünk.', 'We are coming from Szeged.'],
      ['Meséljen a családjáról!', 'Tell me about your family.'],
      ['Miről szól a könyv?', 'What is the book about?'],
    ],
    mistake:
      'Changing rows halfway. It is *a piacon*, so “from the market” is *a piacról*, not ~~a piacból~~.',
  },
  {
    id: 'case-adessive',
    body: `
Being **at** or **by** something, or at someone’s place. It answers *hol?*, “where?”

It also names the firm that you work for, and means **than** in a comparison.

{{decline adessive adessive.pl: ablak, orvos, kert, rendőr}}`,
    examples: [
      ['Az ablaknál ülök.', 'I am sitting by the window.'],
      ['A szüleimnél lakom.', 'I live at my parents’ place.'],
      ['Egy banknál dolgozik.', 'He works for a bank.'],
      ['Anna idősebb Péternél.', 'Anna is older than Péter.'],
    ],
    mistake:
      'Using it for a movement. “I am going to the doctor’s” is *Az orvoshoz megyek*, not ~~Az orvosnál megyek~~.',
  },
  {
    id: 'case-allative',
    body: `
Moving **up to** something, or going to see someone. It answers *hová?*, “where to?”

It has three shapes, so rounded words take *-höz*.

{{decline allative allative.pl: ablak, orvos, kert, rendőr}}`,
    examples: [
      ['Orvoshoz megyek.', 'I am going to the doctor.'],
      ['Üljön az asztalhoz!', 'Sit down at the table.'],
      ['Közel lakunk a folyóhoz.', 'We live close to the river.'],
      ['Ért a zenéhez.', 'She knows about music.'],
    ],
    mistake: 'Forgetting the third shape. Say *a rendőrhöz*, not ~~a rendőrhez~~.',
  },
  {
    id: 'case-ablative',
    body: `
Moving **away from** something, or coming from a person. It answers *honnan?* and *kitől?*, “from whom?”

It also gives a starting time, and what you are afraid of.

{{decline ablative ablative.pl: ablak, orvos, kert, rendőr}}`,
    examples: [
      ['Az orvostól jövök.', 'I am coming from the doctor’s.'],
      ['A nagymamámtól tanultam.', 'I learnt it from my grandmother.'],
      ['Hétfőtől péntekig dolgozom.', 'I work from Monday to Friday.'],
      ['Fél a kutyától.', 'He is afraid of the dog.'],
    ],
    mistake:
      'Using it for every “from”. Out of most countries and buildings it is *-ból/-ből*: *Angliából jövök*, not ~~Angliától jövök~~.',
  },
];
