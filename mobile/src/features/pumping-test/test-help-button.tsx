import { HelpButton } from '../common/help-button.tsx';

const STEPS = [
  {
    title: 'Start with a rested well',
    text: 'Leave the pump off for a few hours. Open the cap with the power cut, and take the static level.',
  },
  {
    title: 'Fix the phone over the opening',
    text: 'Secure it so that it cannot fall in, and turn the volume up. Keep it charged and this screen open: it takes no readings and gives no warnings otherwise.',
  },
  {
    title: 'Pump at a steady flow',
    text: 'Lead the water far from the well, and leave the valve alone. Measure the flow once the pump runs.',
  },
  {
    title: 'Let the well recover',
    text: 'Stop the pump after a last reading. The test ends when the water has come back 90 % of the way.',
  },
];

export function TestHelpButton() {
  return <HelpButton label="How the test works" steps={STEPS} />;
}
