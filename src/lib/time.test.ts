import { waitAtMost } from './time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the value of the promise', async () => {
  expect(await waitAtMost(Promise.resolve('fix'), 5000)).toBe('fix');
});

it('rejects with the error of the promise', async () => {
  await expect(waitAtMost(Promise.reject(new Error('No fix')), 5000)).rejects.toThrow('No fix');
});

it('resolves with undefined when the promise does not settle within timeoutMs', async () => {
  const result = waitAtMost(new Promise(() => undefined), 5000);

  jest.advanceTimersByTime(5000);

  expect(await result).toBeUndefined();
});
