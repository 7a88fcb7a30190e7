import { createRequestEncoder } from './requestEncoder';

test('one encoder reuses the embedding of a text that differs only in case and spacing', async () => {
  const encodeText = createRequestEncoder();
  expect(await encodeText('I am sorry.')).toBe(await encodeText('i am  SORRY.'));
});

test('two encoders share no embedding', async () => {
  const embedding = await createRequestEncoder()('I am sorry.');
  expect(await createRequestEncoder()('I am sorry.')).not.toBe(embedding);
});
