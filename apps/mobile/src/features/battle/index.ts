export { BattleListener } from './BattleListener';
export { BattleScreen } from './BattleScreen';
export { MatchScreen } from './MatchScreen';
