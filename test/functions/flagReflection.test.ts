import { toUtcDay } from '@/core/time/utcDay';
import { flagReflection } from '@/functions/src/guidance/flagReflection';
import { getDatabase } from '@/functions/src/platform/firestore';
import { callAs } from '../support/callables';

test('a flag is stored as a count that names no user', async () => {
  await callAs('first-user', flagReflection, { reason: 'hurtful' });
  await callAs('second-user', flagReflection, { reason: 'hurtful' });
  const snapshot = await getDatabase().collection('reflectionFlags').get();
  expect(snapshot.docs.map((document) => document.data())).toEqual([{ hurtful: 2 }]);
});

test('a flag that carries text is refused', async () => {
  const call = callAs('first-user', flagReflection, { reason: 'other', text: 'my entry' });
  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('the eleventh flag of a day is refused', async () => {
  await getDatabase()
    .doc('quotas/third-user')
    .set({ day: toUtcDay(Date.now()), flagCount: 10 });
  const call = callAs('third-user', flagReflection, { reason: 'other' });
  await expect(call).rejects.toMatchObject({ code: 'resource-exhausted' });
});
