import { fold, normalise, withoutAccents } from '../text.js';
import { allNounCells } from './cells.js';
import { basesOf, isBare, nounForms } from './decline.js';
import { storedNouns } from './lexicon.js';

const plain = (form) => withoutAccents(form.toLowerCase());

/** What every form of a noun begins with, accents aside: bok- for bokor and bokrot. */
function sharedStart(noun) {
  const { plural, possessive, my, hisMany } = noun;
  // The last letter is left out, as it may double or change: busz, busszal; szülő, szülei.
  let start = plain(noun.lemma).slice(0, -1);
  for (const form of [plural, possessive, my ?? [], hisMany ?? []].flat().map(plain)) {
    while (!form.startsWith(start)) start = start.slice(0, -1);
  }
  return start;
}

let starts;
let columns;

/** The cells in groups that add their cases to one base: ház, házak, házam, házaim… */
function cellsByBase() {
  const cells = allNounCells();
  return cells
    .filter((cell) => cell.case === 'nominative')
    .map(({ number, owner }) =>
      cells.filter((cell) => cell.number === number && cell.owner === owner),
    );
}

// No case changes a plural or possessed base, accents aside: háza, házában.
const mayHold = (noun, [cell], folded) =>
  isBare(cell) || basesOf(noun, cell).some((base) => folded.startsWith(plain(base)));

function rank({ noun, form }, typed) {
  const isExact = form.toLowerCase() === typed;
  return (isExact ? 0 : 2) + (form === noun.lemma ? 0 : 1);
}

/**
 * Every noun and cell that the query spells, accents aside: [{ noun, cell, form }], exact
 * spellings first. Only nouns that begin like the query are declined, so there is no form index.
 */
export function findNouns(query) {
  starts ??= storedNouns().map(sharedStart);
  columns ??= cellsByBase();
  const folded = fold(query);
  const typed = normalise(query);
  const matches = [];
  storedNouns().forEach((noun, index) => {
    if (!folded.startsWith(starts[index])) return;
    for (const cell of columns.filter((cells) => mayHold(noun, cells, folded)).flat()) {
      for (const form of nounForms(noun, cell)) {
        if (form.length === folded.length && plain(form) === folded) {
          matches.push({ noun, cell, form });
        }
      }
    }
  });
  return matches.sort((a, b) => rank(a, typed) - rank(b, typed));
}
