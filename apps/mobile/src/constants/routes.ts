import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GrammarTopic, Question } from '@rootling/domain';

/** The scheme in app.json. */
export const LINK_PREFIX = 'rootling://';

export type TabRoutes = {
  MyWords: undefined;
  Tutor: undefined;
  Home: undefined;
  Battle: undefined;
  Rankings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Learn: { morphemeId?: string };
  /** `wordIds` limits a review or quiz to a list. */
  Review: { wordIds?: string[] };
  /** `photoQuestions` come from the server, instead of being generated. */
  Quiz: { wordIds?: string[]; isPractice?: boolean; photoQuestions?: Question[] };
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
  Match: undefined;
  WordTutor: { wordId: string };
  Photo: { uri: string; width: number; height: number };
  Pronounce: { wordId: string };
  Grammar: undefined;
  GrammarQuiz: { topic: GrammarTopic };
  SentenceCheck: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
