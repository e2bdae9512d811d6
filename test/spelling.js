import { readFileSync } from 'node:fs';
import { loadModule } from 'hunspell-asm';

let speller;

async function loadSpeller() {
  const hunspell = await loadModule();
  const mount = (name, header = '') => {
    const text = header + readFileSync(`node_modules/dictionary-hu/${name}`, 'utf8');
    return hunspell.mountBuffer(Buffer.from(text), name);
  };
  // The package recoded its affix flags without saying so, and then rejects könyvet for könyvot.
  return hunspell.create(mount('index.aff', 'FLAG UTF-8\n'), mount('index.dic'));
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
