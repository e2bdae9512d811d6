export async function countDue(tx, today) {
  const { due } = await tx.first(
    'SELECT count(*) AS due FROM flashcards WHERE NOT deleted AND dueDate <= ?',
    today,
  );
  return due;
}
