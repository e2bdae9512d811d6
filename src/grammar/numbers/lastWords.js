// The words that a number, an amount or a time can end in. What follows a hyphen in the table is
// what is written after digits: hárm-as, 3-as.

import { endsInVowel } from '../sounds.js';

// word, as a label, as a fraction, as so many people, as so many times
const NUMBERS = `
  nulla       nullá-s        nulla-d        nullá-n        nulla-szor
  egy         egy-es         egy-ed         egy-en         egy-szer
  kettő       kett-es        kett-ed        kett-en        két-szer
  három       hárm-as        harm-ad        hárm-an        három-szor
  négy        négy-es        negy-ed        négy-en        négy-szer
  öt          öt-ös          öt-öd          öt-en          öt-ször
  hat         hat-os         hat-od         hat-an         hat-szor
  hét         het-es         het-ed         het-en         hét-szer
  nyolc       nyolc-as       nyolc-ad       nyolc-an       nyolc-szor
  kilenc      kilenc-es      kilenc-ed      kilenc-en      kilenc-szer
  tíz         tíz-es         tiz-ed         tíz-en         tíz-szer
  húsz        húsz-as        husz-ad        húsz-an        hús-szor
  harminc     harminc-as     harminc-ad     harminc-an     harminc-szor
  negyven     negyven-es     negyven-ed     negyven-en     negyven-szer
  ötven       ötven-es       ötven-ed       ötven-en       ötven-szer
  hatvan      hatvan-as      hatvan-ad      hatvan-an      hatvan-szor
  hetven      hetven-es      hetven-ed      hetven-en      hetven-szer
  nyolcvan    nyolcvan-as    nyolcvan-ad    nyolcvan-an    nyolcvan-szor
  kilencven   kilencven-es   kilencven-ed   kilencven-en   kilencven-szer
  száz        száz-as        száz-ad        száz-an        száz-szor
  ezer        ezr-es         ezr-ed         ezr-en         ezer-szer
  millió      millió-s       milliom-od     millió-an      millió-szor
  milliárd    milliárd-os    milliárd-od    milliárd-an    milliárd-szor
  billió      billió-s       billiom-od     billió-an      billió-szor`;

// The other words that digits and signs stand for, as labels.
const MEASURES = `fel-es:fél órá-s:óra perc-es:perc százalék-os:százalék fok-os:fok forint-os:forint
  euró-s:euró dollár-os:dollár font-os:font kilométer-es:kilométer méter-es:méter liter-es:liter
  centiméter-es:centiméter négyzetméter-es:négyzetméter kilogramm-os:kilogramm darab-os:darab`;

const OWN_FACTS = {
  kettő: { his: 'kette+je|~je' },
  fél: { superessive: '~en', his: '=e' },
  // emberek százai, ezrei
  száz: { his: '~a' },
  ezer: { his: '=e' },
  millió: { his: '~ja' },
  milliárd: { his: '~ja' },
  százalék: { his: '~a' },
};

const cut = (written) => {
  const [stem, ending] = written.split('-');
  return { stem, ending };
};

/** The label shows how the word links: hárm-as, so hárm-at; hat-os, so hat-ot. */
function lastWordFrom(word, label, others) {
  const links = !endsInVowel(word);
  const facts = {
    partOfSpeech: 'numeral',
    lowering: links && /^[ae]/.test(label.ending) && !word.endsWith('ter'),
    stem: links && label.stem !== word ? label.stem : undefined,
    ...OWN_FACTS[word],
  };
  return { word, facts, label, ...others };
}

function readTables() {
  const numbers = NUMBERS.trim()
    .split('\n')
    .map((row) => {
      const [word, ...forms] = row.trim().split(/ +/);
      const [label, fraction, group, times] = forms.map(cut);
      return lastWordFrom(word, label, { fraction, group, times });
    });
  const measures = MEASURES.split(/\s+/).map((pair) => {
    const [label, word] = pair.split(':');
    return lastWordFrom(word, cut(label), word === 'fél' ? { times: cut('fél-szer') } : {});
  });
  return new Map([...numbers, ...measures].map((each) => [each.word, each]));
}

let byWord;

const table = () => (byWord ??= readTables());

/** { word, facts, label, fraction, group, times }, each of the last four as { stem, ending }. */
export const lastWord = (word) => table().get(word);

export const numberWords = () => [...table().values()].filter(({ fraction }) => fraction);
