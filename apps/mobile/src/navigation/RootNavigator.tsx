import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@rootling/ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import type { StackRoutes } from '../constants/routes';
import { BattleListener, MatchScreen } from '../features/battle';
import { runAfterPaint } from '../hooks/runAfterPaint';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { getDeferredScreen, loadDeferredScreens } from './getDeferredScreen';
import { renderCatalogueScreen, renderScreen } from './layouts';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [isDark, colors],
  );
  useEffect(() => runAfterPaint(loadDeferredScreens), []);
  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={getDeferredScreen('SettingsScreen')} />
        <Stack.Screen name="Privacy" component={getDeferredScreen('PrivacyScreen')} />
        <Stack.Screen name="Premium" component={getDeferredScreen('PremiumScreen')} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="People" component={getDeferredScreen('PeopleScreen')} />
        <Stack.Screen name="SentenceCheck" component={getDeferredScreen('SentenceCheckScreen')} />
        <Stack.Group screenLayout={renderCatalogueScreen}>
          <Stack.Screen name="Learn" component={getDeferredScreen('LearnScreen')} />
          {/* On iOS the back gesture would compete with swiping a card to the right. */}
          <Stack.Screen
            name="Review"
            component={getDeferredScreen('ReviewScreen')}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Quiz" component={getDeferredScreen('QuizScreen')} />
          <Stack.Screen name="Word" component={getDeferredScreen('WordScreen')} />
          <Stack.Screen name="Morpheme" component={getDeferredScreen('MorphemeScreen')} />
          <Stack.Screen name="Search" component={getDeferredScreen('SearchScreen')} />
          <Stack.Screen name="Explore" component={getDeferredScreen('ExploreScreen')} />
          <Stack.Screen name="Progress" component={getDeferredScreen('ProgressScreen')} />
          <Stack.Screen name="KnownWords" component={getDeferredScreen('KnownWordsScreen')} />
          <Stack.Screen name="Match" component={MatchScreen} />
          <Stack.Screen name="WordTutor" component={getDeferredScreen('WordTutorScreen')} />
          <Stack.Screen name="Photo" component={getDeferredScreen('PhotoScreen')} />
          <Stack.Screen name="Pronounce" component={getDeferredScreen('PronounceScreen')} />
          <Stack.Screen name="Grammar" component={getDeferredScreen('GrammarScreen')} />
          <Stack.Screen name="GrammarQuiz" component={getDeferredScreen('GrammarQuizScreen')} />
        </Stack.Group>
      </Stack.Navigator>
      <BattleListener />
    </NavigationContainer>
  );
}
