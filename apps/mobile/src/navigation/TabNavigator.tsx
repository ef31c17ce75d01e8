import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomInsetContext } from '@rootling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '../constants/routes';
import { BattleScreen } from '../features/battle';
import { useIsOnboarded } from '../hooks/useStudy';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { getDeferredScreen } from './getDeferredScreen';
import { renderCatalogueScreen, renderScreen } from './layouts';
import { getTabBarClearance, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** The bottom of the stack. Until the learner has settings it shows Onboarding, so links still open above it. */
export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (!useIsOnboarded()) return <OnboardingScreen />;
  return (
    <BottomInsetContext value={isKeyboardOpen ? 0 : getTabBarClearance(insets.bottom)}>
      <Tabs.Navigator
        initialRouteName="Home"
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreen}
        tabBar={(props) => !isKeyboardOpen && <TabBar {...props} />}
      >
        <Tabs.Screen name="MyWords" component={getDeferredScreen('MyWordsScreen')} layout={renderCatalogueScreen} />
        <Tabs.Screen name="Tutor" component={getDeferredScreen('TutorScreen')} layout={renderCatalogueScreen} />
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Battle" component={BattleScreen} />
        <Tabs.Screen name="Rankings" component={getDeferredScreen('RankingsScreen')} />
      </Tabs.Navigator>
    </BottomInsetContext>
  );
}
