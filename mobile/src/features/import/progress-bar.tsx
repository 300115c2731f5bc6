export { ProgressBar } from '../../ui/progress-bar.tsx';
