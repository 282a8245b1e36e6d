import { ResultCode, startActivityAsync } from 'expo-intent-launcher';

import { recognizeSpeech } from './speech';

jest.mock('expo-intent-launcher', () => ({
  ResultCode: { Success: -1, Canceled: 0 },
  startActivityAsync: jest.fn(),
}));

const startActivity = jest.mocked(startActivityAsync);

it('returns the most likely transcript', async () => {
  startActivity.mockResolvedValue({
    resultCode: ResultCode.Success,
    extra: { 'android.speech.extra.RESULTS': ['Buy milk', 'By milk'] },
  });

  expect(await recognizeSpeech()).toEqual({ transcript: 'Buy milk' });
});

it('reports a dismissed dictation screen', async () => {
  startActivity.mockResolvedValue({ resultCode: ResultCode.Canceled });

  expect(await recognizeSpeech()).toBe('canceled');
});

it('reports a watch without a recognition activity', async () => {
  startActivity.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await recognizeSpeech()).toBe('unavailable');
});
