import core from './core.json' with { type: 'json' };
import further from './further.json' with { type: 'json' };
import official from './official.json' with { type: 'json' };
import places from './places.json' with { type: 'json' };

/**
 * Every entry but the verbs, as [headword, partOfSpeech, gloss, example?, translation?].
 * Each file is in alphabetical order; the more useful ones, which have examples, come first.
 */
export default [...core, ...official, ...further, ...places];
