// Just enough of the Lottie format to draw in code: shapes, groups and keyframes.
// Masks, text and expressions are left out because the three players disagree about them.

const FRAME_RATE = 30;

const EASINGS = {
  smooth: [0.42, 0, 0.58, 1],
  linear: [0.33, 0.33, 0.67, 0.67],
  out: [0.1, 0.8, 0.3, 1],
  in: [0.5, 0, 0.9, 0.6],
};

/** A value that changes: `keys([[0, 0], [10, 90, 'out']])`. An easing shapes the way to its key. */
export const keys = (frames) => ({ frames });

function property(value, encode = (plain) => plain) {
  if (!value.frames) return { a: 0, k: encode(value) };
  const k = value.frames.map(([t, at], index) => {
    const key = { t, s: [encode(at)].flat() };
    const next = value.frames[index + 1];
    if (!next) return key;
    const [x1, y1, x2, y2] = EASINGS[next[2] ?? 'smooth'];
    return { ...key, o: { x: x1, y: y1 }, i: { x: x2, y: y2 } };
  });
  return { a: 1, k };
}

const rgba = (hex) => [...[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255), 1];
const bothAxes = (scale) => (Array.isArray(scale) ? scale : [scale, scale]);

function transform({ at = [0, 0], pivot = [0, 0], scale = 100, turn = 0, opacity = 100 }) {
  return {
    a: property(pivot),
    p: property(at),
    s: property(scale, bothAxes),
    r: property(turn),
    o: property(opacity),
  };
}

/** Children are listed back to front. `pivot` is the point of the drawing that is put `at`. */
export function group(children, placing = {}) {
  const drawn = children.flat().filter(Boolean).reverse();
  return { ty: 'gr', it: [...drawn, { ty: 'tr', ...transform(placing) }] };
}

export const mirrored = (child) => group([child], { scale: [-100, 100] });

/** `paint` is a fill colour, or `{ stroke, width }` for a line. */
function painted(geometry, paint) {
  const style = paint.stroke
    ? { ty: 'st', c: property(paint.stroke, rgba), w: property(paint.width), lc: 2, lj: 2 }
    : { ty: 'fl', c: property(paint, rgba), r: 1 };
  return group([{ ...style, o: property(100) }, geometry]);
}

export const oval = (x, y, rx, ry, paint) =>
  painted({ ty: 'el', d: 1, p: property([x, y]), s: property([rx * 2, ry * 2]) }, paint);

export const circle = (x, y, radius, paint) => oval(x, y, radius, radius, paint);

export const box = (x, y, width, height, corner, paint) =>
  painted(
    { ty: 'rc', d: 1, p: property([x, y]), s: property([width, height]), r: property(corner) },
    paint,
  );

/** Reads the absolute M, L, C and Z commands of an SVG path. */
function bezier(outline) {
  const shape = { c: outline.endsWith('Z'), v: [], i: [], o: [] };
  for (const [, command, digits] of outline.matchAll(/([MLC])([^MLCZ]+)/g)) {
    const numbers = digits.trim().split(/\s+/).map(Number);
    const [x, y] = numbers.slice(-2);
    const curved = command === 'C';
    if (curved) {
      const [fromX, fromY] = shape.v.at(-1);
      shape.o[shape.o.length - 1] = [numbers[0] - fromX, numbers[1] - fromY];
    }
    shape.v.push([x, y]);
    shape.i.push(curved ? [numbers[2] - x, numbers[3] - y] : [0, 0]);
    shape.o.push([0, 0]);
  }
  return shape;
}

export const path = (outline, paint) => painted({ ty: 'sh', ks: property(outline, bezier) }, paint);

/** The text of a Lottie file for `{ width, height, frames, shapes }`. */
export function lottieFile(name, { width, height, frames = 1, shapes }) {
  // The layer outlasts the animation, so that a player that stops on the last frame still draws it.
  const layer = { ty: 4, ind: 1, ip: 0, op: frames + 1, st: 0, sr: 1, ks: transform({}) };
  const file = { v: '5.7.0', nm: name, fr: FRAME_RATE, ip: 0, op: frames, w: width, h: height };
  return JSON.stringify(
    { ...file, assets: [], layers: [{ ...layer, shapes: [group(shapes)] }] },
    (_, value) => (typeof value === 'number' ? Math.round(value * 100) / 100 : value),
  );
}
