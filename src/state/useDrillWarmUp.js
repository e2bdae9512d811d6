import { useMemo } from 'react';
import { LEVELS } from '../learning/questions/topics.js';
import { seededRandom } from '../learning/random.js';
import { readWeights } from '../storage/attempts.js';
import { useSteps } from './useSteps.js';
import { useStored } from './useStored.js';

const stepsFor = (topic) =>
  LEVELS.map((level) => () => topic.pool(level).at(-1)?.build(seededRandom(level)));

/** Loads what a drill on this topic will need, while the learner is still setting it up. */
export function useDrillWarmUp(topic) {
  useStored([], readWeights);
  useSteps(useMemo(() => stepsFor(topic), [topic]));
}
