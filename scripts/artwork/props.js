// The things that the celebrations throw about. Each is drawn round (0, 0), about 100 across.
import { box, circle, group, mirrored, oval, path } from './lottie.js';
import * as paint from './paints.js';

export const around = (count, draw) =>
  Array.from({ length: count }, (_, index) =>
    group([draw(index)].flat(), { turn: (index * 360) / count }),
  );

function starOutline(points, outer, inner) {
  const corners = Array.from({ length: points * 2 }, (_, index) => {
    const radius = index % 2 ? inner : outer;
    const angle = (index * Math.PI) / points;
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M ${corners.join(' L ')} Z`;
}

export const sparkle = (size, colour) => path(starOutline(4, size, size * 0.32), colour);

function smile(at, scale = 100) {
  const line = { stroke: paint.INK, width: 3 };
  const eye = path('M 6 -2 C 7 -9 15 -9 16 -2', line);
  const mouth = [
    path('M -8 4 L 8 4 C 8 17 -8 17 -8 4 Z', paint.INK),
    oval(0, 11, 4, 2.4, paint.PINK),
  ];
  return group([eye, mirrored(eye), mouth], { at, scale });
}

export const heartShape = (colour) =>
  path('M 0 42 C -70 -2 -40 -62 0 -24 C 40 -62 70 -2 0 42 Z', colour);

export const heart = () =>
  group([
    heartShape(paint.RED),
    path('M -34 -12 C -34 -20 -30 -25 -24 -26', { stroke: paint.PINK, width: 4 }),
    smile([0, 0]),
  ]);

export function star() {
  const outline = starOutline(5, 46, 26);
  const rim = (stroke, width) => path(outline, { stroke, width });
  return group(
    [rim(paint.DARK_GOLD, 11), rim(paint.GOLD, 4), path(outline, paint.GOLD), smile([0, 0])],
    { at: [0, 3] },
  );
}

export function popper() {
  const streamer = (outline, stroke) => path(outline, { stroke, width: 4.5 });
  const cone = [
    streamer('M -6 -12 C -26 -24 -2 -34 -22 -50', paint.RED),
    streamer('M 1 -12 C 12 -28 -10 -40 2 -58', paint.TEAL),
    streamer('M 8 -12 C 26 -18 12 -38 28 -44', paint.GREEN),
    path('M -24 -8 L 24 -8 L 2 56 L -2 56 Z', paint.GOLD),
    path('M -19.5 5 L 22 -2 L 18 9.5 L -15.7 16 Z', paint.RED),
    path('M -11.6 28 L 13.7 22 L 10.3 32 L -8.5 37 Z', paint.GREEN),
    oval(0, -8, 24, 6, paint.DARK_GOLD),
  ];
  return group(cone, { turn: 28 });
}

/** The tulip of Hungarian folk embroidery. */
export function tulip(colour = paint.RED) {
  const leaf = path('M 0 52 C 4 28 22 18 40 20 C 36 40 20 52 0 52 Z', paint.GREEN);
  const petal = path('M 0 14 C -6 -10 10 -34 38 -38 C 26 -26 36 12 0 14 Z', colour);
  return group([
    path('M 0 10 L 0 54', { stroke: paint.DARK_GREEN, width: 5 }),
    [leaf, mirrored(leaf)],
    path('M 0 8 C -26 -14 -12 -38 0 -50 C 12 -38 26 -14 0 8 Z', paint.GOLD),
    [petal, mirrored(petal)],
    [-16, 16].flatMap((x) => [circle(x, -12, 3, paint.CREAM), circle(x * 0.7, -1, 2, paint.CREAM)]),
  ]);
}

export const paprikaPod = (colour) =>
  path('M -22 -26 C -14 -40 16 -40 23 -26 C 32 2 16 42 -26 54 C -8 28 -30 2 -22 -26 Z', colour);

export const paprika = (colour = paint.RED) =>
  group([
    paprikaPod(colour),
    path('M 0 -36 C 0 -46 4 -51 12 -52', { stroke: paint.DARK_GREEN, width: 6 }),
    path('M -21 -28 C -14 -43 15 -43 22 -28 L 11 -30 L 1 -24 L -9 -30 Z', paint.DARK_GREEN),
    smile([1, -6], 88),
  ]);

export const firework = (colour, tip) =>
  group([
    around(12, (index) => [
      path(`M 0 -13 L 4 -36 L 0 ${index % 2 ? -38 : -43} L -4 -36 Z`, colour),
      circle(0, index % 2 ? -45 : -51, 3.2, tip),
    ]),
    sparkle(10, tip),
  ]);

/** The Holy Crown, known by its crooked cross. */
export function crown() {
  const cross = [box(0, -11, 5, 24, 2, paint.DARK_GOLD), box(0, -14, 17, 5, 2, paint.DARK_GOLD)];
  const gable = (x, colour) => path(`M ${x - 9} 14 L ${x} -6 L ${x + 9} 14 Z`, colour);
  return group([
    group(cross, { at: [0, -30], turn: -18 }),
    path('M -42 16 C -44 -48 44 -48 42 16 Z', paint.DARK_RUST),
    path('M -40 16 C -42 -45 42 -45 40 16', { stroke: paint.GOLD, width: 7 }),
    box(0, -8, 15, 48, 2, paint.GOLD),
    [
      gable(-36, paint.GREEN),
      gable(-20, paint.PALE_TEAL),
      gable(20, paint.PALE_TEAL),
      gable(36, paint.GREEN),
    ],
    [circle(0, 6, 12, paint.DARK_GOLD), circle(0, 5, 7, paint.TEAL)],
    [box(0, 27, 96, 28, 5, paint.DARK_GOLD), box(0, 27, 96, 19, 2, paint.GOLD)],
    [paint.GREEN, paint.RED, paint.TEAL, paint.RED, paint.GREEN].map((colour, index) =>
      oval(index * 18 - 36, 27, 5, 6, colour),
    ),
  ]);
}

export function trophy() {
  const handle = path('M 28 -34 C 56 -38 52 -2 20 2', { stroke: paint.DARK_GOLD, width: 6 });
  return group([
    [handle, mirrored(handle)],
    path('M -5 10 L 5 10 C 5 24 10 30 18 34 L -18 34 C -10 30 -5 24 -5 10 Z', paint.DARK_GOLD),
    path('M -32 -44 L 32 -44 C 34 -8 22 16 0 16 C -22 16 -34 -8 -32 -44 Z', paint.GOLD),
    box(0, -44, 72, 8, 4, paint.DARK_GOLD),
    box(0, 42, 56, 17, 4, paint.NAVY),
    [paint.RED, paint.CREAM, paint.GREEN].map((colour, index) =>
      box(0, 39 + index * 3, 22, 3, 0, colour),
    ),
    smile([0, -19]),
  ]);
}
