export { YieldCalculatorScreen as default } from '../../features/yield-calculator/yield-calculator-screen.tsx';
