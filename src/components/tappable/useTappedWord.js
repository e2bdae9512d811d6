import { useCallback, useMemo, useState } from 'react';
import { spotBeside } from '../../learning/reader/layout.js';
import { lookUpsAt } from '../../learning/reader/lookUps.js';

/**
 * `[tapped, pick]`. `pick` takes `{ sentence, place }`, or null to close. `tapped` is null, or that
 * spot with what WordCard shows and does. It steps among `sentences`, or else within its own.
 */
export function useTappedWord(sentences) {
  const [spot, setSpot] = useState(null);
  const pick = useCallback((next) => setSpot(next && { ...next, shown: 0 }), []);
  const tapped = useMemo(() => {
    if (!spot) return null;
    const lookUps = lookUpsAt(spot.sentence, spot.place);
    const stepper = (step) => {
      const beside = spotBeside(sentences ?? [spot.sentence], spot, step);
      return beside && (() => pick({ ...beside, isStep: true }));
    };
    return {
      ...spot,
      lookUp: lookUps[spot.shown],
      others: lookUps.filter((_, at) => at !== spot.shown),
      show: (lookUp) => setSpot({ ...spot, isStep: false, shown: lookUps.indexOf(lookUp) }),
      previous: stepper(-1),
      next: stepper(1),
      close: () => pick(null),
    };
  }, [spot, sentences, pick]);
  return [tapped, pick];
}
