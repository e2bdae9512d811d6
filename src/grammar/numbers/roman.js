const SIGNS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});
const LARGEST_ROMAN = 3999;

export function toRoman(number) {
  let [text, rest] = ['', number];
  for (const [sign, value] of SIGNS) {
    text += sign.repeat(Math.floor(rest / value));
    rest %= value;
  }
  return text;
}

/** The value of a Roman numeral in capitals, or null: IIII and VX are none. */
export function fromRoman(text) {
  let [number, at] = [0, 0];
  for (const [sign, value] of SIGNS) {
    for (; text.startsWith(sign, at); at += sign.length) number += value;
  }
  return number > 0 && number <= LARGEST_ROMAN && toRoman(number) === text ? number : null;
}
