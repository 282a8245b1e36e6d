import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Text } from './components/Text';
import { pressButton } from './testing/interactions';
import { renderApp } from './testing/renderApp';

it('copies the e-mail-in address from the Inbox', async () => {
  const { services, user } = await renderApp();

  await pressButton('Copy address');

  expect(services.copiedTexts).toEqual([user.emailInAddress]);
});

it('hides the screen from a screen reader while a sheet covers it', async () => {
  await renderApp();

  await pressButton('Inbox options');
  expect(screen.queryByRole('tab', { name: 'Today' })).not.toBeOnTheScreen();
  await pressButton('Dismiss');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes a sheet with the back button and stays on the tab', async () => {
    await renderApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
    await pressButton('Today options');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
}

it('renders again after an error when the user retries', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
