import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { SideRail, TabBar } from '@/components/pages/TabBar';
import { Boundary } from '@/components/states/Boundary';
import { openTarget } from '@/config/targets';
import { TABS } from '@/constants/tabs';
import { color } from '@/constants/theme';
import { useViewer } from '@/contexts/ViewerContext';
import { useLayout } from '@/hooks/useLayout';
import { usePushRegistration } from '@/hooks/usePush';
import { RecoveryScreen } from './auth/RecoveryScreen';
import { isForPrincipals, screenNamed, STACK_PATHS } from './screens';

// Off by default in a browser, where the keyboard would then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Pages = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.page } };
const HOME = { routes: [{ name: 'Tabs' }] };
const WINDOW_TITLE = { formatter: () => 'Transom' };
const NO_HEADER = { headerShown: false };
const LINKS = {
  prefixes: ['transom://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...STACK_PATHS,
    },
  },
};

const recoverable = ({ children, navigation }) => (
  <Boundary
    fallback={(retry) => (
      <RecoveryScreen onRetry={retry} onBack={navigation.canGoBack() && navigation.goBack} />
    )}
  >
    {children}
  </Boundary>
);

function TabsScreen() {
  const { hasRail } = useLayout();
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenLayout={recoverable}
      tabBar={({ state, navigation }) =>
        !hasRail && <TabBar chosen={state.routeNames[state.index]} onChoose={navigation.navigate} />
      }
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} getComponent={() => screenNamed(name)} />
      ))}
    </Tabs.Navigator>
  );
}

function Frame({ state, navigation, children }) {
  const { hasRail } = useLayout();
  const chosen = getFocusedRouteNameFromRoute(state.routes[0]) ?? TABS[0].name;
  // In one step, a browser would replace its first history entry, and Back would leave the app.
  function openTab(screen) {
    if (state.index > 0) navigation.dispatch(StackActions.popToTop());
    setTimeout(() => navigation.navigate('Tabs', { screen }));
  }
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.frame}>
      {hasRail && <SideRail chosen={chosen} onChoose={openTab} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </SafeAreaView>
  );
}

/** Every screen of one school. Unless it `startsAtHome`, it opens where the app's link points. */
export function SchoolNavigator({ push, startsAtHome, onOpened }) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const { isPrincipal } = useViewer();
  const screens = Object.keys(STACK_PATHS).filter((name) => isPrincipal || !isForPrincipals(name));
  usePushRegistration();

  useEffect(() => {
    if (!ready) return;
    onOpened(true);
    if (!push.tapped) return;
    openTarget(navigation, push.tapped.targetPath);
    push.forget();
  }, [ready, push, navigation, onOpened]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={LINKS}
      documentTitle={WINDOW_TITLE}
      initialState={startsAtHome ? HOME : undefined}
      onReady={() => setReady(true)}
    >
      <Pages.Navigator
        screenOptions={NO_HEADER}
        screenLayout={recoverable}
        layout={(props) => <Frame {...props} />}
      >
        <Pages.Screen name="Tabs" component={TabsScreen} />
        {screens.map((name) => (
          <Pages.Screen key={name} name={name} getComponent={() => screenNamed(name)} />
        ))}
      </Pages.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: color.page },
  main: { flex: 1 },
});
