import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import NoticeBar from './src/components/NoticeBar.js';
import { header, screenLayout } from './src/screens/frame.js';
import StartUp from './src/screens/home/StartUp.js';
import { ROUTES } from './src/screens/routes.js';
import AppProviders from './src/state/AppProviders.js';
import { useReduceMotion } from './src/state/DeviceProvider.js';

// Takes hidden tabs out of the keyboard's way, as phones do by default.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator();

function Screens() {
  const reduceMotion = useReduceMotion();
  return (
    <NavigationContainer>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          header,
          headerMode: 'screen',
          cardStyle: styles.fill,
          // Without an animation the stack would drop the back swipe too.
          gestureEnabled: Platform.OS === 'ios',
          ...(reduceMotion && { animation: 'none' }),
        }}
      >
        {Object.entries(ROUTES).map(([name, { screen, ...options }]) => (
          <Stack.Screen key={name} name={name} getComponent={screen} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <StartUp>
          <AppProviders>
            {/* Its own insets, since a notice under the screens takes the bottom one. */}
            <SafeAreaProvider>
              <Screens />
            </SafeAreaProvider>
            <NoticeBar />
          </AppProviders>
        </StartUp>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
