import { readFileSync } from 'node:fs';

export const utf8 = (bytes) => Buffer.from(bytes, 'latin1').toString('utf8');

/**
 * The entries of a Hunspell dictionary as { word, flags, tags }. The .dic file gives flags and tags
 * by number, into the AF and AM tables of the .aff file, whose flags are single bytes.
 */
export function readDictionary(path) {
  const affixLines = readFileSync(`${path}.aff`, 'latin1').split('\n');
  const table = (name) =>
    affixLines.filter((line) => line.startsWith(`${name} `)).map((line) => line.slice(3));
  const flagSets = table('AF').map((line) => line.split(/[ \t]/)[0]);
  const tagSets = table('AM').map((line) => utf8(line).split(' '));
  const [, ...lines] = readFileSync(`${path}.dic`, 'utf8').split('\n');
  return lines.map((line) => {
    const [entry, tags] = line.split('\t');
    const [word, flags] = entry.split('/');
    return { word, flags: flagSets[flags] ?? '', tags: tagSets[tags] ?? [] };
  });
}

/** The value of a tag such as st:olvas. */
export const tagOf = ({ tags }, name) =>
  tags.find((tag) => tag.startsWith(`${name}:`))?.slice(name.length + 1);
