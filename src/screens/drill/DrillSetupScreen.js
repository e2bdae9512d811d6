import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import Dialog from '../../components/Dialog.js';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import Choices from '../../components/Choices.js';
import { LENGTHS, LEVELS, TOPIC_GROUPS, topicOrFirst } from '../../learning/questions/topics.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useDrillSetup } from '../../state/useDrillSetup.js';
import { useDrillWarmUp } from '../../state/useDrillWarmUp.js';
import WayCard from './WayCard.js';

const LEVEL_CAPTIONS = {
  1: 'The commonest words, in their simplest forms.',
  2: 'More words and more forms.',
  3: 'The widest range, with the harder forms.',
};

const numbered = (values) => values.map((value) => ({ value, label: String(value) }));

/** One group is open at a time, at first the chosen topic's. */
function TopicGroups({ topic, onChoose }) {
  const [opened, setOpened] = useState(topic.group);
  return TOPIC_GROUPS.map(({ title, topics }) => [
    <MenuCard
      key="title"
      title={title}
      aria-expanded={title === opened}
      chevron={title === opened ? 'chevron-up' : 'chevron-down'}
      onPress={() => setOpened(title === opened ? null : title)}
    />,
    title === opened && (
      <Choices
        key="topics"
        label={title}
        options={topics.map(({ id, title: label }) => ({ value: id, label }))}
        value={topic.id}
        onChange={onChoose}
      />
    ),
  ]);
}

export default function DrillSetupScreen({ navigation, route }) {
  const { lastSetup, levelOf, remember } = useDrillSetup();
  const { canSpeak } = useSpeech();
  const { id: firstId } = topicOrFirst(route.params?.topicId ?? lastSetup.topicId);
  const [setup, setSetup] = useState({ ...lastSetup, topicId: firstId, level: levelOf(firstId) });
  const [isChoosing, setIsChoosing] = useState(false);
  const change = (changes) => setSetup({ ...setup, ...changes });
  const topic = topicOrFirst(setup.topicId);
  const available = topic.pool(setup.level).length;
  useDrillWarmUp(topic);

  function chooseTopic(topicId) {
    change({ topicId });
    setIsChoosing(false);
  }

  function start() {
    remember(setup);
    navigation.replace('Drill', { kind: 'drill', ...setup });
  }

  return (
    <Page
      footer={
        <Button
          label="Start drill"
          disabled={Boolean(topic.isByEar) && !canSpeak}
          onPress={start}
        />
      }
    >
      <MenuCard
        icon="list"
        title={topic.title}
        subtitle="Change topic"
        onPress={() => setIsChoosing(true)}
      />
      <WayCard topic={topic} value={setup.way} onChange={(way) => change({ way })} />
      <ChoiceCard
        label="Questions"
        options={numbered(LENGTHS)}
        value={setup.length}
        onChange={(length) => change({ length })}
      >
        {available < setup.length && (
          <AppText variant="small">This topic has {available} questions at this level.</AppText>
        )}
      </ChoiceCard>
      <ChoiceCard
        label="Level"
        options={numbered(LEVELS)}
        value={setup.level}
        onChange={(level) => change({ level })}
      >
        <AppText variant="small">{(topic.captions ?? LEVEL_CAPTIONS)[setup.level]}</AppText>
      </ChoiceCard>
      <Dialog
        hasCross
        title="Choose a topic"
        visible={isChoosing}
        onCancel={() => setIsChoosing(false)}
      >
        <TopicGroups topic={topic} onChoose={chooseTopic} />
      </Dialog>
    </Page>
  );
}
