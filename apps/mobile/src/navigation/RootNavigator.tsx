import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@rootling/ui';
import { useMemo, type ReactElement } from 'react';
import type { StackRoutes } from '../constants/routes';
import { BattleListener, MatchScreen } from '../features/battle';
import { GrammarQuizScreen, GrammarScreen, SentenceCheckScreen } from '../features/grammar';
import { PronounceScreen } from '../features/pronunciation';
import { PeopleScreen } from '../features/social';
import { PhotoScreen, WordTutorScreen } from '../features/tutor';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { MorphemeScreen } from '../screens/Morpheme/MorphemeScreen';
import { PremiumScreen } from '../screens/Premium/PremiumScreen';
import { KnownWordsScreen } from '../screens/Progress/KnownWordsScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { WordScreen } from '../screens/Word/WordScreen';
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
  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="SentenceCheck" component={SentenceCheckScreen} />
        <Stack.Group screenLayout={renderCatalogueScreen}>
          <Stack.Screen name="Learn" component={LearnScreen} />
          {/* On iOS the back gesture would compete with swiping a card to the right. */}
          <Stack.Screen name="Review" component={ReviewScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen name="Word" component={WordScreen} />
          <Stack.Screen name="Morpheme" component={MorphemeScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Explore" component={ExploreScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="KnownWords" component={KnownWordsScreen} />
          <Stack.Screen name="Match" component={MatchScreen} />
          <Stack.Screen name="WordTutor" component={WordTutorScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="Pronounce" component={PronounceScreen} />
          <Stack.Screen name="Grammar" component={GrammarScreen} />
          <Stack.Screen name="GrammarQuiz" component={GrammarQuizScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <BattleListener />
    </NavigationContainer>
  );
}
