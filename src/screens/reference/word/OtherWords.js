import { useNavigation } from '@react-navigation/native';
import Heading from '../../../components/Heading.js';
import { matchParams } from '../../../learning/search/wordIds.js';
import MatchTile from '../lookup/MatchTile.js';

/** What else the text may be, or the words of a phrase. */
export default function OtherWords({ matches, isPhrase }) {
  const navigation = useNavigation();
  if (matches.length === 0) return null;
  return (
    <>
      <Heading>{isPhrase ? 'Its words' : 'It may also be'}</Heading>
      {matches.map((match) => (
        <MatchTile
          key={match.id}
          match={match}
          onPress={() => navigation.push('Word', matchParams(match))}
        />
      ))}
    </>
  );
}
