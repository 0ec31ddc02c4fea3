import { createSubtask, mapWithProgress } from './tasks';

test('maps each item with its index, and awaits the result', async () => {
  const results = await mapWithProgress(['a', 'b'], async (item, index) => `${item}${index}`);
  expect(results).toEqual(['a0', 'b1']);
});

test('reports the fraction completed before each item', async () => {
  const onProgress = jest.fn();
  await mapWithProgress([1, 2, 3, 4], String, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});

test('reports a long list 100 times', async () => {
  const onProgress = jest.fn();
  await mapWithProgress(Array(5000).fill(0), String, { onProgress });
  expect(onProgress).toHaveBeenCalledTimes(100);
});

test('maps no further item once the signal aborts', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn(() => controller.abort());
  const result = mapWithProgress([1, 2], mapItem, { signal: controller.signal });
  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(mapItem).toHaveBeenCalledTimes(1);
});

test('a subtask reports within its range', () => {
  const onProgress = jest.fn();
  createSubtask({ onProgress }, 0.5, 1).onProgress(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.75);
});
