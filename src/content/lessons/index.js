import consonants from './consonants.json' with { type: 'json' };
import greetings from './greetings.json' with { type: 'json' };
import harmony from './harmony.json' with { type: 'json' };
import vowels from './vowels.json' with { type: 'json' };

// In teaching order. A learner's progress is stored under a lesson's id, so an id never changes.
export const LESSONS = [vowels, consonants, greetings, harmony];
