import { InputError } from './InputError.js';

const LINE_BREAK = /\r\n|\n|\r/;

/** The lines of a UTF-8 stream, as many at a time as have arrived. */
export async function* inputLines(stream) {
  // Only added to: reading it at each chunk would take quadratic time on a long line.
  let unfinished = '';
  let followsReturn = false;
  for await (const chunk of stream.setEncoding('utf8')) {
    // A Windows line break may fall across two chunks.
    const lines = (followsReturn ? chunk.replace(/^\n/, '') : chunk).split(LINE_BREAK);
    followsReturn = chunk.endsWith('\r');
    lines[0] = unfinished + lines[0];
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
