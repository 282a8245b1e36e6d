import { runWithIdleTimeout } from './transferTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runWithIdleTimeout', () => {
  it('aborts a transfer after 15 s without progress', async () => {
    const controller = new AbortController();
    const outcome = runWithIdleTimeout(controller, () => new Promise(() => {})).catch((error: unknown) => error);

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toMatchObject({ reason: 'timeout' });
    expect(controller.signal.aborted).toBe(true);
  });

  it('lets a transfer that reports progress take longer than 15 s', async () => {
    const outcome = runWithIdleTimeout(new AbortController(), (reportProgress) => {
      setTimeout(reportProgress, 10_000);
      return new Promise((resolve) => setTimeout(() => resolve('stored'), 20_000));
    });

    jest.advanceTimersByTime(20_000);

    expect(await outcome).toBe('stored');
  });
});
