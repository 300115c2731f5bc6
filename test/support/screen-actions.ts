import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

/** Replaces the text of each field, addressed by its label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Finds the tab by label, because the tab bar uses the role "button" on iOS. */
export async function selectTab(label: string) {
  await userEvent.press(await screen.findByLabelText(label));
}
