// One write for each answer would cost more than the answer.
const WRITE_LENGTH = 2 ** 17;
const MOST_BYTES_A_CHARACTER = 3;

/** Gathers answers, as text or as bytes, in one buffer that is free again once `flush` is done. */
export function createOutput(stream) {
  let buffer = Buffer.alloc(2 * WRITE_LENGTH);
  let length = 0;

  function add(answer) {
    const room = length + MOST_BYTES_A_CHARACTER * answer.length;
    if (room > buffer.length) buffer = Buffer.concat([buffer], room);
    if (typeof answer === 'string') length += buffer.write(answer, length);
    else {
      buffer.set(answer, length);
      length += answer.length;
    }
  }

  async function flush() {
    if (length > 0)
      await new Promise((resolve) => stream.write(buffer.subarray(0, length), resolve));
    length = 0;
  }

  return { add, flush, isFull: () => length >= WRITE_LENGTH };
}
