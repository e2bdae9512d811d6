// Text with gaps, filled in as UTF-8. Joining strings and encoding them takes several times as long.

/** What stands in a template's text for each of its fillings. */
export const GAPS = ['\x01', '\x02', '\x03'];

// Bytes are copied eight at a time, and the next piece overwrites what ran over.
const STEP = 8;
const MOST_BYTES_A_CHARACTER = 3;

const withView = (bytes) => ({
  bytes,
  view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
});

const withRoom = (space, length) =>
  space?.bytes.length >= length + STEP ? space : withView(Buffer.alloc(2 * length + STEP));

export function templateOf(text) {
  const { bytes, view } = withView(Buffer.from(text + ' '.repeat(STEP)));
  const gaps = [];
  for (let at = 0; at < bytes.length; at += 1) if (bytes[at] <= GAPS.length) gaps.push(at);
  return { view, gaps, length: bytes.length - STEP };
}

function copy(source, from, to, target, at) {
  for (let step = 0; from + step < to; step += STEP) {
    target.setFloat64(at + step, source.getFloat64(from + step, true), true);
  }
  return at + to - from;
}

let given;
let made;

/** The template with a text for each of the `GAPS`. The next call overwrites these bytes. */
export function filled({ view, gaps, length }, fillings) {
  const room = fillings.reduce((sum, text) => sum + MOST_BYTES_A_CHARACTER * text.length, 0);
  given = withRoom(given, room);
  made = withRoom(made, length + gaps.length * room);
  const ends = [0];
  fillings.forEach((text, at) =>
    ends.push(ends[at] + (text ? given.bytes.write(text, ends[at]) : 0)),
  );
  const source = given.view;
  const target = made.view;
  let from = 0;
  let at = 0;
  for (let each = 0; each < gaps.length; each += 1) {
    const gap = view.getUint8(gaps[each]);
    at = copy(view, from, gaps[each], target, at);
    at = copy(source, ends[gap - 1], ends[gap], target, at);
    from = gaps[each] + 1;
  }
  return made.bytes.subarray(0, copy(view, from, length, target, at));
}
