import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentNotice, useNotify } from '../state/NoticeProvider.js';
import { GAP, useColors } from '../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import { column } from './layout.js';
import Row from './Row.js';
import TextLink from './TextLink.js';

/** The current notice, in a strip of its own under the screen, so that it covers no control. */
export default function NoticeBar() {
  const colors = useColors();
  const notice = useCurrentNotice();
  const notify = useNotify();
  const { bottom } = useSafeAreaInsets();
  if (!notice) return null;

  function act() {
    notify(null);
    notice.action.onPress();
  }

  return (
    <View
      style={{
        backgroundColor: notice.isError ? colors.wrongFill : colors.notice,
        paddingBottom: bottom,
      }}
    >
      <Row style={[column, styles.row]}>
        <AppText variant="small" color="onFill" style={styles.message}>
          {notice.message}
        </AppText>
        {notice.action && <TextLink label={notice.action.label} color="highlight" onPress={act} />}
        <IconButton icon="close" label="Dismiss" color="onFill" onPress={() => notify(null)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GAP / 2, paddingRight: 0 },
  message: { flex: 1 },
});
