import * as Haptics from 'expo-haptics';
import { playHaptic } from './hapticsAdapter';

jest.mock('expo-haptics');

it.each([
  ['selection', 'selectionAsync', []],
  ['pickUp', 'impactAsync', ['light']],
  ['drop', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('plays %s with %s', (effect, functionName, expectedArguments) => {
  playHaptic(effect);

  expect(Haptics[functionName].mock.lastCall).toEqual(expectedArguments);
});
