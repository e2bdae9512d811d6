/** What each letter and sign of a name is called aloud. */
export const LETTER_NAMES = Object.fromEntries(
  `a a;á á;b bé;c cé;d dé;e e;é é;f ef;g gé;h há;i i;í hosszú í;j jé;k ká;l el;m em;n en;o o;ó hosszú ó;ö ö;ő hosszú ő;p pé;q kú;r er;s es;t té;u u;ú hosszú ú;ü ü;ű hosszú ű;v vé;w dupla vé;x iksz;y ipszilon;z zé;ß német esz;ł áthúzott el;đ áthúzott dé;ø áthúzott o;ı pont nélküli i;æ egybeírt a és e;œ egybeírt o és e;- kötőjel;' aposztróf;’ aposztróf;. pont;  szóköz`
    .split(';')
    .map((row) => [row[0], row.slice(2)]),
);

/** The letters of more than one character, which a name is not spelt with. */
export const DIGRAPH_NAMES = {
  cs: 'csé',
  dz: 'dzé',
  dzs: 'dzsé',
  gy: 'gyé',
  ly: 'el ipszilon',
  ny: 'eny',
  sz: 'esz',
  ty: 'tyé',
  zs: 'zsé',
};

/** The marks of other languages, said after their letter: ä is "a két ponttal". */
export const MARK_NAMES = {
  '\u0300': 'fordított ékezettel',
  '\u0301': 'ékezettel',
  '\u0302': 'kalappal',
  '\u0303': 'hullámvonallal',
  '\u0304': 'felül vonallal',
  '\u0306': 'félkörrel',
  '\u0307': 'ponttal',
  '\u0308': 'két ponttal',
  '\u030a': 'karikával',
  '\u030c': 'fordított kalappal',
  '\u0326': 'alul vesszővel',
  '\u0327': 'alul horoggal',
  '\u0328': 'alul horoggal',
};
