import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Tap from '../../components/Tap.js';
import { COLUMN_WIDTH, themedStyles } from '../../theme.js';

/** Tabs as wide as their labels, which the stock bar would cut short on a narrow phone. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isOpen = index === state.index;
          const color = isOpen ? 'accent' : 'idle';
          const { icon } = descriptors[key].options;
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={isOpen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isOpen ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                {name}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flexGrow: 1, minHeight: 54, alignItems: 'center', gap: 1 },
  label: { fontSize: 12, fontWeight: 'bold' },
}));
