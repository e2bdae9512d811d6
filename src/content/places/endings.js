// What the end of a place name tells. In each table the first row that fits counts.

/** [end, sets]: the endings of a Hungarian name that has this end. Two sets mean that it varies. */
export const SETS_BY_END = [
  [/magyarország$/, 'on'],
  [/(?:ország|megye|kerület|állam|köztársaság|tartomány|járás)$/, 'in'],
  [/(?:halom|sziget|szigetek|föld|vidék|hegy|puszta|tanya|telep|major|fürdő|füred)$/, 'on'],
  [/(?:falva|háza|halma|telke|laka|hida|alja|hely|vár|bánya|telek|szállás|patak|kút)$/, 'on'],
  [/(?:szentgyörgy|szentmiklós|szentpéter|szentlászló|szentimre|keresztúr|szeg|szög)$/, 'on'],
  [/(?:németi|olaszi|oroszi|apáti|püspöki|szentmárton|berény|ladány|asszony)$/, 'in'],
  [/keszi$/, 'on in'],
  [/(?:város|falu|szombat|bátor|győr)$/, 'in on'],
];

/** The sounds after which a Hungarian town's name usually takes the endings of "in". */
export const USUALLY_IN = /(?:[imnj]|ny)$/;

/** The sounds after which a name in the old Kingdom takes those of "on" all but always. */
export const SURELY_ON = /(?:[aebcdfgkpstvz]|gy|ty)$/;

/** Last members whose é or i would let an earlier back vowel through, were the name one word. */
export const FRONT_MEMBER =
  /(?:[a-zé]szék|vidék|mellék|nyék|kér|kisér|bér|vér|rév|rét|víz|pércs|zsérc|szécs|vécs|[bdrv]éd|bél|fény|tétény|hetény|berény|fehér|ség|vég|lőrinc|gyék)$/;

/** [end, facts]: the last member's own stem, in place of that end. */
export const STEMS_BY_END = [
  ['halom', { stem: 'halm', lowering: false }],
  ['Halásztelek', { stem: 'Halásztelk', lowering: false, superessive: '=en|~en' }],
  ['híd', { stem: 'hid', harmony: 'back' }],
  ['hely', { lowering: true }],
  ['föld', { lowering: true }],
  ['Államok', { lowering: true }],
  ['Csík', { harmony: 'back' }],
];

/** [end, the adjective's end]. A possessive -a drops, as do the vowels of halom and Eger. */
export const ADJECTIVES_BY_END = [
  ['háza', 'házi'],
  ['falva', 'falvi'],
  ['halma', 'halmi'],
  ['telke', 'telki'],
  ['laka', 'laki'],
  ['halom', 'halmi'],
  ['Halásztelek', 'Halásztelki'],
  ['Eger', 'Egri'],
  ['Államok', 'Államokbeli'],
  ['Emírségek', 'Emírségekbeli'],
];

/** The old "where" that a few towns keep, after their usual form in -on. */
export const LOCATIVES = {
  Győr: '~ön|~ött',
  Pécs: '~en|~ett',
  Vác: '~on|~ott',
  Kaposvár: '~on|~ott',
  Kolozsvár: '~on|~ott',
  Székesfehérvár: '~on|~ott',
};

/** [end, its sound, whether endings follow a hyphen], for a foreign name that is not listed. */
export const FOREIGN_ENDS = [
  [/ville$/, 'vil', true],
  [/shire$/, 'sir', true],
  [/bridge$/, 'bridzs', true],
  [/bourne$/, 'börn', true],
  [/dale$/, 'dél', true],
  [/lake$/, 'lék', true],
  [/borough$/, 'boró', true],
  [/(?:eaux?|aux)$/, 'bó', true],
  [/city$/, 'sziti', false],
  [/field$/, 'fíld', false],
  [/beach$/, 'bícs', false],
  [/creek$/, 'krík', false],
  [/springs$/, 'szpringsz', false],
  [/falls$/, 'folsz', false],
  [/wood$/, 'vud', false],
  [/mouth$/, 'musz', false],
  [/town$/, 'taun', false],
  [/heim$/, 'hejm', false],
  [/stadt$/, 'stat', false],
  [/bach$/, 'bah', false],
];

/** Foreign ends that sound as they are written, or near enough for the endings. */
export const PLAIN_FOREIGN_END =
  /(?:[ao]|burg|berg|dorf|feld|furt|hausen|ingen|ton|ford|port|pool|ster|ov|grad|sk|[^ao]ice|ovce)$/;
