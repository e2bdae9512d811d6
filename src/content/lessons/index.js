import aboutYou from './aboutYou.json' with { type: 'json' };
import aboutYourFamily from './aboutYourFamily.json' with { type: 'json' };
import accusative from './accusative.json' with { type: 'json' };
import conditional from './conditional.json' with { type: 'json' };
import consonants from './consonants.json' with { type: 'json' };
import dates from './dates.json' with { type: 'json' };
import definite from './definite.json' with { type: 'json' };
import family from './family.json' with { type: 'json' };
import future from './future.json' with { type: 'json' };
import greetings from './greetings.json' with { type: 'json' };
import harmony from './harmony.json' with { type: 'json' };
import imperative from './imperative.json' with { type: 'json' };
import infinitive from './infinitive.json' with { type: 'json' };
import inside from './inside.json' with { type: 'json' };
import irregularVerbs from './irregularVerbs.json' with { type: 'json' };
import numbers from './numbers.json' with { type: 'json' };
import onAndAt from './onAndAt.json' with { type: 'json' };
import past from './past.json' with { type: 'json' };
import pastIrregular from './pastIrregular.json' with { type: 'json' };
import plurals from './plurals.json' with { type: 'json' };
import possession from './possession.json' with { type: 'json' };
import prefixes from './prefixes.json' with { type: 'json' };
import present from './present.json' with { type: 'json' };
import sibilantAndIk from './sibilantAndIk.json' with { type: 'json' };
import toBe from './toBe.json' with { type: 'json' };
import towns from './towns.json' with { type: 'json' };
import vowels from './vowels.json' with { type: 'json' };
import withAndFor from './withAndFor.json' with { type: 'json' };

// In teaching order. A learner's progress is stored under a lesson's id, so an id never changes.
export const LESSONS = [
  vowels,
  consonants,
  greetings,
  harmony,
  toBe,
  present,
  sibilantAndIk,
  plurals,
  accusative,
  definite,
  numbers,
  irregularVerbs,
  inside,
  onAndAt,
  towns,
  withAndFor,
  possession,
  family,
  infinitive,
  prefixes,
  past,
  pastIrregular,
  dates,
  future,
  conditional,
  imperative,
  aboutYou,
  aboutYourFamily,
];
