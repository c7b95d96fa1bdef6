import { Linking } from 'react-native';
import { subscribeToDeepLinks } from '../../src/platform/deepLinks';

const removeSubscription = jest.fn();
const addEventListener = jest
  .spyOn(Linking, 'addEventListener')
  .mockReturnValue({ remove: removeSubscription });
const firstListener = jest.fn();

beforeAll(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('dotleaf://new');
  subscribeToDeepLinks(firstListener);
});

it('reports the launch URL to the first subscriber only', async () => {
  const laterListener = jest.fn();

  subscribeToDeepLinks(laterListener);
  await Linking.getInitialURL();

  expect(firstListener.mock.calls).toEqual([['dotleaf://new']]);
  expect(laterListener).not.toHaveBeenCalled();
});

it('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  subscribeToDeepLinks(listener);
  const [eventType, emitEvent] = addEventListener.mock.lastCall;

  emitEvent({ url: 'dotleaf://search' });

  expect(eventType).toBe('url');
  expect(listener.mock.calls).toEqual([['dotleaf://search']]);
});

it('removes the native subscription on unsubscribe', () => {
  subscribeToDeepLinks(jest.fn())();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
