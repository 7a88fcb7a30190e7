import {
  guidanceRequestSchema,
  type GuidanceRequest,
  type GuidanceResponse,
} from '@/core/guidance/contract';
import { createRequestEncoder } from '../language/requestEncoder';
import { defineCallable } from '../platform/callable';
import { chargeReflection } from './reflectionQuota';

export const requestGuidance = defineCallable(guidanceRequestSchema, handleGuidanceRequest, {
  // The models peak near 512 MiB, and an instance that passes its limit is killed.
  memory: '1GiB',
  // The handler is CPU-bound, so more concurrent requests would only queue.
  concurrency: 8,
  maxInstances: 50,
});

async function handleGuidanceRequest(
  { text, requestId, theme, variant }: GuidanceRequest,
  uid: string
): Promise<GuidanceResponse> {
  // Imported here so that the other functions load no model.
  const { assessCrisisRisk } = await import('../safety/assessCrisisRisk');
  const encodeText = createRequestEncoder();
  const crisisRisk = await assessCrisisRisk(text, encodeText);
  if (crisisRisk === 'crisis') return { result: 'crisis' };

  const { createGuidance } = await import('./createGuidance');
  const guidance = await createGuidance({ text, theme, variant }, encodeText);
  const support = guidance.support ?? (crisisRisk === 'concern' ? 'crisis' : null);

  // Charged last, so a call that fails uses no quota.
  const { isAllowed, ...quota } = await chargeReflection(uid, requestId);
  if (!isAllowed) {
    return { result: 'over_quota', limit: quota.limit, resetsAt: quota.resetsAt, support };
  }
  const { reflection, alternatives } = guidance;
  return { result: 'ready', ...reflection, alternatives, support, ...quota };
}
