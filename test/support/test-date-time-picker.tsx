import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../mobile/src/platform/services.ts';

const TEST_ID = 'date-time-picker';

/** Passes its props to a host view, where fireEvent finds the handlers. */
export function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID={TEST_ID} {...props} />;
}

export async function confirmDateTimePicker(value: Date): Promise<void> {
  await fireEvent(await screen.findByTestId(TEST_ID), 'confirm', value);
}

export async function dismissDateTimePicker(): Promise<void> {
  await fireEvent(await screen.findByTestId(TEST_ID), 'dismiss');
}
