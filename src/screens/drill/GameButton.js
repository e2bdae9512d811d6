import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';

export default function GameButton(props) {
  const navigation = useNavigation();
  // Straight over Home, however the learner came here, so that rounds of earning and playing do not pile up.
  const openGames = () =>
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'Games' }] });
  return <Button label="Play a mini game" onPress={openGames} {...props} />;
}
