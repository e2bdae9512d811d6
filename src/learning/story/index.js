export { ANSWER_IDS, storyAnswers } from './answers/index.js';
