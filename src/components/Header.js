import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, themedStyles } from '../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import { NO_FOCUS_RING } from './layout.js';
import Row from './Row.js';

/** The bar over every screen. Its options: `title`, `headerRight`, and `closes` for a cross. */
export default function Header({ navigation, route, options, back, children }) {
  const styles = useStyles();
  const [hasFont] = useFonts({ Montserrat_700Bold });
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Row style={[styles.content, back && styles.withBack]}>
        {back && (
          <IconButton
            icon={options.closes ? 'close' : 'chevron-back'}
            label={options.closes ? 'Close' : 'Back'}
            size={26}
            color="onFill"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.pill}>
          <AppText
            role="heading"
            aria-level={1}
            tabIndex={-1}
            color="onFill"
            maxFontSizeMultiplier={1.5}
            style={[NO_FOCUS_RING, hasFont ? styles.title : styles.standIn]}
          >
            {options.title ?? route.name}
          </AppText>
        </View>
        <View style={styles.right}>{options.headerRight?.()}</View>
        {children}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.header },
  content: { minHeight: 52, gap: 4, paddingHorizontal: GAP, paddingVertical: 4 },
  withBack: { paddingLeft: 2 },
  pill: {
    flexShrink: 1,
    borderRadius: 8,
    paddingHorizontal: GAP,
    paddingVertical: 5,
    backgroundColor: colors.pill,
  },
  title: { fontFamily: 'Montserrat_700Bold' },
  standIn: { fontWeight: 'bold' },
  right: { marginLeft: 'auto' },
}));
