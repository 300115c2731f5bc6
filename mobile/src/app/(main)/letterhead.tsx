export { LetterheadScreen as default } from '../../features/reports/letterhead-screen.tsx';
