import { useState } from 'react';
import { tallyOf } from '../learning/drillRun.js';
import { grade, prepareQuestions } from '../learning/kinds/index.js';
import { BLANK } from '../learning/kinds/type.js';
import { placementTopicId } from '../learning/courseIds.js';
import { MOST_QUESTIONS, nextPlacementQuestion, placementOf } from '../learning/placement.js';
import { savePlacement } from '../storage/sessions.js';
import { useSave } from './useStored.js';

function questionAfter(answers) {
  const question = nextPlacementQuestion(answers, Math.random);
  return question && prepareQuestions([question], { random: Math.random })[0];
}

/**
 * A placement, in the shape of a drill's run. `unit` is set at the end, and `saving` then turns
 * saved or failed. Its answers are not kept: they would bring back as mistakes what is not yet taught.
 */
export function usePlacement() {
  const save = useSave();
  const [run, setRun] = useState(() => ({ answers: [], index: 0, question: questionAfter([]) }));
  const [saving, setSaving] = useState(null);
  const { answers, index, question, following, unit } = run;
  const answer = answers[index];

  async function store(placed) {
    const { ok } = await save(savePlacement, placementTopicId(placed.id));
    setSaving(ok ? 'saved' : 'failed');
  }

  function mark(marked) {
    if (answer) return;
    const given = [...answers, { ...marked, question }];
    const next = questionAfter(given);
    const placed = next ? undefined : placementOf(given);
    setRun({ ...run, answers: given, following: next, unit: placed });
    if (placed) store(placed);
  }

  return {
    question,
    index,
    answer,
    answers,
    total: unit ? answers.length : MOST_QUESTIONS,
    ...tallyOf(answers),
    unit,
    saving,
    isFinished: Boolean(run.isOver && saving),
    respond: (response) => mark({ response, ...grade(question, response) }),
    giveUp: () => mark(BLANK),
    next() {
      if (following && answer) setRun({ ...run, index: index + 1, question: following });
      else if (unit) setRun({ ...run, isOver: true });
    },
    retrySave: () => store(unit),
  };
}
