import { AccessibilityInfo } from 'react-native';

import { accessibility } from './accessibility';

it.each([
  { isScreenReaderEnabled: false, systemTimeoutMs: 0, expectedMs: 6000 },
  { isScreenReaderEnabled: true, systemTimeoutMs: 0, expectedMs: 30_000 },
  { isScreenReaderEnabled: false, systemTimeoutMs: 60_000, expectedMs: 60_000 },
])('chooses an action’s timeout for %j', async ({ isScreenReaderEnabled, systemTimeoutMs, expectedMs }) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  jest
    .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
    .mockImplementation(async (timeoutMs) => Math.max(timeoutMs, systemTimeoutMs));

  expect(await accessibility.getActionTimeoutMs(6000)).toBe(expectedMs);
});
