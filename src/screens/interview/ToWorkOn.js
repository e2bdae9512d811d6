import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import Title from '../../components/Title.js';
import { cuesIn } from '../../learning/interview/questions.js';
import { isOwn } from '../../learning/story/rewrites.js';
import { useInterview } from '../../state/useInterview.js';
import ExampleBadge from '../story/ExampleBadge.js';
import Passage from '../story/Passage.js';
import Cues from './Cues.js';
import SpokenWording from './SpokenWording.js';
import { MARK_LABELS, shortestOf } from './wording.js';

/** For a question that was not understood, its key words; for one that was, the answer to learn. */
function Remedy({ mark, question }) {
  const { wordings, answer } = question;
  if (mark === 'notUnderstood') return <Cues cues={cuesIn(wordings[0], question)} />;
  return (
    <Card tone="sheet">
      <WordTaps>
        <Passage {...shortestOf(answer)} variant="body" />
      </WordTaps>
      {!isOwn(answer) && <ExampleBadge />}
    </Card>
  );
}

export default function ToWorkOn({ answers, canRepeat }) {
  const navigation = useNavigation();
  const missed = answers.filter(({ correct }) => !correct);
  const keys = missed.map(({ question }) => question.key);
  const lacksStory = useInterview()?.hasStory === false;
  const hasExamples = answers.some(
    ({ question: { answer } }) => !answer.isBundled && !isOwn(answer),
  );
  return (
    <Card>
      <Title>What to work on</Title>
      {missed.length === 0 && (
        <AppText>Nothing slipped. Next time, try the fuller answers and other wordings.</AppText>
      )}
      {['notUnderstood', 'couldNotSay'].map((mark) =>
        missed
          .filter((each) => each.mark === mark)
          .map(({ question }, at) => (
            <Fragment key={question.key}>
              {at === 0 && (
                <AppText variant="label" color="ending">
                  {MARK_LABELS[mark]}
                </AppText>
              )}
              <SpokenWording question={question} wording={question.wordings[0]} hasEnglish />
              <Remedy mark={mark} question={question} />
            </Fragment>
          )),
      )}
      {canRepeat && missed.length > 0 && (
        <Button
          label="Rehearse these now"
          onPress={() => navigation.replace('Rehearsal', { mode: 'again', keys })}
        />
      )}
      {(lacksStory || hasExamples) && (
        <>
          <AppText>
            Where you have given no facts, an answer about you is only an example. My story makes it
            yours.
          </AppText>
          <Button kind="secondary" label="Open My story" onPress={() => navigation.push('Story')} />
        </>
      )}
      <AppText variant="small" color="mutedText">
        These are your own marks. They predict nothing about the real interview.
      </AppText>
    </Card>
  );
}
