import { createInterface } from 'node:readline';

import { InputError } from './InputError.js';

/** The lines of a UTF-8 stream that hold something, as { text, number }. */
export async function* inputLines(stream) {
  let number = 0;
  for await (const line of createInterface({ input: stream, crlfDelay: Infinity })) {
    number += 1;
    if (line.includes('\uFFFD') || line.includes('\0')) {
      throw new InputError(`line ${number} is not UTF-8 text; save the input as UTF-8`);
    }
    // trim() also removes a byte order mark.
    const text = line.trim();
    if (text !== '') yield { text, number };
  }
}
