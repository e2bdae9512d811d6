import toHave from './toHave.json' with { type: 'json' };

// Drill topics that are plain lists of questions: { id, title, group, questions }. The id is that of
// the reference page, and docs/questions.md has the format.
export const WRITTEN_TOPICS = [toHave];
