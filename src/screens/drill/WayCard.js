import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { useSpeech } from '../../state/SpeechProvider.js';

// `byEar` is the caption in a topic that is always heard, and `silent` the one with no voice.
const WAYS = [
  {
    value: 'choose',
    label: 'Choose',
    caption: 'Pick the answer from four.',
    byEar: 'Hear it, and pick it.',
  },
  {
    value: 'type',
    label: 'Type',
    caption: 'Write the Hungarian from memory.',
    byEar: 'Hear it, and write it.',
  },
  {
    value: 'listen',
    label: 'Listen',
    caption: 'Hear it, and pick or write it.',
    silent: 'With no voice nothing is asked by ear, so you will choose instead.',
  },
  {
    value: 'mixed',
    label: 'Mixed',
    caption: 'Some of each.',
    silent: 'With no voice nothing is asked by ear, so you will choose and type.',
  },
];

// What a way comes to where only some of a topic's questions can be typed, or none.
const WHERE_TYPED = {
  some: { type: { caption: 'Write the Hungarian. Where many wordings would do, you choose.' } },
  none: {
    listen: { caption: 'Hear it, and pick it.' },
    mixed: { silent: WAYS.find(({ value }) => value === 'listen').silent },
  },
};

const waysIn = ({ typed }) =>
  WAYS.filter(({ value }) => value !== 'type' || typed !== 'none').map((way) => ({
    ...way,
    ...WHERE_TYPED[typed]?.[way.value],
  }));

const NO_VOICE = 'This topic is heard, so it needs a Hungarian voice.';

/** Chooses the way of answering, and says what it comes to in this `topic` and on this device. */
export default function WayCard({ topic = {}, ...choices }) {
  const { canSpeak, isVoiceMissing } = useSpeech();
  if (topic.isBuilt) {
    return (
      <Card>
        <AppText variant="small">Each sentence is built from tiles.</AppText>
      </Card>
    );
  }
  const ways = waysIn(topic);
  const { value, caption, byEar, silent } =
    ways.find((way) => way.value === choices.value) ?? ways[0];
  const whySilent = isVoiceMissing && !canSpeak && (topic.isByEar ? NO_VOICE : silent);
  return (
    <>
      <ChoiceCard label="Answers" options={ways} {...choices} value={value}>
        <AppText variant="small">{whySilent || (topic.isByEar && byEar) || caption}</AppText>
      </ChoiceCard>
      {Boolean(whySilent) && <VoiceNotice />}
    </>
  );
}
