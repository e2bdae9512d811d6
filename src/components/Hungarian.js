import { Text } from 'react-native';
import AppText from './AppText.js';

/**
 * Has a screen reader use its Hungarian voice: `lang` on the web, `accessibilityLanguage` on iOS.
 * iOS reads a control as a whole, so a control that says only Hungarian takes these props too.
 */
export const IN_HUNGARIAN = { lang: 'hu', accessibilityLanguage: 'hu-HU' };

/** Hungarian text. Without a `variant` it inherits the style of the text around it. */
export default function Hungarian(props) {
  const Base = props.variant ? AppText : Text;
  return <Base {...IN_HUNGARIAN} {...props} />;
}
