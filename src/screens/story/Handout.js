import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Choices from '../../components/Choices.js';
import Title from '../../components/Title.js';
import { UNCHECKED } from '../../content/interview/whatToExpect.js';
import { saveFile } from '../../device/files';
import { printPage } from '../../device/printing';
import { handoutHtml, handoutText, tutorAnswers } from '../../learning/story/handout.js';
import { isOwn } from '../../learning/story/rewrites.js';
import { useNotify } from '../../state/NoticeProvider.js';

const CONTENTS = [
  { value: false, label: 'The CV alone' },
  { value: true, label: 'With questions and answers' },
];

/** Copies, shares or prints the CV, and the learner's own answers if they wish. */
export default function Handout({ cv, story, rewrites, today }) {
  const notify = useNotify();
  const [hasAnswers, setHasAnswers] = useState(false);

  const action = (verb, write, hand) => async () => {
    const answers = hasAnswers ? tutorAnswers(story, rewrites, today) : [];
    try {
      await hand(write(cv, answers.filter(isOwn)));
    } catch (error) {
      notify({ message: `Could not ${verb} it. ${error.message}` });
    }
  };

  async function copy(text) {
    if (!(await setStringAsync(text))) throw new Error('Try Share instead.');
    notify({ message: 'Copied.' });
  }

  const share = (text) =>
    saveFile({ name: 'oneletrajz.txt', mimeType: 'text/plain', pieces: [text] });

  return (
    <Card>
      <Title>For a tutor</Title>
      <AppText variant="small">{UNCHECKED}</AppText>
      <Choices
        label="What to include"
        options={CONTENTS}
        value={hasAnswers}
        onChange={setHasAnswers}
      />
      <ButtonRow>
        <Button label="Copy" kind="secondary" onPress={action('copy', handoutText, copy)} />
        <Button label="Share" kind="secondary" onPress={action('share', handoutText, share)} />
        <Button label="Print" kind="secondary" onPress={action('print', handoutHtml, printPage)} />
      </ButtonRow>
    </Card>
  );
}
