import { useState } from 'react';
import { chooseLines } from '../learning/lines.js';
import { presentationOf } from '../learning/presentation.js';
import { seededRandom } from '../learning/random.js';
import { useReduceMotion } from './DeviceProvider.js';
import { useSettings } from './useSettings.js';

const newSeed = () => Math.floor(Math.random() * 2 ** 32);

/**
 * How to present the latest of these events, with a `line` that none of the others had; null if
 * there are none. The seed keeps each event's line the same from one render to the next.
 */
export function usePresentation(events) {
  const [switches] = useSettings();
  const reduceMotion = useReduceMotion();
  const [seed] = useState(newSeed);
  if (events.length === 0) return null;
  const presentations = events.map((event) => presentationOf(switches, event, reduceMotion));
  return { ...presentations.at(-1), line: chooseLines(presentations, seededRandom(seed)).at(-1) };
}
