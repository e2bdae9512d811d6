import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import DoubleTapShield from '../../components/DoubleTapShield.js';
import Icon from '../../components/Icon.js';
import { placeKeyboard } from '../../components/keyboard';
import RichText from '../../components/RichText.js';
import Row from '../../components/Row.js';
import { moveKeyboardTo } from '../../device/focus';
import { GAP } from '../../theme.js';
import { VERDICT_LOOKS } from './board.js';
import Commentary from './Commentary.js';

const KINDS = {
  ...VERDICT_LOOKS,
  hint: { tone: 'sheet', icon: 'bulb-outline', ink: 'heading' },
};

/**
 * The line under a game: what just happened, or what to do. A screen reader hears `text`, and then
 * `upNext`, the new task. With `onNext`, the game waits here for the player; until then an `action`
 * can have that button's place.
 */
export default function Verdict({
  kind = 'hint',
  text,
  upNext = '',
  action,
  onNext,
  answers,
  isLast,
}) {
  const { tone, icon, ink } = KINDS[kind];
  const next = useRef(null);
  const isWaiting = Boolean(onNext);
  useEffect(() => {
    if (isWaiting) moveKeyboardTo(next.current);
    else placeKeyboard();
  }, [isWaiting]);

  return (
    <Card tone={tone} style={styles.card}>
      <Commentary answers={answers} announcement={onNext ? text : `${text} ${upNext}`.trim()} />
      <Row style={styles.line}>
        <Icon name={icon} size={24} color={ink} />
        <RichText variant="small" maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </RichText>
        {onNext && <Button ref={next} label={isLast ? 'Finish' : 'Next'} onPress={onNext} />}
        {!onNext && action && <Button {...action} />}
      </Row>
      {isWaiting && <DoubleTapShield />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: GAP - 2, paddingVertical: 6 },
  line: { minHeight: 52, gap: 8 },
  text: { flex: 1 },
});
