import { InputError } from './InputError.js';

// A return at the very end of a chunk may be half of a Windows line break.
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

/** The lines of a UTF-8 stream, as many at a time as have arrived. */
export async function* inputLines(stream) {
  let unfinished = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const held = unfinished.endsWith('\r') ? '\r' : '';
    const lines = (held + chunk).split(LINE_BREAK);
    lines[0] = unfinished.slice(0, unfinished.length - held.length) + lines[0];
    unfinished = lines.pop();
    yield lines;
  }
  yield [unfinished];
}

/** A line without its outer spaces or a byte order mark, both of which trim() removes. */
export function inputIn(line, number) {
  if (line.includes('\uFFFD') || line.includes('\0')) {
    throw new InputError(`line ${number} is not UTF-8 text; save the input as UTF-8`);
  }
  return line.trim();
}
