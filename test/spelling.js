import { readFileSync } from 'node:fs';
import { loadModule } from 'hunspell-asm';

let speller;

async function loadSpeller() {
  const hunspell = await loadModule();
  const mount = (name) => hunspell.mountBuffer(readFileSync(`/usr/share/hunspell/${name}`), name);
  return hunspell.create(mount('hu_HU.aff'), mount('hu_HU.dic'));
}

/** The words in these Hungarian texts that Hunspell rejects. */
export async function misspelt(texts) {
  speller ??= loadSpeller();
  const { spell } = await speller;
  const words = new Set(texts.flatMap((text) => text.match(/[\p{L}\d]+(?:-[\p{L}\d]+)*/gu) ?? []));
  return [...words].filter((word) => !spell(word));
}

/** The spans that marked text presents as correct Hungarian, without affixes such as -ban. */
export const hungarianIn = (markedText) =>
  [...markedText.replace(/\*\*.+?\*\*/g, '').matchAll(/\*([^*]+)\*/g)]
    .map(([, span]) => span)
    .filter((span) => !/^-|-$/.test(span));
