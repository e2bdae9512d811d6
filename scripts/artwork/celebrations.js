// Enthusiastic Mode, mildest first. Each clears the stage as it ends, and leaves an emblem behind.
import { seededRandom } from '../../src/learning/random.js';
import { box, circle, group, keys, path } from './lottie.js';
import { burst, pop, rocket, shockwave, sway } from './motions.js';
import * as paint from './paints.js';
import * as props from './props.js';

const STAGE = { width: 360, height: 300 };
const MIDDLE = [180, 150];
const PARTY = [paint.RED, paint.GOLD, paint.GREEN, paint.CREAM, paint.TEAL];

const partyColour = (index) => PARTY[index % PARTY.length];
const paper = (index) => box(0, 0, index % 3 ? 9 : 6, index % 3 ? 14 : 20, 1.5, partyColour(index));
const glint = (index) =>
  props.sparkle(8 + (index % 3) * 4, index % 2 ? paint.GOLD : paint.DARK_GOLD);
const shrunk = (prop, scale) => group([prop], { scale });

const cannons = (random, { count, from = 0, until, y = 270, reach = 270 }) => [
  ...burst(random, paper, { at: [30, y], fan: [0, 58], count, reach, fall: 70, from, until }),
  ...burst(random, paper, { at: [330, y], fan: [-58, 0], count, reach, fall: 70, from, until }),
];

const fireworks = (shells) =>
  shells.flatMap(([x, y, size, from], index) => {
    const colour = [paint.RED, paint.GREEN, paint.TEAL][index % 3];
    const bloom = props.firework(colour, paint.GOLD);
    return rocket(bloom, colour, { launch: [(x + 180) / 2, 295], at: [x, y], size, from });
  });

const sunburst = () =>
  group(
    props.around(12, () => path('M 0 0 L -15 -125 L 15 -125 Z', paint.GOLD)),
    { opacity: 60 },
  );

const CELEBRATIONS = {
  // After a wrong answer. It stays high on the stage, clear of the marked choices.
  hearts: {
    emblem: props.heart(),
    frames: 42,
    draw: (random, until) => [
      burst(
        random,
        (index) =>
          shrunk(props.heartShape(index % 2 ? paint.PINK : paint.RED), 22 + (index % 3) * 8),
        {
          at: [180, 110],
          fan: [-105, 105],
          count: 12,
          reach: 105,
          fall: 10,
          spin: 40,
          until,
        },
      ),
      pop(props.heart(), { at: [180, 110], size: 95, until, turn: sway(7, 8, until) }),
    ],
  },
  star: {
    emblem: props.star(),
    frames: 38,
    draw: (random, until) => [
      shockwave(MIDDLE, 110, paint.GOLD),
      burst(random, glint, { at: MIDDLE, count: 16, reach: 140, fall: 12, spin: 120, until }),
      pop(props.star(), {
        at: MIDDLE,
        size: 120,
        until,
        turn: keys([
          [0, -140],
          [16, 0, 'out'],
        ]),
      }),
    ],
  },
  confetti: {
    emblem: props.popper(),
    frames: 46,
    draw: (random, until) => [
      cannons(random, { count: 20, from: 3, until, y: 245, reach: 240 }),
      pop(props.popper(), { at: [46, 240], size: 95, until }),
      pop(group([props.popper()], { scale: [-100, 100] }), { at: [314, 240], size: 95, until }),
    ],
  },
  tulips: {
    emblem: props.tulip(),
    frames: 52,
    draw: (random, until) => [
      burst(random, (index) => circle(0, 0, 4 + (index % 3), partyColour(index)), {
        at: MIDDLE,
        count: 22,
        reach: 165,
        fall: 10,
        until,
      }),
      group(
        props.around(8, (index) =>
          pop(group([props.tulip(index % 2 ? paint.TEAL : paint.RED)], { at: [0, -108] }), {
            at: [0, 0],
            size: index % 2 ? 72 : 86,
            from: index * 2,
            until,
          }),
        ),
        {
          at: MIDDLE,
          turn: keys([
            [0, -50],
            [until, 40, 'linear'],
          ]),
        },
      ),
      pop(props.heart(), { at: MIDDLE, size: 72, until }),
    ],
  },
  paprikas: {
    emblem: props.paprika(),
    frames: 58,
    draw: (random, until) => [
      burst(
        random,
        (index) => shrunk(props.paprikaPod([paint.RED, paint.GOLD, paint.GREEN][index % 3]), 28),
        {
          at: [180, 190],
          fan: [-85, 85],
          count: 26,
          reach: 190,
          fall: 85,
          until,
        },
      ),
      [-2, 2, -1, 1, 0].map((place) => {
        const away = Math.abs(place);
        const hops = Array.from({ length: 10 }, (_, n) => [
          n * 6,
          [180 + place * 66, (n + away) % 2 ? 150 : 182],
        ]);
        const dancer = props.paprika([paint.RED, paint.GOLD, paint.GREEN][away]);
        return pop(dancer, {
          at: keys(hops),
          size: 150 - away * 28,
          from: away * 3,
          until,
          turn: sway(16, 12, until),
        });
      }),
    ],
  },
  fireworks: {
    emblem: props.firework(paint.RED, paint.DARK_GOLD),
    frames: 64,
    draw: (random, until) => [
      fireworks([
        [180, 120, 200, 0],
        [75, 85, 125, 5],
        [285, 90, 130, 9],
        [90, 200, 140, 15],
        [275, 195, 145, 19],
        [110, 95, 150, 25],
        [180, 140, 250, 30],
      ]),
      burst(random, glint, { at: [180, 120], count: 14, reach: 120, from: 7, until: 40 }),
      burst(random, glint, { at: [180, 140], count: 18, reach: 150, fall: 20, from: 37, until }),
    ],
  },
  crown: {
    emblem: props.crown(),
    frames: 70,
    draw: (random, until) => [
      pop(sunburst(), {
        at: MIDDLE,
        size: 100,
        until,
        turn: keys([
          [0, 0],
          [until, 90, 'linear'],
        ]),
      }),
      fireworks([
        [65, 65, 110, 6],
        [295, 65, 110, 14],
        [60, 200, 100, 24],
        [300, 200, 100, 32],
      ]),
      cannons(random, { count: 18, from: 6, until }),
      shockwave(MIDDLE, 140, paint.CREAM, 4),
      pop(props.crown(), { at: MIDDLE, size: 160, until, turn: sway(5, 12, until) }),
    ],
  },
};

