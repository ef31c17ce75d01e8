// The screens that the first paint does not need. They bring in the gesture, animation and chart libraries.
export { GrammarQuizScreen, GrammarScreen, SentenceCheckScreen } from '../features/grammar';
export { PronounceScreen } from '../features/pronunciation';
export { RankingsScreen } from '../features/rankings';
export { PeopleScreen } from '../features/social';
export { PhotoScreen, TutorScreen, WordTutorScreen } from '../features/tutor';
export { ExploreScreen } from '../screens/Explore/ExploreScreen';
export { LearnScreen } from '../screens/Learn/LearnScreen';
export { MorphemeScreen } from '../screens/Morpheme/MorphemeScreen';
export { MyWordsScreen } from '../screens/MyWords/MyWordsScreen';
export { PremiumScreen } from '../screens/Premium/PremiumScreen';
export { KnownWordsScreen } from '../screens/Progress/KnownWordsScreen';
export { ProgressScreen } from '../screens/Progress/ProgressScreen';
export { QuizScreen } from '../screens/Quiz/QuizScreen';
export { ReviewScreen } from '../screens/Review/ReviewScreen';
export { SearchScreen } from '../screens/Search/SearchScreen';
export { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
export { SettingsScreen } from '../screens/Settings/SettingsScreen';
export { WordScreen } from '../screens/Word/WordScreen';
