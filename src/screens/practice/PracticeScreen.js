import { Fragment } from 'react';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Stars from '../../components/Stars.js';
import { lessonsWithStatus } from '../../learning/lessons.js';
import { TOPIC_GROUPS } from '../../learning/questions/topics.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';
import { useStored } from '../../state/useStored.js';
import { readDrillScores, readLessonScores } from '../../storage/sessions.js';
import HomeBanner from '../home/HomeBanner.js';
import { describeRuns } from './describeRuns.js';

function lessonProgress(scores) {
  const lessons = lessonsWithStatus(scores);
  return `${lessons.filter(({ status }) => status === 'completed').length} of ${lessons.length} completed`;
}

export default function PracticeScreen({ navigation }) {
  const drillScores = useStored(['session', 'historyReset'], readDrillScores);
  const lessonScores = useStored(['session'], readLessonScores);
  const { levelOf } = useDrillSetup();

  return (
    <Page>
      <HomeBanner />
      <MenuCard
        tone="feature"
        icon="school"
        title="Lessons"
        subtitle={lessonProgress(lessonScores ?? {})}
        onPress={() => navigation.navigate('Lessons')}
      />
      <MenuCard
        tone="feature"
        icon="options"
        title="Drill setup"
        subtitle="Topic, length and level"
        onPress={() => navigation.navigate('DrillSetup')}
      />
      <MenuCard
        tone="feature"
        icon="swap-horizontal"
        title="Vocabulary drill"
        subtitle="Hungarian to English and back"
        onPress={() => navigation.navigate('VocabSetup')}
      />
      {TOPIC_GROUPS.map(({ title, topics }) => (
        <Fragment key={title}>
          <Heading>{title}</Heading>
          {topics.map((topic) => (
            <MenuCard
              key={topic.id}
              title={topic.title}
              subtitle={describeRuns(drillScores?.[topic.id])}
              onPress={() => navigation.navigate('DrillSetup', { topicId: topic.id })}
            >
              <Stars level={levelOf(topic.id)} />
            </MenuCard>
          ))}
        </Fragment>
      ))}
    </Page>
  );
}
