import BuiltAnswer from './BuiltAnswer.js';
import ChoiceGrid from './ChoiceGrid.js';
import TypedAnswer from './TypedAnswer.js';

const CHOSEN = { View: ChoiceGrid };

const TYPED = {
  View: TypedAnswer,
  isTyped: true,
  blank: '',
  responseOf: (text) => (text.trim() === '' ? null : text),
};

const BUILT = {
  View: BuiltAnswer,
  blank: [],
  responseOf: (laid, { tiles }) =>
    laid.length < tiles.length ? null : laid.map((at) => tiles[at]),
};

/**
 * How each kind is answered. One that takes more than a tap keeps a draft, which starts `blank`, and
 * can be checked once `responseOf(draft, question)` is not null.
 */
export const ANSWER_VIEWS = {
  choose: CHOSEN,
  listen: CHOSEN,
  type: TYPED,
  dictation: TYPED,
  build: BUILT,
};
