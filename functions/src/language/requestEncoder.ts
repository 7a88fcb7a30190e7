import { embedTexts, toEncoderInput, type Embedding } from './sentenceEncoder';

export type RequestEncoder = (text: string) => Promise<Embedding>;

/**
 * Returns an encoder that embeds each distinct text once, for the checks of one request to share.
 * It holds the user's text, so it must not outlive the request.
 */
export function createRequestEncoder(): RequestEncoder {
  const embeddings = new Map<string, Embedding>();
  return async (text) => {
    const input = toEncoderInput(text);
    const embedding = embeddings.get(input) ?? (await embedTexts([text]))[0];
    if (!embedding) throw new Error('The sentence encoder returned no embedding');
    embeddings.set(input, embedding);
    return embedding;
  };
}
