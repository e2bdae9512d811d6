// Ways for a prop to arrive, fly and leave. Times are in frames, 30 to the second.
import { circle, group, keys } from './lottie.js';

const between = (random, low, high) => low + random() * (high - low);

const shownFor = (from, until) =>
  keys([
    [from, 0],
    [from + 1, 100],
    [until - 7, 100],
    [until, 0],
  ]);

/** Springs up to `size` per cent, and shrinks away at `until` unless it is to stay. */
export function pop(prop, { at, size, from = 0, until, turn = 0 }) {
  const arrive = [
    [from, 0],
    [from + 6, size * 1.2, 'out'],
    [from + 11, size * 0.94],
    [from + 15, size],
  ];
  const leave = until
    ? [
        [until - 7, size],
        [until, 0, 'in'],
      ]
    : [];
  return group([prop], { at, turn, scale: keys([...arrive, ...leave]) });
}

export const sway = (degrees, beat, until) =>
  keys(
    Array.from({ length: Math.ceil(until / beat) + 1 }, (_, n) => [
      n * beat,
      n % 2 ? degrees : -degrees,
    ]),
  );

export const shockwave = (at, radius, stroke, from = 0) =>
  group([circle(0, 0, radius, { stroke, width: 6 })], {
    at,
    scale: keys([
      [from, 0],
      [from + 18, 100, 'out'],
    ]),
    opacity: shownFor(from, from + 15),
  });

/** Flings `count` pieces from `at` into a fan (0° is straight up), after which they `fall`. */
export function burst(
  random,
  piece,
  { at, count, reach, fan = [0, 360], fall = 40, spin = 360, from = 0, until },
) {
  return Array.from({ length: count }, (_, index) => {
    const angle = ((fan[0] + ((index + random()) / count) * (fan[1] - fan[0])) * Math.PI) / 180;
    const distance = reach * between(random, 0.55, 1);
    const apex = [at[0] + distance * Math.sin(angle), at[1] - distance * Math.cos(angle)];
    const end = until - Math.round(random() * 8);
    const falling = group([piece(index)], {
      at: keys([
        [from, [0, 0]],
        [end, [0, fall], 'in'],
      ]),
      turn: keys([
        [from, 0],
        [end, between(random, -spin, spin), 'linear'],
      ]),
    });
    return group([falling], {
      at: keys([
        [from, at],
        [end, apex.map(Math.round), 'out'],
      ]),
      opacity: shownFor(from, end),
    });
  });
}

/** Rises from `launch` as a spark, then opens. */
export function rocket(bloom, spark, { launch, at, size, from }) {
  const opens = from + 7;
  return [
    group([circle(0, 0, 4, spark)], {
      at: keys([
        [from, launch],
        [opens, at, 'linear'],
      ]),
      opacity: keys([
        [from, 0],
        [from + 1, 100],
        [opens, 100],
        [opens + 1, 0],
      ]),
    }),
    group([bloom], {
      at,
      scale: keys([
        [opens, 0],
        [opens + 26, size, 'out'],
      ]),
      opacity: shownFor(opens, opens + 26),
    }),
  ];
}
