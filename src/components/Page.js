import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme.js';
import { column, TwoColumns } from './layout.js';

/**
 * A screen's ground, clear of the keyboard and the system's bars: a scrolling column over a fixed
 * `footer`. With `scroll={false}` the children fill it, and a list among them scrolls itself.
 * A `header` tops the column, or in two columns joins the footer beside it.
 */
export default function Page({ children, header, footer, scroll = true, scrollRef }) {
  const colors = useColors();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { left, right, bottom } = useSafeAreaInsets();
  const isSplit = useContext(TwoColumns);
  const top = useHeaderHeight();

  return (
    <View
      role="main"
      style={[
        styles.fill,
        { backgroundColor: isTab ? colors.tabPage : colors.taskPage },
        { paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={[styles.fill, isSplit && styles.split]}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={isSplit && styles.half}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.grow]}
          >
            {!isSplit && header}
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {isSplit ? (
          <ScrollView
            style={styles.half}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.grow]}
          >
            {header}
            <View style={styles.foot}>{footer}</View>
          </ScrollView>
        ) : (
          footer && <View style={column}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  half: { flexBasis: 0 },
  foot: { marginTop: 'auto' },
  grow: { flexGrow: 1 },
});
