export const PASS_MARK = 70;

export const isPass = (right, asked) => asked > 0 && right * 100 >= PASS_MARK * asked;

/** Rounded down, so that a score shown as 70% is always a pass. */
export const percent = (right, asked) => (asked === 0 ? 0 : Math.floor((right * 100) / asked));

const weightOf = ({ wrongCount, rightStreak }) => Math.max(1, 1 + 2 * wrongCount - rightStreak);

/** A question's stat from its answers, oldest first, each true if it was right. */
export function statOf(answers) {
  const wrongCount = answers.filter((correct) => !correct).length;
  const rightStreak = answers.length - 1 - answers.lastIndexOf(false);
  return { wrongCount, rightStreak, weight: weightOf({ wrongCount, rightStreak }) };
}
