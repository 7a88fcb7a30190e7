import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { callAs } from '../support/callables';
import { CALLABLES } from '../support/inProcessBackend';
import { buildValidRequest, generateMalformedRequest } from '../support/malformedRequests';

const UNUSUAL_FRAGMENTS = [
  '\0',
  '\ud800',
  '\udfff',
  '\u202e',
  '\u200b',
  '\u0301',
  'İ',
  'ﷺ',
  '🙏',
  '\\',
  '(',
  '$&',
  '\r\n',
  ' ',
  '.',
  ' constructor ',
  ' __proto__ ',
  ' my toString ',
];

const unusualText = fc
  .string({ unit: fc.constantFrom(...UNUSUAL_FRAGMENTS), minLength: 1, maxLength: 8 })
  .map((fragments) => `Please pray for ${fragments}`);

/** Resolves to the error of the call, or to null if it succeeds. */
function captureError(callableName, request) {
  return callAs(randomUUID(), CALLABLES[callableName], request).then(
    () => null,
    (error) => error
  );
}

describe.each(Object.keys(CALLABLES))('%s', (callableName) => {
  test('does not refuse the valid request as malformed', async () => {
    const error = await captureError(callableName, buildValidRequest(callableName));
    expect(['invalid-argument', 'internal']).not.toContain(error?.code);
  });

  test('refuses 1,000 malformed requests with a sentence for the user', () =>
    fc.assert(
      fc.asyncProperty(generateMalformedRequest(callableName), async (request) => {
        expect(await captureError(callableName, request)).toMatchObject({
          code: 'invalid-argument',
          details: { userMessage: expect.stringMatching(/^[A-Z][\w ,.’]{20,120}\.$/) },
        });
      }),
      { numRuns: 1000 }
    ));
});

test.each([
  ['requestGuidance', (text) => ({ text, requestId: randomUUID() })],
  ['submitPost', (summary) => ({ summary, id: randomUUID(), approved: true })],
  ['syncEntitlement', (text) => ({ proof: `local-store:${text}` })],
])(
  '%s never fails internally on control characters, lone surrogates or prototype keys',
  (callableName, buildRequest) =>
    fc.assert(
      fc.asyncProperty(unusualText, async (text) => {
        expect((await captureError(callableName, buildRequest(text)))?.code).not.toBe('internal');
      }),
      { numRuns: 20, endOnFailure: true }
    )
);
