// Resolves to Hunspell, with npm's copy of the Hungarian dictionary.
const { readFileSync } = require('node:fs');
const { loadModule } = require('hunspell-asm');

// That copy does not say that its flags are UTF-8, and has HTML entities in its conditions.
const mend = (affixes) =>
  `FLAG UTF-8\n${affixes.replaceAll('&agrave;', 'à').replaceAll('&ugrave;', 'ù')}`;

const read = (name) => readFileSync(`node_modules/dictionary-hu/${name}`, 'utf8');

module.exports = loadModule({ timeout: 60_000 }).then((hunspell) => {
  const mount = (name, text) => hunspell.mountBuffer(Buffer.from(text), name);
  return hunspell.create(
    mount('hu.aff', mend(read('index.aff'))),
    mount('hu.dic', read('index.dic')),
  );
});
