import { useNavigation } from '@react-navigation/native';
import TextLink from '../../components/TextLink.js';

/** Opens a grammar page over whatever is open. */
export default function RuleLink({ pageId, isOverDrill, ...link }) {
  const navigation = useNavigation();
  const open = () => navigation.push('Topic', { pageId, isOverDrill });
  return <TextLink role="link" label="Read the rule" onPress={open} {...link} />;
}
