import { nounForms } from '../../grammar/nouns/index.js';
import { harmonise, HARMONIES, vowelsOf } from '../../grammar/sounds.js';
import { acceptableForms, formsOf } from '../../grammar/verbs/index.js';
import { verbGloss } from '../../learning/dictionary/glosses.js';
import { nounGloss } from '../../learning/questions/drillNouns.js';
import { shuffle } from '../../learning/random.js';
import { briefly } from '../clues.js';
import { dueFirst } from '../dueFirst.js';

export const DECK_SIZE = 30;
export const LIVES = 3;
export const SECONDS = 60;

const present = (person) => ({ tense: 'present', object: 'indefinite', person });

const allEndIn = (forms, ending) => forms.length > 0 && forms.every((form) => ending.test(form));

// A word is dealt only if its three-way endings agree. Őriz does not: őrzök, but őriztek.
function verbCard(verb) {
  const vowel = harmonise(['o', 'e', 'ö'], verb.harmony);
  const isCertain =
    allEndIn(acceptableForms(verb, present('1sg')), new RegExp(`${vowel}[km]$`)) &&
    allEndIn(acceptableForms(verb, present('2pl')), new RegExp(`t${vowel}k$`));
  const [proof] = formsOf(verb, present('2pl'));
  return isCertain
    ? { hu: verb.id, en: briefly(verbGloss(verb)), harmony: verb.harmony, proof }
    : null;
}

function nounCard(noun) {
  const forms = nounForms(noun, { case: 'allative', number: 'sg', owner: null });
  // Hotel takes two endings, öcs has a second in speech, and báty is hardly used without an owner.
  const isCertain =
    allEndIn(forms, harmonise([/hoz$/, /hez$/, /höz$/], noun.harmony)) &&
    noun.tolerated.length === 0 &&
    !noun.tags.includes('owned');
  return isCertain
    ? { hu: noun.lemma, en: briefly(nounGloss(noun)), harmony: noun.harmony, proof: forms[0] }
    : null;
}

/** Every word that may be dealt. A card is made only when it is drawn, and may come out null. */
export function candidates({ verbs, nouns }) {
  const words = [
    ...verbs
      .filter((verb) => !verb.prefix && !verb.impersonal && !verb.note)
      .map((verb) => ({ hu: verb.id, harmony: verb.harmony, card: () => verbCard(verb) })),
    ...nouns.map((noun) => ({ hu: noun.lemma, harmony: noun.harmony, card: () => nounCard(noun) })),
  ];
  // Homographs can differ: szív gives szívtok as a verb, and szívhez as a noun.
  const seen = new Map();
  words.forEach(({ hu }) => seen.set(hu, (seen.get(hu) ?? 0) + 1));
  return words.filter(({ hu }) => seen.get(hu) === 1);
}

function draw(words, count) {
  const cards = [];
  for (const word of words) {
    if (cards.length === count) break;
    const card = word.card();
    if (card) cards.push(card);
  }
  return cards;
}

// The last vowel of tanít and of híd says front, yet both are back.
const isDeceptive = (card) =>
  card.harmony === 'back' && 'iíée'.includes(vowelsOf(card.hu.replace(/ik$/, '')).at(-1));

const WARM_UP = 5;

export function startHarmonySort(pool, random) {
  const words = dueFirst(candidates(pool), pool.due, random);
  const cards = shuffle(
    HARMONIES.flatMap((harmony) =>
      draw(
        words.filter((word) => word.harmony === harmony),
        DECK_SIZE / HARMONIES.length,
      ),
    ),
    random,
  );
  const warmUp = cards.filter((card) => !isDeceptive(card)).slice(0, WARM_UP);
  return {
    deck: [...warmUp, ...cards.filter((card) => !warmUp.includes(card))],
    index: 0,
    lives: LIVES,
    timeLeft: 1000 * SECONDS,
    bonus: 0,
    last: null,
    isStopped: false,
    score: 0,
    answers: [],
    met: [],
    isOver: false,
  };
}

export const secondsLeft = (state) => Math.ceil(state.timeLeft / 1000);

function nextCard(state) {
  const index = state.index + 1;
  if (state.lives === 0) return { ...state, isOver: true };
  if (index < state.deck.length) return { ...state, index, isStopped: false };
  // A clock that never ran earns nothing.
  const bonus = state.timeLeft < 1000 * SECONDS ? secondsLeft(state) : 0;
  return { ...state, bonus, score: state.score + bonus, isOver: true };
}

function sort(state, basket) {
  const card = state.deck[state.index];
  const isRight = basket === card.harmony;
  const sorted = {
    ...state,
    last: { card, basket, isRight },
    answers: [...state.answers, { correct: isRight, mistakeKind: 'harmony' }],
    met: [...state.met, { hu: card.hu, en: card.en }],
  };
  return isRight
    ? nextCard({ ...sorted, score: state.score + 1 })
    : { ...sorted, lives: state.lives - 1, isStopped: true };
}

/** A miss stops the cards and the clock until the player has read the right answer. */
export function playHarmonySort(state, move) {
  if (state.isOver) return state;
  if (state.isStopped) return move.type === 'next' ? nextCard({ ...state, last: null }) : state;
  if (move.type === 'sort') return sort(state, move.basket);
  if (move.type !== 'tick') return state;
  const timeLeft = Math.max(0, state.timeLeft - move.elapsed);
  return { ...state, timeLeft, isOver: timeLeft === 0 };
}

const FLICK_DISTANCE = 48;

/** The basket that a flick points at: left, down or right. Null if it is short, or upwards. */
export function basketFlickedAt(across, down) {
  if (Math.hypot(across, down) < FLICK_DISTANCE || -down > Math.abs(across)) return null;
  if (Math.abs(across) < down / 3) return 'front';
  return across < 0 ? 'back' : 'rounded';
}
