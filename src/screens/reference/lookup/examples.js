/** What the field of Home and of the dictionary shows while it is empty. */
export const SEARCH_EXAMPLES = 'házban, írd meg, 1921, went';
