import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import Total from '../../components/Total.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { INTERVIEW_TOPICS } from '../../content/interview/index.js';
import { daysBetween } from '../../learning/calendar.js';
import { countsOf } from '../../learning/interview/marks.js';
import { useAim } from '../../state/useAim.js';
import { useInterview } from '../../state/useInterview.js';
import { useToday } from '../../state/useToday.js';
import InterviewDate from '../practice/InterviewDate.js';
import { dueText, readyText, UNDERSTANDING } from './wording.js';

const pagesFor = (hasStory) => [
  [
    'Story',
    'person',
    'My story',
    hasStory ? 'Your facts, in right Hungarian' : 'Fill it in, to make the answers yours',
  ],
  ['Cv', 'document-text', 'My CV', 'Read it, hear it, learn it by heart'],
  ['WhatToExpect', 'information-circle', 'What to expect', 'The conversation and the form'],
];

function Banner({ interview, onRehearse }) {
  const today = useToday();
  const [{ interviewDate }] = useAim();
  const days = interviewDate ? daysBetween(today, interviewDate) : -1;
  return (
    <Card tone="banner">
      <Row wrap>
        <Total
          icon="calendar"
          value={days < 0 ? '–' : days}
          label={days === 1 ? 'Day to go' : 'Days to go'}
        />
        <Total
          icon="checkmark-circle"
          value={interview ? `${interview.ready}/${interview.total}` : '–'}
          label="Answers ready"
        />
      </Row>
      <ButtonRow>
        <Button kind="light" label="Mock interview" onPress={() => onRehearse({ mode: 'mock' })} />
        <Button kind="light" label="Phone call" onPress={() => onRehearse({ mode: 'phone' })} />
      </ButtonRow>
    </Card>
  );
}

function TopicCard({ topic, questions, onPress }) {
  const counts = countsOf(questions.filter(({ topicId }) => topicId === topic.id));
  return (
    <MenuCard
      title={topic.title}
      subtitle={`${readyText(counts)}${counts.toLearn > 0 ? ` · ${counts.toLearn} due` : ''}`}
      progress={{ done: counts.ready, total: counts.total }}
      onPress={onPress}
    />
  );
}

export default function InterviewScreen({ navigation }) {
  const interview = useInterview();
  const [{ interviewDate }] = useAim();
  // A date that is set moves out of the way, but not while it is being typed.
  const [hadDate] = useState(interviewDate !== null);
  const date = (
    <Card>
      <InterviewDate />
    </Card>
  );
  const rehearse = (request) => navigation.navigate('Rehearsal', request);
  return (
    <Page>
      <Banner interview={interview} onRehearse={rehearse} />
      {pagesFor(interview?.hasStory ?? true).map(([route, icon, title, subtitle]) => (
        <MenuCard
          key={route}
          tone="feature"
          {...{ icon, title, subtitle }}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <MenuCard
        tone="feature"
        icon="ear"
        title="Understanding"
        subtitle="Pick which of your answers fits the question"
        onPress={() => navigation.navigate('Drill', UNDERSTANDING)}
      />
      {interview?.due > 0 && (
        <MenuCard
          tone="feature"
          icon="refresh"
          title="Due again"
          subtitle={dueText(interview)}
          onPress={() => rehearse({ mode: 'due' })}
        />
      )}
      <VoiceNotice />
      {!hadDate && date}
      {interview && (
        <>
          <Heading>Topics</Heading>
          {INTERVIEW_TOPICS.map((topic) => (
            <TopicCard
              key={topic.id}
              topic={topic}
              questions={interview.questions}
              onPress={() => navigation.navigate('InterviewTopic', { topicId: topic.id })}
            />
          ))}
          <AppText variant="small" centred>
            An answer is ready once you have marked it as understood and said. The count is your
            own, and predicts nothing.
          </AppText>
          {hadDate && date}
        </>
      )}
    </Page>
  );
}
