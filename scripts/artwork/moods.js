// Each mood starts and ends on the pose that sums it up, which is also its still picture.
import { circle, group, keys, mirrored, path } from './lottie.js';
import { owl } from './owl.js';
import * as paint from './paints.js';
import { sparkle } from './props.js';

const FRAMES = 72;

/** Leaves `rest` for the given keys and is back by the last frame. */
const act = (rest, ...frames) => keys([[0, rest], ...frames, [FRAMES, rest]]);

/** Swings between `rest` and `other`, `times` times, a `beat` of frames each way. */
function swing(rest, other, { from = 1, beat, times }) {
  const beats = Array.from({ length: times * 2 + 1 }, (_, n) => [
    from + n * beat,
    n % 2 ? other : rest,
  ]);
  return act(rest, ...beats);
}

const blink = (rest, from) => swing(rest, 1, { from, beat: 3, times: 1 });

function steam() {
  const cloud = [
    [0, 0, 9],
    [9, -5, 7],
    [-3, -9, 7],
    [7, 5, 6],
  ].map(([x, y, radius]) => circle(x, y, radius, paint.PINK));
  const puff = group(cloud, { at: [80, 50], scale: swing(100, 45, { beat: 6, times: 5 }) });
  return [puff, mirrored(puff)];
}

const twinkle = (at, size, from) =>
  group([sparkle(size, paint.GOLD)], { at, scale: swing(100, 20, { from, beat: 8, times: 3 }) });

function rainCloud() {
  const drop = (x, from) =>
    group([path(`M ${x} 16 L ${x - 2} 23`, { stroke: paint.TEAL, width: 3 })], {
      at: swing([0, 0], [-2, 7], { from, beat: 7, times: 4 }),
    });
  const cloud = [
    [-11, 3, 8],
    [0, -2, 11],
    [11, 3, 8],
    [0, 5, 7],
  ].map(([x, y, radius]) => circle(x, y, radius, paint.PALE_TEAL));
  return group([drop(-9, 1), drop(1, 8), drop(11, 4), ...cloud], { at: [76, 15] });
}

const POSES = {
  // Narrows his eyes, looks both ways and taps a foot.
  suspicious: {
    lids: [blink(0.46, 58), blink(0.46, 58)],
    brows: [
      { turn: 6, lift: [0, 5] },
      { turn: 6, lift: [0, 5] },
    ],
    gaze: act([7, 3], [10, [7, 3]], [16, [-7, 3]], [36, [-7, 3]], [42, [7, 3]]),
    head: { turn: act(4, [12, 4], [20, -5], [36, -5], [46, 4]) },
    wings: [50, 38],
    foot: swing(0, -32, { beat: 5, times: 6 }),
  },
  // Two slow nods under one raised eyebrow.
  grudging: {
    lids: [
      swing(0.48, 0.95, { from: 6, beat: 9, times: 2 }),
      swing(0.26, 0.95, { from: 6, beat: 9, times: 2 }),
    ],
    brows: [
      { turn: 14, lift: [0, 5] },
      { turn: 22, lift: swing([0, -8], [0, -14], { from: 46, beat: 5, times: 2 }) },
    ],
    gaze: [2, 2],
    head: { turn: -5, at: swing([0, 0], [0, 8], { from: 6, beat: 9, times: 2 }) },
  },
  // Jumps; the monocle flies off and the bow tie spins.
  astonished: {
    lids: [blink(0.01, 44), blink(0.01, 44)],
    brows: [
      { turn: 32, lift: [7, -13] },
      { turn: 32, lift: [7, -13] },
    ],
    pupils: swing(78, 112, { from: 14, beat: 7, times: 2 }),
    beak: swing([85, 75], [85, 45], { from: 20, beat: 8, times: 2 }),
    monocle: {
      at: act(
        [34, 40],
        [4, [0, 0]],
        [14, [40, -30], 'out'],
        [26, [34, 44], 'in'],
        [32, [34, 34]],
        [38, [34, 40]],
      ),
      scale: act(78, [4, 100], [14, 78]),
      turn: act(40, [4, 0], [26, 70], [38, 25], [50, 48]),
    },
    body: {
      scale: act([100, 100], [4, [108, 88]], [11, [95, 104]], [20, [104, 96]], [27, [100, 100]]),
    },
    bowTie: keys([
      [8, 0],
      [44, 720, 'out'],
    ]),
    wings: [
      swing(-48, -80, { from: 4, beat: 4, times: 3 }),
      swing(4, -70, { from: 4, beat: 4, times: 3 }),
    ],
    behind: [twinkle([-82, 46], 12, 1), twinkle([84, 40], 9, 7), twinkle([-86, 100], 7, 13)],
  },
  // Shakes his head and wags the red pen.
  stern: {
    lids: [blink(0.33, 56), blink(0.33, 56)],
    brows: [
      { turn: -3, lift: [0, 3] },
      { turn: -3, lift: [0, 3] },
    ],
    gaze: [0, 2],
    head: { turn: swing(3, -6, { beat: 7, times: 3 }) },
    beak: swing([100, 0], [90, 65], { from: 3, beat: 4, times: 4 }),
    wings: [swing(-52, -60, { beat: 5, times: 5 }), 20],
    pen: swing(-118, -134, { beat: 5, times: 5 }),
  },
  // Flaps, shouts and lets off steam.
  outraged: {
    lids: [0.16, swing(0.16, 0.5, { from: 46, beat: 2, times: 4 })],
    brows: [
      { turn: -12, lift: [0, 2] },
      { turn: -12, lift: [0, 2] },
    ],
    pupils: 62,
    gaze: [0, 3],
    beak: swing([125, 100], [100, 45], { beat: 5, times: 4 }),
    body: { turn: swing(0, 3, { beat: 2, times: 10 }) },
    bowTie: swing(-14, 12, { beat: 4, times: 5 }),
    wings: [swing(-82, -35, { beat: 4, times: 5 }), swing(-82, -35, { beat: 4, times: 5 })],
    behind: steam(),
  },
  // Rolls his eyes and sighs under a cloud of his own.
  weary: {
    lids: [0, 1].map(() => act(0.56, [8, 0.15], [28, 0.15], [38, 1], [54, 1], [64, 0.56])),
    brows: [
      { turn: 42, lift: [7, 0] },
      { turn: 42, lift: [7, 0] },
    ],
    gaze: act([0, 6], [8, [-7, -1]], [17, [0, -6]], [26, [7, -1]], [38, [0, 6]]),
    head: { turn: act(-8, [22, 2], [44, -11]), at: act([0, 5], [24, [0, -1]], [44, [0, 9]]) },
    body: { scale: act([100, 97], [26, [98, 101]], [44, [104, 93]]) },
    beak: act([80, 0], [28, [80, 0]], [38, [80, 70]], [54, [80, 0]]),
    bowTie: 12,
    wings: [8, 8],
    behind: rainCloud(),
  },
};

export const moodScenes = () =>
  Object.entries(POSES).map(([mood, pose]) => {
    const scene = { width: 200, height: 200, frames: FRAMES, shapes: [owl(pose)] };
    return { name: mood, moving: scene, still: scene };
  });
