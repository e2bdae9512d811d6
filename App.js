import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import NoticeBar from './src/components/NoticeBar.js';
import { holdSplash } from './src/device/appearance';
import { header, screenLayout } from './src/screens/frame.js';
import HomeScreen from './src/screens/home/HomeScreen.js';
import StartUp from './src/screens/home/StartUp.js';
import LazyScreen from './src/screens/navigation/LazyScreen.js';
import { useAddresses } from './src/screens/navigation/useAddresses.js';
import { fetchCatalogueEarly } from './src/screens/navigation/useCatalogue';
import { ROUTES } from './src/screens/routes.js';
import AppProviders from './src/state/AppProviders.js';
import { useReduceMotion } from './src/state/DeviceProvider.js';
import ThemeProvider from './src/state/ThemeProvider.js';
import { useColors } from './src/theme.js';

// Takes hidden tabs out of the keyboard's way, as phones do by default.
if (Platform.OS === 'web') enableScreens();
fetchCatalogueEarly();
holdSplash();

const Stack = createStackNavigator();

function Screens() {
  const reduceMotion = useReduceMotion();
  const addresses = useAddresses();
  // What shows behind a screen as it slides.
  const colors = { ...DefaultTheme.colors, background: useColors().tabPage };
  return (
    <NavigationContainer {...addresses} theme={{ ...DefaultTheme, colors }}>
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
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{ headerShown: false, title: 'Ragozó' }}
        />
        {Object.entries(ROUTES).map(([name, options]) => (
          <Stack.Screen key={name} name={name} component={LazyScreen} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        {/* The header is dark in both themes. */}
        <StatusBar style="light" />
        <StartUp>
          <AppProviders>
            <ThemeProvider>
              {/* Its own insets, since a notice under the screens takes the bottom one. */}
              <SafeAreaProvider>
                <Screens />
              </SafeAreaProvider>
              <NoticeBar />
            </ThemeProvider>
          </AppProviders>
        </StartUp>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
