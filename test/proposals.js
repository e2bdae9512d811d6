import { randomUUID } from 'node:crypto';

export const CODE = 'paprika-1848';
export const CONTRIBUTOR = '0c0ffee0-0000-4000-8000-000000000001';

const word = (number, hu, en) => ({
  id: `00000000-0000-4000-8000-00000000000${number}`,
  hu,
  en,
  partOfSpeech: 'noun',
});

/** A bundle small enough to read in a failing test. */
export const SECTIONS = [
  {
    id: 'food',
    title: 'Food',
    version: 1,
    group: 'everyday',
    words: [word(1, 'alma', 'apple'), word(2, 'kenyér', 'bread')],
  },
  {
    id: 'state',
    title: 'The state',
    version: 1,
    group: 'exam',
    words: [word(3, 'törvény', 'law')],
  },
];

export const newProposal = (fields) => ({
  id: randomUUID(),
  contributorId: CONTRIBUTOR,
  sectionId: 'food',
  hu: 'körte',
  en: 'pear',
  ...fields,
});

/** Has someone propose a word and the curator approve it. */
export const approveNew = async (api, fields) =>
  api.approve(CODE, (await api.submit(newProposal(fields))).id);

export const hungarianOf = (section) => section.words.map(({ hu }) => hu);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
