import { readFileSync } from 'node:fs';
import { loadModule } from 'hunspell-asm';

// npm's copy of the Hungarian dictionary needs mending: it does not say that its flags are UTF-8,
// it has HTML entities in its conditions, and it garbles these entries, which Debian's accepts.
const mend = (affixes) =>
  `FLAG UTF-8\n${affixes.replaceAll('&agrave;', 'à').replaceAll('&ugrave;', 'ù')}`;
const GARBLED =
  `te ők engem téged őt bennünket benneteket titeket őket nekem neked nekünk nektek nekik
  általa körülötte edzés észrevesz összevész vörösmarty`.split(/\s+/);

const read = (name) => readFileSync(`node_modules/dictionary-hu/${name}`, 'utf8');

let speller;

async function loadSpeller() {
  const hunspell = await loadModule({ timeout: 60_000 });
  const mount = (name, text) => hunspell.mountBuffer(Buffer.from(text), name);
  return hunspell.create(
    mount('hu.aff', mend(read('index.aff'))),
    mount('hu.dic', read('index.dic')),
  );
}

/** The words in these Hungarian texts that Hunspell rejects. */
export async function misspelt(texts) {
  speller ??= loadSpeller();
  const { spell } = await speller;
  const words = new Set(texts.flatMap((text) => text.match(/[\p{L}\d]+(?:-[\p{L}\d]+)*/gu) ?? []));
  return [...words].filter((word) => !spell(word) && !GARBLED.includes(word.toLowerCase()));
}

/** The spans that marked text presents as correct Hungarian, without affixes such as -ban. */
export const hungarianIn = (markedText) =>
  [...markedText.replace(/\*\*.+?\*\*/g, '').matchAll(/\*([^*]+)\*/g)]
    .map(([, span]) => span)
    .filter((span) => !/^-|-$/.test(span));
