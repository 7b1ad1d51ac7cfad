import { createTask } from '../../../test/support/dataServices';
import { startProgress } from './progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not pause or report again during quick work', async () => {
  const onProgress = jest.fn();
  const reportProgress = startProgress(
    'verifying',
    100,
    createTask({ onProgress }),
  );

  await reportProgress(25);

  expect(onProgress.mock.calls).toEqual([
    [{ stage: 'verifying', fraction: 0 }],
  ]);
});

test('reports the fraction done after slow work', () => {
  const onProgress = jest.fn();
  const reportProgress = startProgress(
    'verifying',
    100,
    createTask({ onProgress }),
  );

  jest.advanceTimersByTime(200);
  reportProgress(25);

  expect(onProgress).toHaveBeenLastCalledWith({
    stage: 'verifying',
    fraction: 0.25,
  });
});

test('yields to the event loop after slow work', () => {
  const reportProgress = startProgress('verifying', 100, createTask());

  jest.advanceTimersByTime(200);
  reportProgress(25);

  expect(jest.getTimerCount()).toBe(1);
});
