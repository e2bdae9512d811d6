import { box, group } from './lottie.js';
import { owl } from './owl.js';
import { GOLD } from './paints.js';

const PORTRAIT = {
  lids: [0.36, 0.18],
  brows: [
    { turn: 2, lift: [0, 3] },
    { turn: 14, lift: [0, -6] },
  ],
  gaze: [0, 2],
};

const portrait = (scale, y) => group([owl(PORTRAIT)], { pivot: [100, 100], at: [100, y], scale });
const onGold = () => [box(100, 100, 204, 204, 0, GOLD), portrait(118, 126)];
const icon = (path, pixels, shapes) => ({
  path,
  pixels,
  scene: { width: 200, height: 200, shapes },
});

export const iconScenes = () => [
  icon('assets/icon', 1024, onGold()),
  icon('public/icon-192', 192, onGold()),
  icon('public/icon-512', 512, onGold()),
  // Android may crop an adaptive icon to the circle in its middle 61%.
  icon('assets/adaptive-icon', 1024, [portrait(56, 102)]),
  icon('assets/splash', 600, [portrait(100, 100)]),
  icon('assets/favicon', 64, [box(100, 100, 200, 200, 40, GOLD), portrait(132, 136)]),
];
