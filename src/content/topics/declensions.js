const PARTS = 'nominative.pl accusative superessive';

export const DECLENSION_PAGES = [
  {
    id: 'declension-regular',
    title: 'Regular nouns',
    summary: '*asztal* · *asztalok* · *asztalt*',
    body: `
Most nouns never change their stem. Endings stack in a fixed order: **plural or owner** first, then **case**.

After a consonant, the plural, the object and “on” take the linking vowel **o, e** or **ö**. The object of a regular noun needs none after a vowel plus l, r, n, ny, j, ly, s, sz, z or zs.

{{decline ${PARTS}: autó, ablak, asztal, kert, gyümölcs}}

These three forms, with “his or her”, show which class a noun is in. Most other endings go straight on the dictionary form.

## A whole noun

{{cases: asztal}}`,
    examples: [
      ['Az ablakok nyitva vannak.', 'The windows are open.'],
      ['Veszünk egy asztalt.', 'We are buying a table.'],
      ['Szeretem a kertet.', 'I love the garden.'],
      ['A városokban sok az autó.', 'There are many cars in the towns.'],
    ],
    mistake:
      'Copying the plural’s vowel into every object. It is *asztalok*, but *asztalt*, not ~~asztalot~~.',
  },
  {
    id: 'declension-lengthening',
    title: 'Final a and e',
    summary: '*alma* · *almák* · *almát*',
    body: `
A final **a** becomes **á**, and a final **e** becomes **é**, before nearly every ending.

{{decline ${PARTS}: alma, utca, szoba, körte, csésze}}

The same happens to the *-a/-e* of “his or her”: *háza*, *házát*, *házában*.

The vowel stays short before *-ként*, *-kor* and the adjective ending *-i*: *almaként*, *órakor*, *utcai*.`,
    examples: [
      ['Kérek egy almát.', 'I would like an apple.'],
      ['Az utcán várok.', 'I am waiting in the street.'],
      ['Zenét hallgatunk.', 'We are listening to music.'],
      ['Öt órakor indulunk.', 'We leave at five o’clock.'],
    ],
    mistake: 'Leaving the accent off. Say *szobában*, not ~~szobaban~~.',
  },
  {
    id: 'declension-lowering',
    title: 'Lowering stems',
    summary: '*ház* · *házak* · *házat*',
    body: `
These nouns take **a** instead of o, or **e** instead of ö, as their linking vowel. Nothing in the word shows it, so learn the plural and the object.

The vowel appears in the plural, the object, and “my” and “your”. The object keeps it even after l, r, j, ly, s or z, where other nouns add a bare *-t*. The ending for “on” is not affected.

{{decline ${PARTS}: ház, fal, toll, könyv, föld, fül}}

In *tej*, *fej*, *hely* and *méz* the plural looks regular, and only the object shows the class.

{{decline nominative.pl accusative: tej, fej, hely}}

Other common ones are *haj*, *vaj*, *olaj*, *hal*, *ár*, *díj* and *gyár*. *oldal* has *oldalak*, but *oldalt*.

Every plural, and every noun with “my” or “your”, behaves in this way: *asztalokat*, *gyümölcsömet*.`,
    examples: [
      ['Házat építenek.', 'They are building a house.'],
      ['A falak fehérek.', 'The walls are white.'],
      ['Hol a tollam?', 'Where is my pen?'],
      ['Olvasom a könyvet.', 'I am reading the book.'],
    ],
    mistake: 'Using the regular vowel. Say *házak*, not ~~házok~~, and *könyvet*, not ~~könyvöt~~.',
  },
  {
    id: 'declension-shortening',
    title: 'Shortening stems',
    summary: '*kéz* · *kezek* · *kezet*',
    body: `
The long vowel of the last syllable becomes short in the plural, in the object and usually before an owner’s ending, though not before a j: *útja*, *hídja*. The linking vowel is **a** or **e**.

It stays long before “on” and the other case endings: *kézen*, *kézben*, *kézzel*.

{{decline ${PARTS}: kéz, víz, út, híd, madár, levél}}

Not every long vowel shortens: *kép*, *képek*; *tanár*, *tanárok*.`,
    examples: [
      ['Kérek egy pohár vizet.', 'I would like a glass of water.'],
      ['Jó utat!', 'Have a good journey!'],
      ['Levelet írok.', 'I am writing a letter.'],
      ['A nevem Anna.', 'My name is Anna.'],
    ],
    mistake: 'Shortening before every ending. It is *vizet*, but *vízben*, not ~~vizben~~.',
  },
  {
    id: 'declension-dropping',
    title: 'Vowel-dropping stems',
    summary: '*tükör* · *tükrök* · *tükröt*',
    body: `
The last vowel, usually **o, e** or **ö**, drops out in the plural, the object and “on”, and before an owner’s ending. Many of these nouns end in *-alom/-elem*.

It stays before the other case endings: *tükörben*, *tükörrel*.

{{decline ${PARTS}: bokor, dolog, tükör, étterem, álom}}

In a few, two consonants also swap places: *teher*, *terhek*, *terhet*.`,
    examples: [
      ['Keresünk egy éttermet.', 'We are looking for a restaurant.'],
      ['Sok dolgom van.', 'I have a lot to do.'],
      ['Kér cukrot?', 'Would you like sugar?'],
      ['Szeretem a magyar történelmet.', 'I love Hungarian history.'],
    ],
    mistake: 'Keeping the vowel. Say *dolgok*, not ~~dologok~~, and *éttermet*, not ~~étteremet~~.',
  },
  {
    id: 'declension-v-stem',
    title: 'Stems with v',
    summary: '*ló* · *lovak* · *lovat*',
    body: `
A few short nouns that end in a vowel gain a **v** before a linking vowel. Their own vowel usually shortens or changes.

{{decline ${PARTS}: ló, kő, tó, fű, szó}}

*szó* has the v in its plural but not in its object form. *falu* has two plurals, *falvak* and *faluk*, and its object is *falut*.

The other case endings go on the dictionary form: *tóban*, *kőből*, *lóval*.`,
    examples: [
      ['Látom a tavat.', 'I see the lake.'],
      ['Új szavakat tanulok.', 'I am learning new words.'],
      ['A lovak a mezőn vannak.', 'The horses are in the field.'],
      ['A ház kőből épült.', 'The house was built of stone.'],
    ],
    mistake: 'Treating them like *autó*. Say *lovak*, not ~~lók~~, and *kövek*, not ~~kők~~.',
  },
];
