import { AppState } from 'react-native';
import { subscribeToForeground } from '../../src/platform/foreground';

it.each([
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  [['inactive', 'active'], []],
])('reports the app states %j as %j', (states, expectedValues) => {
  const values = [];
  subscribeToForeground(isForeground => values.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  states.forEach(state => handleChange(state));

  expect(values).toEqual(expectedValues);
});
