#!/usr/bin/env node
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { InputError } from './commands/InputError.js';
import { inputLines } from './commands/inputLines.js';

const HELP = `Usage: ragozo COMMAND [OPTION]... [WORD]...

Commands:
  conjugate   the tables of a verb          ragozo conjugate olvas
  find        the verb behind any form      ragozo find ettem "írd meg"
  decline     the cases of a noun           ragozo decline ház
  define      look up the dictionary        ragozo define alma

With no words, one input per line is read from standard input.

Options:
  --tsv       print tab-separated rows with no header, the input first
  --by-rule   conjugate from the word's shape alone, ignoring the lexicon
  -h, --help  print this help

Exit status: 0 on success, 1 if some input was refused, 2 for a mistake in the command.`;

const COMMANDS = ['conjugate', 'find', 'decline', 'define'];
const OPTIONS = {
  tsv: { type: 'boolean' },
  'by-rule': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

function readArguments() {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const [name, ...words] = positionals;
  const unknown = Object.keys(values).find((option) => !(option in OPTIONS));
  if (unknown) throw new InputError(`there is no option "${unknown}"`);
  if (values.help) return { help: true };
  if (!name) throw new InputError('name a command');
  if (!COMMANDS.includes(name)) throw new InputError(`there is no command "${name}"`);
  if (values['by-rule'] && name !== 'conjugate') {
    throw new InputError('--by-rule belongs to the conjugate command');
  }
  if (words.length === 0 && process.stdin.isTTY) throw new InputError(`give ${name} a word`);
  return { name, words, options: { tsv: !!values.tsv, byRule: !!values['by-rule'] } };
}

async function answer(command, input, options) {
  if (!options.tsv) return `${await command.describe(input, options)}\n\n`;
  if (input.includes('\t')) throw new InputError('Give one input per line, with no tabs.');
  const rows = await command.rows(input, options);
  return rows.map((row) => `${input}\t${row.join('\t')}\n`).join('');
}

async function run({ name, words, options }) {
  const command = await import(`./commands/${name}.js`);
  const inputs = words.length > 0 ? words.map((text) => ({ text })) : inputLines(process.stdin);
  for await (const { text, number } of inputs) {
    try {
      const output = await answer(command, text.trim(), options);
      if (!process.stdout.write(output)) await once(process.stdout, 'drain');
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      console.error(`ragozo: ${number ? `line ${number}: ` : ''}"${text}": ${error.message}`);
      process.exitCode = 1;
    }
  }
}

// `ragozo … | head` closes the pipe early, which is no fault.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

// Node 20 calls JSON imports experimental, which a user can do nothing about.
process.removeAllListeners('warning');

try {
  const request = readArguments();
  if (request.help) console.log(HELP);
  else await run(request);
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`ragozo: ${error.message}. See ragozo --help.`);
  process.exitCode = 2;
}
