import { View } from 'react-native';
import { useSections } from '../state/useSections.js';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';

/** What a proposal offers, and to which section. */
export default function ProposedWord({ proposal: { hu, en, sectionId } }) {
  const section = useSections().find(({ id }) => id === sectionId);
  return (
    <View>
      <Hungarian variant="heading">{hu}</Hungarian>
      <AppText>{en}</AppText>
      <AppText variant="small" color="mutedText">
        For {section?.title ?? sectionId}
      </AppText>
    </View>
  );
}
