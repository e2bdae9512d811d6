/** `{ own, ids }`: the learner's words as `{ hu, en }`, and the ids of all other cards. */
export async function readCardWords(tx) {
  const { own, ids } = await tx.first(
    `SELECT (SELECT json_group_array(json_object('hu', hu, 'en', en)) FROM words WHERE NOT deleted) AS own,
       (SELECT json_group_array(wordId) FROM flashcards
        WHERE NOT deleted AND wordId NOT IN (SELECT id FROM words)) AS ids`,
  );
  return { own: JSON.parse(own), ids: JSON.parse(ids) };
}
