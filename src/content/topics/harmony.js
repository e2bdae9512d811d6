export const HARMONY_PAGES = [
  {
    id: 'harmony',
    title: 'Vowel harmony',
    summary: '*házban* · *kertben* · *tükörhöz*',
    body: `
Most endings have two or three shapes. The vowels of the word choose between them.

| kind | vowels |
| --- | --- |
| back | a á o ó u ú |
| front | e é i í |
| front, rounded | ö ő ü ű |

## The rule

1. Leave out a verb’s prefix and its *-ik*.
2. If the last vowel is ö, ő, ü or ű, the word is **rounded**: *tükör*, *sofőr*.
3. Otherwise skip any i, í and é. If the last vowel left is back, the word is **back**: *ház*, *kávé*, *tanít*.
4. Any other word is **front**: *kert*, *víz*, *ölel*.

## Two shapes or three

An ending with two shapes treats rounded words as front.

{{decline inessive allative: ház, kávé, kert, tükör}}

Verbs work the same way.

{{forms present.indefinite.1sg present.indefinite.3pl: vár, tanít, kér, ölel, ül}}

## Exceptions

- Some words with only i, í or é are back, and have to be learnt: *híd*, *cél*, *díj*, *férfi*, *ír*, *hív*, *nyit*, *iszik*, *sír*, *bír*, *bízik*, *indít*.
- A compound follows its last part: *ásványvíz* is front, like *víz*.
- A few loanwords go either way: *fotelban* or *fotelben*.
- The endings *-ig*, *-ért*, *-ként* and *-kor* never change.`,
    examples: [
      ['A házban vagyok.', 'I am in the house.'],
      ['A kertben ülünk.', 'We are sitting in the garden.'],
      ['A tükörhöz megy.', 'She goes to the mirror.'],
      ['A hídon állnak.', 'They are standing on the bridge.'],
    ],
    mistake:
      'Letting a last i, í or é decide. Look behind it: *tanítok*, not ~~tanítek~~, and *kocsiban*, not ~~kocsiben~~.',
  },
];
