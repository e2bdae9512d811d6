// An ESLint plugin: colours are named by role and come from the theme, so that both themes hold.
import { PALETTES } from '../../src/palettes.js';

const ROLE = `/^(${Object.keys(PALETTES.light).join('|')})$/`;
const COLOUR = '/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i';
const ROLE_PROP = '/^(color|tone|ink)$/';

const FAULTS = {
  'ImportDeclaration[source.value=/palettes/]': 'Read colours through useColors or themedStyles.',
  'ImportSpecifier[imported.name=/^(useColorScheme|PlatformColor)$/]':
    'The theme decides between light and dark.',
  [`Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`]:
    'Give the colour a role in src/palettes.js.',
  [`:matches(Property[key.name=/Color$/], JSXAttribute[name.name=/Color$/], CallExpression Property[key.name='color']) > Literal[value!='transparent']`]:
    'Take this colour from the theme.',
  [`JSXAttribute[name.name=${ROLE_PROP}] > Literal[value!=${ROLE}]`]: 'No such colour role.',
  [`Property[key.name=/^(tone|ink)$/] > Literal[value!=${ROLE}]`]: 'No such colour role.',
  [`MemberExpression[object.name='colors'][computed=false][property.name!=${ROLE}]`]:
    'No such colour role.',
};

const create = (context) =>
  Object.fromEntries(
    Object.entries(FAULTS).map(([selector, message]) => [
      selector,
      (node) => context.report({ node, message }),
    ]),
  );

export default { rules: { roles: { create } } };
