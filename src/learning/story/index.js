export { ANSWER_IDS, storyAnswers } from './answers/index.js';
export { storyCv } from './cv.js';
