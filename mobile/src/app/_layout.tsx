export { RootNavigator as default } from '../features/navigation/root-navigator.tsx';
