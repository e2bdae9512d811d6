// Threads take a list's lines a share at a time, so that one that starts late or runs slowly does less.
import { answer } from './answer.js';
import { InputError } from './InputError.js';

export const SHARE = 250;

function answerUnlessRefused(command, line, options) {
  try {
    return answer(command, line.trim(), options);
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/** [{ from, answers }] for the shares of the text that this thread gets to first. */
export function answerShares(command, { text, taken }, options) {
  const lines = text.split('\n');
  const shares = [];
  for (let from; (from = Atomics.add(taken, 0, SHARE)) < lines.length;) {
    const share = lines.slice(from, from + SHARE);
    shares.push({
      from,
      answers: share.map((line) => answerUnlessRefused(command, line, options)),
    });
  }
  return shares;
}
