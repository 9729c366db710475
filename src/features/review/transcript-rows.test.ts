import { createWords } from '@test/factories/takes';

import { groupIntoRows } from './transcript-rows';

test('the last word of a sentence stays in a full row', () => {
  const words = createWords('Um, you still have thirty years for your money to grow. Start today.');

  const rows = groupIntoRows(words);

  expect(rows.map((row) => row.words[0]?.word.text)).toEqual(['Um,', 'Start']);
});
