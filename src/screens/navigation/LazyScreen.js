import { createElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Page from '../../components/Page.js';
import { useColors } from '../../theme.js';
import { useCatalogue } from './useCatalogue';

function screenFor({ SCREENS, EXISTS }, name, params = {}) {
  const exists = !EXISTS[name] || EXISTS[name](params);
  return SCREENS[exists ? name : 'NotFound']();
}

/** Shows the catalogue's screen for this route. */
export default function LazyScreen(props) {
  const { name, params } = props.route;
  const colors = useColors();
  const catalogue = useCatalogue();
  const screen = useMemo(
    () => catalogue && screenFor(catalogue, name, params),
    [catalogue, name, params],
  );
  if (screen) return createElement(screen, props);
  return (
    <Page>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
