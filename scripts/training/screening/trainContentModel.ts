import type { StoredContentModel } from '@/functions/src/screening/content/assessContent';
import {
  appendEmbedding,
  extractContentFeatures,
  toUnmaskedText,
} from '@/functions/src/screening/content/contentFeatures';
import { quantizeEmbedding } from '@/functions/src/screening/content/riskModel';
import { cacheEmbeddings, readCachedEmbedding } from '../embeddingCache';
import { trainLinearModel, type TrainingExample } from '../trainLinearModel';
import type { LabelledText } from './contentTexts';
import { trainRiskModel, type RiskExample } from './trainRiskModel';

/** Trains the model that scores a summary's risk, and the one that names a violation. */
export async function trainContentModel(texts: LabelledText[]): Promise<StoredContentModel> {
  await cacheEmbeddings(texts.map(({ text }) => toUnmaskedText(text)));
  const riskExamples: RiskExample[] = [];
  const reasonExamples: TrainingExample[] = [];
  for (const { text, label, ...emphasis } of texts) {
    const features = extractContentFeatures(text);
    const embedding = readCachedEmbedding(toUnmaskedText(text));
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
