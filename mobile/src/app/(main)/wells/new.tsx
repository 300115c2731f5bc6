export { WellFormScreen as default } from '../../../features/well-form/well-form-screen.tsx';
