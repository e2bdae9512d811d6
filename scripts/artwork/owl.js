// The Owl: a schoolmaster with a monocle, a bow tie and a red pen, on a 200 × 200 canvas.
// Every joint of a pose is a number or keyframes; x is measured from his middle.
import { box, circle, group, keys, mirrored, oval, path } from './lottie.js';
import * as paint from './paints.js';

const EYE = { x: 28, y: 77, radius: 21 };

/** The part of the eye that a lid covers: 0 is wide open, 1 is shut. */
function lidOutline(closed) {
  const radius = EYE.radius + 1.5;
  const half = Math.acos(1 - 2 * closed);
  const step = half / 2;
  const handle = (4 / 3) * Math.tan(step / 4);
  const point = (angle, along = 0) =>
    [Math.sin(angle) + along * Math.cos(angle), along * Math.sin(angle) - Math.cos(angle)]
      .map((unit) => (unit * radius).toFixed(2))
      .join(' ');
  const arcs = [0, 1, 2, 3].map((index) => {
    const from = -half + index * step;
    return `C ${point(from, handle)} ${point(from + step, -handle)} ${point(from + step)}`;
  });
  return `M ${point(-half)} ${arcs.join(' ')} Z`;
}

function eye(side, closed, { gaze = [0, 0], pupils = 100 }) {
  const lid = closed.frames
    ? keys(closed.frames.map(([frame, amount]) => [frame, lidOutline(amount)]))
    : lidOutline(closed);
  const iris = [
    circle(0, 0, 12.5, paint.GOLD),
    circle(0, 0, 8, paint.INK),
    circle(3.5, 2.5, 2.4, paint.CREAM),
  ];
  return group(
    [
      circle(0, 0, EYE.radius, paint.CREAM),
      group([group(iris, { at: gaze, scale: pupils })], { at: [-2 * side, 0] }),
      path(lid, paint.DARK_TEAL),
    ],
    { at: [EYE.x * side, EYE.y] },
  );
}

function brow({ turn = 0, lift = [0, 0] }) {
  const feather = path(
    'M -27 11 C -20 -3 4 -15 38 -24 C 35 -17 31 -13 27 -10 L 33 -10 C 18 2 -6 4 -24 16 Z',
    paint.INK,
  );
  return group([group([feather], { at: [29, 56], turn })], { at: lift });
}

function monocle(placing) {
  const lens = [
    path('M 19 17 C 30 30 31 46 20 54', { stroke: paint.DARK_GOLD, width: 1.8 }),
    circle(0, 0, 24, { stroke: paint.GOLD, width: 3.6 }),
  ];
  return group([group(lens, placing)], { at: [EYE.x, EYE.y] });
}

function beak(open = [100, 0]) {
  const mouth = [
    path('M -10 0 C -11 14 -6 25 0 28 C 6 25 11 14 10 0 Z', paint.DARK_GOLD),
    oval(0, 11, 7, 11, paint.DARK_RUST),
  ];
  return [
    group(mouth, { at: [0, 94], scale: open }),
    path(
      'M 0 82 C 6 82 10 87 10 92 C 9 99 4 104 0 109 C -4 104 -9 99 -10 92 C -10 87 -6 82 0 82 Z',
      paint.GOLD,
    ),
    path('M 0 82 C 6 82 10 87 10 92 C 9 99 4 104 0 109 Z', paint.DARK_GOLD),
  ];
}

function head(pose) {
  const tuft = path('M 22 36 C 38 30 50 22 59 10 C 66 26 65 44 58 60 Z', paint.TEAL);
  const cheek = path('M 58 78 L 71 92 L 62 93 L 67 104 L 48 106 Z', paint.TEAL);
  const disc = circle(EYE.x, EYE.y + 2, 29, paint.PALE_TEAL);
  const { lids, brows } = pose;
  const parts = [
    [tuft, cheek].flatMap((part) => [part, mirrored(part)]),
    path(
      'M 0 29 C 40 29 64 46 64 78 C 64 108 36 120 0 120 C -36 120 -64 108 -64 78 C -64 46 -40 29 0 29 Z',
      paint.TEAL,
    ),
    path('M -8 38 L 0 45 L 8 38', { stroke: paint.PALE_TEAL, width: 3 }),
    [disc, mirrored(disc)],
    [eye(-1, lids[0], pose), eye(1, lids[1], pose)],
    monocle(pose.monocle),
    [mirrored(brow(brows[0])), brow(brows[1])],
    beak(pose.beak),
  ];
  return group([group(parts, { pivot: [0, 112], ...pose.head })], { at: [0, 112] });
}

/** A wing hangs from its shoulder; a negative turn lifts it outwards. */
function wing(turn, held) {
  const feathers = path(
    'M -6 -6 C 8 -12 17 4 16 22 C 15 36 9 46 2 52 L 0 44 L -6 48 L -7 39 L -12 41 C -16 24 -16 2 -6 -6 Z',
    paint.DARK_TEAL,
  );
  return group([feathers, held], { at: [45, 122], turn });
}

function redPen(turn) {
  const pen = [
    box(0, 14, 10, 50, 3, paint.RED),
    path('M -5 38 L 5 38 L 0 54 Z', paint.SAND),
    path('M -2.4 47 L 2.4 47 L 0 55 Z', paint.RED),
  ];
  return group(pen, { at: [1, 38], turn });
}

function foot(turn = 0) {
  const toes = [0, 7.5, 15].map((x) => oval(x, 0, 4.6, 6.5, paint.DARK_GOLD));
  return group(toes, { at: [11, 186], turn });
}

function torso() {
  const speckle = ([x, y]) =>
    path(`M ${x - 5} ${y} C ${x - 3} ${y + 5} ${x + 3} ${y + 5} ${x + 5} ${y}`, {
      stroke: paint.DARK_GOLD,
      width: 2.2,
    });
  return [
    oval(0, 139, 52, 47, paint.TEAL),
    oval(0, 147, 35, 35, paint.SAND),
    ...[
      [-16, 147],
      [0, 149],
      [16, 147],
      [-8, 162],
      [8, 162],
    ].map(speckle),
  ];
}

function bowTie(turn = 0) {
  const loop = path('M 0 0 L 17 -10 C 22 -6 22 6 17 10 Z', paint.RUST);
  return group([loop, mirrored(loop), box(0, 0, 9, 11, 3, paint.DARK_RUST)], {
    at: [0, 125],
    turn,
  });
}

export function owl(pose) {
  const { wings = [0, 0], pen } = pose;
  const figure = [
    torso(),
    [mirrored(foot()), foot(pose.foot)],
    head(pose),
    bowTie(pose.bowTie),
    [mirrored(wing(wings[0], pen !== undefined && redPen(pen))), wing(wings[1])],
  ];
  const standing = group([group(figure, { pivot: [0, 190], ...pose.body })], { at: [0, 190] });
  return group([pose.behind, standing], { at: [100, 2] });
}
