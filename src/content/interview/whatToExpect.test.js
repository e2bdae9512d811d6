import { hungarianIn, misspelt } from '../../../test/spelling.js';
import { WHAT_TO_EXPECT } from './whatToExpect.js';

test('its Hungarian is rightly spelt', async () => {
  const hungarian = hungarianIn(WHAT_TO_EXPECT);
  expect(hungarian).toContain('anyja születési neve');
  expect(await misspelt(hungarian)).toEqual([]);
});
