import { createSerialQueue } from '../../src/utils/createSerialQueue';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';

it('starts a task after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];

  void enqueueTask(() => yieldToEventLoop().then(() => events.push('first')));
  await enqueueTask(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('runs the task after a rejected one', async () => {
  const enqueueTask = createSerialQueue();

  const rejectedTask = enqueueTask(() => Promise.reject(new Error('failed')));
  const nextTask = enqueueTask(async () => 'result');

  await expect(rejectedTask).rejects.toThrow('failed');
  await expect(nextTask).resolves.toBe('result');
});
