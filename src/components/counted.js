/** "20,000" */
export const grouped = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 word", "20,000 words" */
export const counted = (count, noun) => `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
