const SPAN = /\*\*[^*~]+\*\*|\*[^*~]+\*|~~[^*~]+~~/g;

/** The lines of marked text that have a mark left open, a nested mark or an unfilled table. */
export const badlyMarked = (texts) =>
  texts.flatMap((text) => text.split('\n')).filter((line) => /[*~{}]/.test(line.replace(SPAN, '')));
