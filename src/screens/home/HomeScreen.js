import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { header, tabLayout } from '../frame.js';
import PracticeScreen from '../practice/PracticeScreen.js';
import ReferenceScreen from '../reference/ReferenceScreen.js';
import SettingsScreen from '../settings/SettingsScreen.js';
import ToysScreen from '../toys/ToysScreen.js';
import WordsScreen from '../words/WordsScreen.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const TABS = {
  Reference: { screen: () => ReferenceScreen, icon: 'book', title: 'Ragozó' },
  Practice: { screen: () => PracticeScreen, icon: 'school' },
  Words: { screen: () => WordsScreen, icon: 'albums' },
  Toys: { screen: () => ToysScreen, icon: 'game-controller', title: 'Toys & Amusements' },
  Settings: { screen: () => SettingsScreen, icon: 'settings' },
};

export default function HomeScreen() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={tabLayout}
      screenOptions={{ header }}
    >
      {Object.entries(TABS).map(([name, { screen, ...options }]) => (
        <Tabs.Screen key={name} name={name} getComponent={screen} options={options} />
      ))}
    </Tabs.Navigator>
  );
}
