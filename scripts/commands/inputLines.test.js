import { Readable } from 'node:stream';

import { inputLines } from './inputLines.js';

test('lines are the same wherever the stream is cut, in a letter or in a line break', async () => {
  const bytes = Buffer.from('ír\r\n\r\nfőz\rlő\nvár');
  for (let cut = 1; cut < bytes.length; cut += 1) {
    const lines = [];
    const stream = Readable.from([bytes.subarray(0, cut), bytes.subarray(cut)]);
    for await (const some of inputLines(stream)) lines.push(...some);
    expect(lines).toEqual(['ír', '', 'főz', 'lő', 'vár']);
  }
});
