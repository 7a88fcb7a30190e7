import { createSuspendableBackend } from './suspendableBackend';

test('suspending waits for a sign-in that is in flight', async () => {
  const events = [];
  const signIn = () => new Promise(setImmediate).then(() => events.push('signed in'));
  const backend = createSuspendableBackend({ signIn });
  void backend.signIn();
  await backend.suspend();
  expect(events).toEqual(['signed in']);
});

test.each(['signIn', 'callFunction', 'runRequest', 'loadClient'])(
  '%s is refused while suspended',
  async (method) => {
    const request = jest.fn();
    const backend = createSuspendableBackend({ [method]: request });
    await backend.suspend();
    await expect(backend[method]()).rejects.toMatchObject({ code: 'unavailable' });
    expect(request).not.toHaveBeenCalled();
  }
);

test('requests work again after resuming', async () => {
  const backend = createSuspendableBackend({ signIn: async () => 'uid-1' });
  await backend.suspend();
  backend.resume();
  expect(await backend.signIn()).toBe('uid-1');
});
