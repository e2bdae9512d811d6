import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { header, tabLayout } from '../frame.js';
import LazyScreen from '../navigation/LazyScreen.js';
import ReferenceScreen from '../reference/ReferenceScreen.js';
import { TABS } from '../routes.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

export default function HomeScreen() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={tabLayout}
      screenOptions={{ header }}
    >
      {Object.entries(TABS).map(([name, options]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={name === 'Reference' ? ReferenceScreen : LazyScreen}
          options={options}
        />
      ))}
    </Tabs.Navigator>
  );
}
