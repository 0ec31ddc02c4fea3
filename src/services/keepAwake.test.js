import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: () => Promise.reject(new Error('No current activity')),
  deactivateKeepAwake: () => Promise.reject(new Error('No current activity')),
}));

test.each(['activate', 'deactivate'])('%s resolves when the native call rejects', async name => {
  await expect(keepAwake[name]()).resolves.toBeUndefined();
});
