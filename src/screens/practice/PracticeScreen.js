import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import { TOPIC_GROUPS } from '../../learning/questions/topics.js';
import { useWeakPoints } from '../../state/useProgress.js';
import { useToday } from '../../state/useToday.js';
import { useTodayPlan } from '../../state/useTodayPlan.js';
import HomeBanner from '../home/HomeBanner.js';
import CourseCard from './CourseCard.js';
import InterviewCard from './InterviewCard.js';
import MistakesCard from './MistakesCard.js';
import TodayCard from './TodayCard.js';
import TopicGroup from './TopicGroup.js';
import WeakPointCard from './WeakPointCard.js';

const MOST_POINTS = 2;

export default function PracticeScreen({ navigation }) {
  const plan = useTodayPlan(useToday());
  const points = useWeakPoints();

  return (
    <Page>
      <HomeBanner />
      {plan && points && (
        <>
          <TodayCard plan={plan} />
          <InterviewCard />
          <CourseCard scores={plan.facts.scores} />
          <ButtonRow>
            <Button
              kind="feature"
              label="Drill setup"
              onPress={() => navigation.navigate('DrillSetup')}
            />
            <Button
              kind="feature"
              label="Vocabulary drill"
              onPress={() => navigation.navigate('VocabSetup')}
            />
          </ButtonRow>
          {points.length + plan.facts.missed > 0 && <Heading>Weak points</Heading>}
          {points.slice(0, MOST_POINTS).map((point) => (
            <WeakPointCard key={point.kind} point={point} />
          ))}
          <MistakesCard count={plan.facts.missed} />
          <MenuCard
            tone="feature"
            icon="stats-chart"
            title="Progress"
            subtitle="Your calendar, and each topic’s standing"
            onPress={() => navigation.navigate('Progress')}
          />
          <Heading>Topics</Heading>
          {TOPIC_GROUPS.map((group) => (
            <TopicGroup key={group.title} group={group} known={plan.facts.known} />
          ))}
        </>
      )}
    </Page>
  );
}