function bunting() {
  const flags = [0, 1, 2, 3, 4, 5].map((index) => {
    const flag = path('M -10 0 L 10 0 L 0 23 Z', [paint.RED, paint.CREAM, paint.GREEN][index % 3]);
    const along = (index + 0.6) / 6.2;
    const at = [8 + along * 132, 12 + 84 * along * (1 - along)];
    return pop(flag, { at, size: 100, from: index * 2, turn: 30 - along * 60 });
  });
  const string = [path('M 8 12 C 52 40 96 40 140 12', { stroke: paint.NAVY, width: 2 }), ...flags];
  return [group(string), group(string, { at: [360, 0], scale: [-100, 100] })];
}

/** The trophy and bunting stay, in the top 120 of the canvas; the rest rains over the summary. */
function finale(random) {
  const frames = 105;
  const shapes = [
    bunting(),
    fireworks([
      [70, 80, 110, 4],
      [290, 80, 110, 12],
      [120, 70, 110, 30],
      [245, 70, 120, 40],
      [60, 90, 100, 58],
      [300, 90, 100, 66],
    ]),
    [
      [118, 88],
      [246, 80],
      [92, 68],
      [272, 100],
    ].map((at, index) => pop(glint(index + 1), { at, size: 80, from: 14 + index * 5 })),
    pop(props.trophy(), {
      at: [180, 62],
      size: 100,
      turn: keys([
        [10, 0],
        [20, -12],
        [30, 12],
        [40, -8],
        [50, 6],
        [60, 0],
      ]),
    }),
    cannons(random, { count: 18, until: 60, y: 280 }),
    burst(random, paper, {
      at: [180, 50],
      fan: [-110, 110],
      count: 34,
      reach: 170,
      fall: 200,
      from: 26,
      until: frames - 2,
    }),
  ];
  const scene = { ...STAGE, frames, shapes };
  return { name: 'finale', moving: scene, still: { ...scene, frame: frames - 1 } };
}

export function celebrationScenes() {
  const random = seededRandom(1848);
  const scenes = Object.entries(CELEBRATIONS).map(([name, { emblem, frames, draw }]) => ({
    name,
    moving: { ...STAGE, frames, shapes: draw(random, frames - 2) },
    still: { width: 120, height: 120, shapes: [group([emblem], { at: [60, 60] })] },
  }));
  return [...scenes, finale(random)];
}
