import { HelpButton } from '../common/help-button.tsx';

const STEPS = [
  {
    title: 'Start with the pump off',
    text: 'Open the cap with the power cut. For specific yield, save a static level after the pump has been off for a few hours.',
  },
  {
    title: 'Run the pump until the flow is steady',
    text: 'Run it for the same time in every test, so that you can compare the results.',
  },
  {
    title: 'Time the filling of a container',
    text: 'Catch all the water, ahead of any pressure tank. A larger container gives a more exact result.',
  },
  {
    title: 'Take the dynamic level',
    text: 'Measure the depth to water while the pump is still running.',
  },
];

export function YieldHelpButton() {
  return <HelpButton label="How to measure yield" steps={STEPS} />;
}
