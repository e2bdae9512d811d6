import { Text } from 'react-native';
import AppText from '../../components/AppText.js';
import Hungarian from '../../components/Hungarian.js';
import { keepSuffixesWhole } from '../../components/markedText.js';

/** A prompt or a choice, which may be in either language. Without a `variant` it inherits. */
export default function InLanguage({ language, children, ...props }) {
  const English = props.variant ? AppText : Text;
  const Words = language === 'hu' ? Hungarian : English;
  return (
    <Words {...props}>
      {typeof children === 'string' ? keepSuffixesWhole(children) : children}
    </Words>
  );
}
