import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { useShield } from '../../components/DoubleTapShield.js';
import Page from '../../components/Page.js';
import Meter from '../../components/Meter.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { announce } from '../../device/screenReader';
import { lessonById } from '../../learning/lessons.js';
import LessonCard from './LessonCard.js';
import LessonDialogue from './LessonDialogue.js';
import LessonWords from './LessonWords.js';

/** The words come before the dialogue, which uses them. */
const cardsOf = (lesson) => [
  ...lesson.cards.map((card) => ({
    title: card.title,
    isSpoken: card.examples.length > 0,
    view: <LessonCard card={card} />,
  })),
  { title: 'New words', isSpoken: true, view: <LessonWords lesson={lesson} /> },
  { title: 'Dialogue', isSpoken: true, view: <LessonDialogue {...lesson.dialogue} /> },
];

export default function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const lesson = useMemo(() => lessonById(lessonId), [lessonId]);
  const { title, order } = lesson;
  const [shown, setShown] = useState(0);
  const raiseShield = useShield();
  const scroll = useRef(null);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const cards = cardsOf(lesson);
  const isLast = shown === cards.length - 1;

  function turnTo(index) {
    setShown(index);
    raiseShield();
    scroll.current.scrollTo({ y: 0, animated: false });
    announce(cards[index].title);
  }

  const startQuestions = () => navigation.replace('Drill', { ...route.params, kind: 'lesson' });

  const footer = (
    <ButtonRow>
      <Button
        label="Previous"
        kind="secondary"
        disabled={shown === 0}
        onPress={() => turnTo(shown - 1)}
      />
      <Button
        label={isLast ? 'Questions' : 'Next'}
        onPress={isLast ? startQuestions : () => turnTo(shown + 1)}
      />
    </ButtonRow>
  );

  return (
    <Page footer={footer} scrollRef={scroll}>
      <AppText variant="label" color="heading" centred>
        Lesson {order} · card {shown + 1} of {cards.length}
      </AppText>
      <Meter label="Cards read" done={shown + 1} total={cards.length} />
      {/* Focusable, so that a keyboard can scroll a card that has no speaker to land on. */}
      <Card tabIndex={0}>{cards[shown].view}</Card>
      {cards[shown].isSpoken && <VoiceNotice />}
    </Page>
  );
}
