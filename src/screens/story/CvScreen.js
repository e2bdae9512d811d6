import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Choices from '../../components/Choices.js';
import Hungarian from '../../components/Hungarian.js';
import Labelled from '../../components/Labelled.js';
import ListenButton from '../../components/ListenButton.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import TappableText from '../../components/tappable/TappableText.js';
import TextLink from '../../components/TextLink.js';
import Title from '../../components/Title.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { storyCv } from '../../learning/story/cv.js';
import { CV_TITLE } from '../../learning/story/handout.js';
import { HIDING, withWordsHidden } from '../../learning/story/hiding.js';
import { spokenOf } from '../../learning/story/phrases.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { useStory } from '../../state/useStory.js';
import { useToday } from '../../state/useToday.js';
import ExampleBadge from './ExampleBadge.js';
import Handout from './Handout.js';

function Paragraph({ paragraph, share, hasEnglish }) {
  const { hu, en } = paragraph;
  const [isShown, setIsShown] = useState(false);
  return (
    <Row style={styles.paragraph}>
      <View style={styles.words}>
        {share === 0 || isShown ? (
          <TappableText isOwn style={styles.prose}>
            {hu}
          </TappableText>
        ) : (
          <Hungarian variant="body" style={styles.prose}>
            {withWordsHidden(hu, share)}
          </Hungarian>
        )}
        {hasEnglish && (
          <AppText variant="small" color="mutedText">
            {en}
          </AppText>
        )}
        {share > 0 && (
          <TextLink label={isShown ? 'Hide again' : 'Check'} onPress={() => setIsShown(!isShown)} />
        )}
      </View>
      <ListenButton text={spokenOf(paragraph)} />
    </Row>
  );
}

export default function CvScreen({ navigation }) {
  const own = useStory();
  const today = useToday();
  const [share, setShare] = useState(0);
  const [hasEnglish, setHasEnglish] = useState(false);
  const cv = useMemo(() => own && storyCv(own.story, today), [own, today]);
  const { stop } = useSpeech();
  // The whole CV takes minutes to say, and should not follow the learner out.
  useEffect(() => () => void stop(), [stop]);
  if (!cv) return <Page />;

  const whole = cv.paragraphs.map(spokenOf).join('\n');
  const openStory = () => navigation.popTo('Story');
  return (
    <Page>
      {cv.isExample && (
        <Card tone="sheet">
          <ExampleBadge />
          <AppText>Your own CV is written from your story.</AppText>
          <Button label="Start my story" onPress={openStory} />
        </Card>
      )}
      <Card>
        <Labelled label="Learn it by heart: words to hide">
          <Choices label="Words to hide" options={HIDING} value={share} onChange={setShare} />
        </Labelled>
      </Card>
      <Card>
        <Row>
          <Title style={styles.words}>
            <Hungarian>{CV_TITLE}</Hungarian>
          </Title>
          <ListenButton text={whole} label="Audio: the whole CV" />
        </Row>
        {cv.paragraphs.map((paragraph, at) => (
          <Paragraph key={`${share} ${at}`} {...{ paragraph, share, hasEnglish }} />
        ))}
        <Hungarian variant="body" style={styles.prose}>
          {cv.closing.map(({ hu }) => hu).join('\n')}
        </Hungarian>
        <Row wrap style={styles.links}>
          <TextLink
            label={hasEnglish ? 'Hide the English' : 'Show the English'}
            onPress={() => setHasEnglish(!hasEnglish)}
          />
          {!cv.isExample && <TextLink label="Change my story" onPress={openStory} />}
        </Row>
      </Card>
      <VoiceNotice />
      <Handout cv={cv} today={today} {...own} />
    </Page>
  );
}

const styles = StyleSheet.create({
  paragraph: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  prose: { lineHeight: 24 },
  links: { justifyContent: 'space-between' },
});
