import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import { announce } from '../../device/screenReader';
import { shuffle } from '../../learning/random.js';
import ChoiceTile from '../drill/ChoiceTile.js';

/** The questions with their choices shuffled, and what was chosen. It outlasts showing the text. */
export function useAnswers(given = []) {
  const [questions, setQuestions] = useState(() =>
    given.map((each) => ({ ...each, choices: shuffle([each.answer, ...each.wrong], Math.random) })),
  );
  function onChoose(question, chosen) {
    setQuestions(questions.map((each) => (each === question ? { ...each, chosen } : each)));
    announce(chosen === question.answer ? 'Right' : `Wrong. ${question.answer}`);
  }
  return { questions, onChoose };
}

function verdictOf(choice, { answer, chosen }) {
  if (chosen && choice === answer) return 'right';
  return choice === chosen ? 'wrong' : undefined;
}

export default function TextQuestions({ questions, onChoose }) {
  return (
    <>
      <Heading>Did you understand?</Heading>
      {questions.map((question) => (
        <Card key={question.prompt} role="group" aria-label={question.prompt}>
          <AppText variant="strong">{question.prompt}</AppText>
          {question.choices.map((choice) => (
            <ChoiceTile
              key={choice}
              text={choice}
              language="en"
              fontSize={16}
              verdict={verdictOf(choice, question)}
              aria-disabled={Boolean(question.chosen)}
              onPress={() => question.chosen ?? onChoose(question, choice)}
            />
          ))}
        </Card>
      ))}
    </>
  );
}
