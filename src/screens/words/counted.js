/** "1 word", "20,000 words" */
export const counted = (count, noun) =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`;
