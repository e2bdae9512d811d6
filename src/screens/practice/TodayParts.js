import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { GAP } from '../../theme.js';
import { outcomeOf, titleOf } from './todayWording.js';

const ICONS = {
  open: { name: 'ellipse-outline', color: 'idle' },
  current: { name: 'play-circle', color: 'primary' },
  done: { name: 'checkmark-circle', color: 'right' },
  failed: { name: 'close-circle', color: 'wrong' },
  skipped: { name: 'remove-circle-outline', color: 'idle' },
};

function iconOf(part, current) {
  if (part === current) return ICONS.current;
  // A placement has no pass mark.
  const isFailed = part.kind !== 'placement' && part.session && !part.session.passed;
  return isFailed ? ICONS.failed : ICONS[part.status];
}

/** The plan's parts, each with what came of it. */
export default function TodayParts({ plan: { parts, current, facts } }) {
  const nextLesson = parts.find(({ kind, status }) => kind === 'lesson' && status === 'open');
  const isPlacing = parts.some(({ kind, status }) => kind === 'placement' && status === 'open');
  return (
    <View role="list" style={styles.list}>
      {parts.map((part, at) => {
        const outcome = outcomeOf(part) ?? (part === current ? 'Next' : null);
        return (
          <Row key={at} role="listitem">
            <Icon {...iconOf(part, current)} />
            <View style={styles.words}>
              <AppText variant="strong">
                {titleOf(part, part === nextLesson && !isPlacing ? facts.lesson : undefined)}
              </AppText>
              {outcome && (
                <AppText variant="small" color="mutedText">
                  {outcome}
                </AppText>
              )}
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 1.2 * GAP },
  words: { flex: 1 },
});
