export { GrammarQuizScreen } from './GrammarQuizScreen';
export { GrammarScreen } from './GrammarScreen';
export { SentenceCheckScreen } from './SentenceCheckScreen';
