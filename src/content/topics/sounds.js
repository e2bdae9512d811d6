export const SOUND_PAGES = [
  {
    id: 'pronunciation',
    title: 'Pronunciation',
    summary: '*só* · *szó* · *kör* · *kór*',
    body: `
Hungarian is read almost as it is written. The stress is always on the **first** syllable, and the other syllables keep their full vowels.

## Vowels

One or two strokes over a vowel make it long, and do not mark stress. Hold it steady, without the glide of English “day” and “go”.

| letter | sound |
| --- | --- |
| a | a very short “aw”, with the lips a little rounded |
| á | “ah”, with the mouth wide open |
| e | as in “bed” |
| é | the start of the vowel in “day” |
| i, í | as in “see” |
| o, ó | the start of the vowel in “more” |
| ö, ő | say é, and round your lips |
| u, ú | as in “moon” |
| ü, ű | say “see”, and round your lips |

## Consonants

| letter | sound |
| --- | --- |
| s | sh in “shop” |
| sz | s in “sun” |
| zs | s in “measure” |
| c | ts in “cats” |
| cs | ch in “church” |
| j, ly | y in “yes” |
| gy | d and y said as one |
| ty | t and y said as one |
| ny | ny in “canyon” |
| g | always as in “go” |
| r | tapped with the tip of the tongue |

A double consonant is held longer. In a two-part letter only the first part is doubled: *hosszú*, *könnyű*.`,
    examples: [
      ['Jó napot kívánok!', 'Good day!'],
      ['Köszönöm szépen.', 'Thank you very much.'],
      ['Egészségére!', 'To your health!'],
      ['Magyarul tanulok.', 'I am learning Hungarian.'],
    ],
    mistake:
      'Reading s as in English. *só*, “salt”, begins with “sh”, and *szó*, “word”, with “s”.',
    earTopicId: 'hear-sounds',
  },
  {
    id: 'alphabet',
    title: 'The alphabet',
    summary: 'a · á · bé · cé · csé',
    body: `
The alphabet has 44 letters. Nine are written with two or three characters, and each of those is spelt out as **one** letter.

A vowel is named by its sound. Say *rövid*, “short”, or *hosszú*, “long”, if there is any doubt.

| letters | names |
| --- | --- |
| a á b c cs | a, á, bé, cé, csé |
| d dz dzs e é | dé, dzé, dzsé, e, é |
| f g gy h | ef, gé, gyé, há |
| i í j k | i, í, jé, ká |
| l ly m n ny | el, el ipszilon, em, en, eny |
| o ó ö ő p q | o, ó, ö, ő, pé, kú |
| r s sz t ty | er, es, esz, té, tyé |
| u ú ü ű v | u, ú, ü, ű, vé |
| w x y | dupla vé, iksz, ipszilon |
| z zs | zé, zsé |

The letters q, w, x and y are found only in names and foreign words. For a doubled letter, say *két*, “two”, and its name.`,
    examples: [
      ['Hogy írják a nevét?', 'How is your name written?'],
      ['Betűzze, kérem!', 'Spell it, please.'],
      ['Mi az első betű?', 'What is the first letter?'],
      ['A végén ipszilon van.', 'There is a y at the end.'],
    ],
    mistake:
      'Using the English names of the vowels. The English “e” is heard as *í*, and the English “a” as *é*.',
  },
];
