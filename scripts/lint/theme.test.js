import { Linter } from 'eslint';
import theme from './theme.js';

const config = {
  plugins: { theme },
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  rules: { 'theme/roles': 'error' },
};
const rulesBroken = (code) => new Linter().verify(code, config).map(({ ruleId }) => ruleId);

test.each([
  "import { PALETTES } from '../palettes.js';",
  "import { useColorScheme } from 'react-native';",
  "const ink = '#fff';",
  'const glow = `0 0 ${size}px rgba(0, 0, 0, 0.2)`;',
  "const style = { borderColor: 'red' };",
  "StyleSheet.create({ text: { color: 'white' } });",
  '<AppText color="navy" />',
  "const look = { tone: 'rust' };",
  'colors.navy;',
])('%s reaches past the theme', (code) => {
  expect(rulesBroken(code)).toContain('theme/roles');
});

test.each([
  '<Card tone="banner" />',
  "const style = { borderColor: 'transparent', backgroundColor: colors.card };",
  'colors[tone];',
])('%s keeps to it', (code) => {
  expect(rulesBroken(code)).toEqual([]);
});
