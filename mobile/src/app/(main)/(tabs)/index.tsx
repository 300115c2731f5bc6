export { WellsScreen as default } from '../../../features/wells/wells-screen.tsx';
