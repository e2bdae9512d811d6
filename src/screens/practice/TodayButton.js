import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';

/** Ends a part of Today, and leads on to the next. */
export default function TodayButton(props) {
  const navigation = useNavigation();
  const leadOn = () => navigation.popTo('Today', { leadsOn: true });
  return <Button label="Continue" onPress={leadOn} {...props} />;
}
