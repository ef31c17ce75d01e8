export { PronounceScreen } from './PronounceScreen';
