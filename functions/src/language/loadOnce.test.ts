import { loadOnce } from './loadOnce';

describe('loadOnce', () => {
  test('shares one load between concurrent calls', async () => {
    const load = jest.fn().mockResolvedValue('model');
    const loadModel = loadOnce(load);
    await Promise.all([loadModel(), loadModel()]);
    expect(load).toHaveBeenCalledTimes(1);
  });

  test('loads again after a failure', async () => {
    const load = jest.fn().mockRejectedValueOnce(new Error('EIO')).mockResolvedValue('model');
    const loadModel = loadOnce(load);
    await expect(loadModel()).rejects.toThrow('EIO');
    expect(await loadModel()).toBe('model');
  });
});
