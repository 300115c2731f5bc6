export { MainNavigator as default } from '../../features/navigation/root-navigator.tsx';

export const unstable_settings = { anchor: '(tabs)' };
