import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { useShield } from '../../components/DoubleTapShield.js';
import ExampleList from '../../components/ExampleList.js';
import MarkdownText from '../../components/markdown/MarkdownText.js';
import Page from '../../components/Page.js';
import Meter from '../../components/Meter.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { announce } from '../../device/screenReader';
import { lessonById } from '../../learning/lessons.js';
import { expandTables } from '../../learning/paradigmTables.js';

export default function LessonScreen({ navigation, route }) {
  const { lessonId } = route.params;
  const { title, order, cards } = useMemo(() => lessonById(lessonId), [lessonId]);
  const [shown, setShown] = useState(0);
  const raiseShield = useShield();
  const scroll = useRef(null);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const card = cards[shown];
  const isLast = shown === cards.length - 1;

  function turnTo(index) {
    setShown(index);
    // Next turns into Questions, from which there is no way back to the cards.
    if (index === cards.length - 1) raiseShield();
    scroll.current.scrollTo({ y: 0, animated: false });
    announce(cards[index].title);
  }

  const startQuestions = () => navigation.replace('Drill', { kind: 'lesson', lessonId });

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
      <Card tabIndex={0}>
        <WordTaps>
          <MarkdownText>
            {expandTables([`## ${card.title}`, ...card.body].join('\n\n'))}
          </MarkdownText>
        </WordTaps>
        {card.examples.length > 0 && <ExampleList examples={card.examples} />}
      </Card>
      {card.examples.length > 0 && <VoiceNotice />}
    </Page>
  );
}
