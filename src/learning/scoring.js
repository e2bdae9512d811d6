export const PASS_MARK = 70;

export const isPass = (right, asked) => asked > 0 && right * 100 >= PASS_MARK * asked;

/** Rounded down, so that a score shown as 70% is always a pass. */
export const percent = (right, asked) => (asked === 0 ? 0 : Math.floor((right * 100) / asked));

const weightOf = ({ wrongCount, rightStreak }) => Math.max(1, 1 + 2 * wrongCount - rightStreak);

/** A question's stat from its answers, oldest first, each true if right, on top of an `earlier` one. */
export function statOf(answers, earlier = { wrongCount: 0, rightStreak: 0 }) {
  const wrongCount = earlier.wrongCount + answers.filter((correct) => !correct).length;
  const lastWrong = answers.lastIndexOf(false);
  const rightStreak = answers.length - 1 - lastWrong + (lastWrong < 0 ? earlier.rightStreak : 0);
  return { wrongCount, rightStreak, weight: weightOf({ wrongCount, rightStreak }) };
}
