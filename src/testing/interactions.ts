import { act, fireEvent, screen } from '@testing-library/react-native';

// Each waits for its target and for the promises that the event starts, such as formik's validation.

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pressTab(name: string): Promise<void> {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

export async function openMoreEntry(name: string): Promise<void> {
  await pressTab('More');
  await pressButton(name);
}

export async function typeInto(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
