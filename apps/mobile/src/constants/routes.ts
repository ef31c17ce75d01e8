import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The scheme in app.json. */
export const LINK_PREFIX = 'rootling://';

export type TabRoutes = {
  MyWords: undefined;
  Home: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Learn: { morphemeId?: string };
  /** `wordIds` limits a review or quiz to a list. */
  Review: { wordIds?: string[] };
  Quiz: { wordIds?: string[]; isPractice?: boolean };
  Word: { wordId: string };
  Morpheme: { morphemeId: string };
  Search: undefined;
  Explore: undefined;
  Progress: undefined;
  KnownWords: undefined;
  Settings: undefined;
  Privacy: undefined;
  Premium: undefined;
  SignIn: { token?: string } | undefined;
  People: { list: 'following' | 'followers' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
