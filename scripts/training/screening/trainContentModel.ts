import type { StoredContentModel } from '@/functions/src/screening/content/assessContent';
import {
  appendEmbedding,
  extractContentFeatures,
} from '@/functions/src/screening/content/contentFeatures';
import { quantizeEmbedding } from '@/functions/src/screening/content/riskModel';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';
import type { LabelledText } from './contentTexts';
import { embedWithCache } from './embeddingCache';
import { trainRiskModel, type RiskExample } from './trainRiskModel';

/** Trains the model that scores a summary's risk, and the one that names a violation. */
export async function trainContentModel(texts: LabelledText[]): Promise<StoredContentModel> {
  const riskExamples: RiskExample[] = [];
  const reasonExamples: TrainingExample[] = [];
  for (const { text, label, ...emphasis } of texts) {
    const features = extractContentFeatures(text);
    const embedding = await embedWithCache(text);
    const isViolation = label !== 'safe';
    riskExamples.push({
      features,
      embedding: quantizeEmbedding(embedding),
      isViolation,
      ...emphasis,
    });
    if (isViolation) reasonExamples.push({ features: appendEmbedding(features, embedding), label });
  }
  return {
    risk: trainRiskModel(riskExamples),
    reason: trainLinearModel(reasonExamples, { minWeight: 0.15 }),
  };
}
