import { notificationAsync } from 'expo-haptics';

import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it.each(['success', 'warning'])('plays the %s pattern', (kind) => {
  expoHaptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

it('handles the rejection of a device without a motor', () => {
  const rejection = Promise.reject(new Error('Haptics are not available'));
  jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValueOnce(rejection);

  expoHaptics.playFeedback('success');

  expect(rejection.catch).toHaveBeenCalled();
});
