export { PhotoScreen } from './PhotoScreen';
export { TutorScreen, WordTutorScreen } from './TutorScreen';
