import { useEffect, useRef } from 'react';
import { Platform, ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { moveKeyboardTo, startReadingAt } from '../../device/focus';
import { announce } from '../../device/screenReader';
import { spellOut } from '../../grammar/numbers/index.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { GAP, TARGET, themedStyles } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Hungarian from '../Hungarian.js';
import IconButton from '../IconButton.js';
import { placeKeyboard } from '../keyboard';
import { fittedFontSize, NO_FOCUS_RING, useColumnWidth, useIsSideways } from '../layout.js';
import ListenButton from '../ListenButton.js';
import ReadingParts from '../ReadingParts.js';
import Row from '../Row.js';
import TextLink from '../TextLink.js';
import OtherLookUps from './OtherLookUps.js';
import WordActions from './WordActions.js';

// The rest of the window is left to the text, which on a phone held sideways is beside the card.
const SHARE_OF_WINDOW = { upright: 0.58, sideways: 0.78 };
// Large text would otherwise break the word, and leave no room for its meaning.
const LEMMA = { size: 22, mostScale: 1.3, beside: 2 * (TARGET + 2 * GAP) };
const KEYS = { ArrowLeft: 'previous', ArrowRight: 'next', Escape: 'close' };

const meaningOf = ({ meaning, isGuess }) =>
  meaning || `Not in the dictionary.${isGuess ? ' Its ending is a guess.' : ''}`;

/** The word of `useTappedWord`: its meaning and parts, its other readings, and what to do with it. */
export default function WordCard({ tapped, onLeave }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const share = SHARE_OF_WINDOW[useIsSideways() ? 'sideways' : 'upright'];
  const { canSpeak, speak } = useSpeech();
  const heading = useRef(null);
  const { sentence, place, lookUp } = tapped;
  const { lemma, partOfSpeech, parts, words, reading } = lookUp;
  const isBundled = !sentence.isOwn;
  const scale = Math.min(fontScale, LEMMA.mostScale);
  const fontSize = fittedFontSize(lemma, useColumnWidth() - LEMMA.beside, LEMMA.size, scale);
  const summary = `${lemma}: ${meaningOf(lookUp)}`;

  // A step leaves the focus on its button, to be pressed again.
  useEffect(() => {
    if (!tapped.isStep) return startReadingAt(heading.current);
    announce(summary);
    if (tapped.next && tapped.previous) placeKeyboard(heading.current);
    else moveKeyboardTo(heading.current);
  }, [tapped, summary]);

  const stepper = (name, icon) => (
    <IconButton
      icon={icon}
      label={`${name === 'next' ? 'Next' : 'Previous'} word`}
      color={tapped[name] ? 'primary' : 'disabled'}
      disabled={!tapped[name]}
      onPress={tapped[name]}
    />
  );

  return (
    <Card
      tone="sheet"
      role="region"
      aria-label="Word"
      onAccessibilityEscape={tapped.close}
      {...(Platform.OS === 'web' && { onKeyDown: ({ key }) => tapped[KEYS[key]]?.() })}
      style={[styles.card, { maxHeight: height * share }]}
    >
      <Row>
        <AppText
          ref={heading}
          role="heading"
          aria-level={2}
          tabIndex={-1}
          variant="heading"
          maxFontSizeMultiplier={LEMMA.mostScale}
          style={[styles.lemma, { fontSize }]}
        >
          <Hungarian>{lemma}</Hungarian> <Text style={styles.kind}>{partOfSpeech}</Text>
        </AppText>
        <ListenButton
          isBundled={isBundled}
          text={words?.[0] ?? spellOut(reading?.text.replaceAll('… ', '') ?? lemma)}
        />
        <IconButton icon="close" label="Close word" onPress={tapped.close} />
      </Row>
      <ScrollView
        key={`${place} ${lookUp.id}`}
        tabIndex={Platform.select({ web: 0 })}
        contentContainerStyle={styles.body}
      >
        <View>
          <AppText>{meaningOf(lookUp)}</AppText>
          {words && (
            <Hungarian variant="strong" color="ending">
              {words[0]}
            </Hungarian>
          )}
        </View>
        {parts.length > 1 && <ReadingParts parts={parts} reading={reading} onLeave={onLeave} />}
        <OtherLookUps tapped={tapped} />
        {Boolean(sentence.en) && (
          <AppText variant="small" color="mutedText">
            “{sentence.en}”
          </AppText>
        )}
      </ScrollView>
      <WordActions
        lookUp={lookUp}
        sentence={sentence}
        onAdd={() => moveKeyboardTo(heading.current)}
        onLeave={onLeave}
      />
      <Row style={styles.steps}>
        {stepper('previous', 'chevron-back')}
        {canSpeak && (
          <TextLink
            label="Hear the sentence"
            onPress={() => speak(spellOut(sentence.hu), { isBundled })}
          />
        )}
        {stepper('next', 'chevron-forward')}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 6, paddingTop: 6, paddingBottom: 0 },
  lemma: { ...NO_FOCUS_RING, flex: 1 },
  kind: { fontSize: 14, fontWeight: 'normal', fontStyle: 'italic', color: colors.mutedText },
  body: { gap: GAP - 2 },
  steps: { justifyContent: 'space-between' },
}));
