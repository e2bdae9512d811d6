import { useState } from 'react';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Heading from '../../components/Heading.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import Total from '../../components/Total.js';
import { addDays } from '../../learning/calendar.js';
import { isKnownWell } from '../../learning/plan/knowledge.js';
import { DAYS_AHEAD } from '../../learning/streak.js';
import { useStreak } from '../../state/StreakProvider.js';
import { useKnownTopics, useWeakPoints } from '../../state/useProgress.js';
import { useStored } from '../../state/useStored.js';
import { useToday } from '../../state/useToday.js';
import { readActiveDates } from '../../storage/progress.js';
import ActiveDays from './ActiveDays.js';
import TopicCard from './TopicCard.js';
import WeakPointCard from './WeakPointCard.js';

const MOST_POINTS = 5;
const FIRST_TOPICS = 8;

export default function ProgressScreen() {
  const today = useToday();
  const streak = useStreak();
  const dates = useStored(['session'], readActiveDates, '', addDays(today, DAYS_AHEAD));
  const points = useWeakPoints();
  const topics = useKnownTopics();
  const [showsAll, setShowsAll] = useState(false);
  if (!dates || !points || !topics) return <Page />;

  const strong = topics.filter(isKnownWell);
  const shown = showsAll ? topics : topics.slice(0, FIRST_TOPICS);
  return (
    <Page>
      <Card tone="banner">
        <Row wrap>
          <Total icon="flame" value={streak.current} label="Day streak" />
          <Total icon="calendar" value={dates.length} label="Active days" />
          <Total icon="school" value={strong.length} label="Topics known" />
        </Row>
      </Card>
      <ActiveDays dates={dates} today={today} />
      {points.length > 0 && <Heading>Weak points</Heading>}
      {points.slice(0, MOST_POINTS).map((point) => (
        <WeakPointCard key={point.kind} point={point} />
      ))}
      {topics.length > 0 && <Heading>Topics, weakest first</Heading>}
      {shown.map((topic) => (
        <TopicCard key={topic.id} topic={topic} known={topic} />
      ))}
      {shown.length < topics.length && (
        <Button
          kind="secondary"
          label={`Show all ${topics.length} topics`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {points.length + topics.length === 0 && (
        <Message
          title="No weak points yet"
          text="Do a lesson or a drill. The kinds of mistake that you make most, and how well you know each topic, will show here."
        />
      )}
    </Page>
  );
}
