// Generators that are written from each callable's contract, without using its schema.
import fc from 'fast-check';
import { ORDINARY_SUMMARY } from './wallFixtures';

const VALID_UUID = '6f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f';

const jsonValue = fc.jsonValue({ maxDepth: 2 });
const anyText = fc.string({ unit: 'binary' });
const blankText = fc.string({ unit: fc.constantFrom(' ', '\n', '\t', '\u00a0') });
const absentValue = fc.constantFrom(null, undefined);
const invalidIdentifier = fc.oneof(
  fc.constantFrom('', '.', '..', '__name__', '__proto__', 'x'.repeat(2000), `${VALID_UUID}\n`),
  fc
    .tuple(anyText, fc.constantFrom('/', ' ', '\0', '\ud800'), anyText)
    .map((parts) => parts.join(''))
);

const generateOtherType = (type) =>
  jsonValue.filter((value) => value !== null && typeof value !== type);

const generateOverlongText = (maxLength) =>
  fc
    .tuple(fc.constantFrom('a', 'é', '🙏'), fc.integer({ min: 1, max: 500 }))
    .map(([character, excess]) => character.repeat(maxLength + excess));

function defineOptionalField(validValue, ...invalidValues) {
  return {
    validValue,
    invalidValue: fc.oneof(generateOtherType(typeof validValue), ...invalidValues),
  };
}

const defineField = (validValue, ...invalidValues) =>
  defineOptionalField(validValue, absentValue, ...invalidValues);

const postId = defineField(VALID_UUID, invalidIdentifier);

const FIELDS_BY_CALLABLE = {
  deleteAccountData: { includeAuthUser: defineOptionalField(false) },
  flagReflection: {
    reason: defineField('hurtful', invalidIdentifier, fc.constantFrom('spam', 'constructor')),
    flagId: defineOptionalField(VALID_UUID, invalidIdentifier),
  },
  markPrayed: { postId },
  reportPost: { postId, reason: defineField('spam', invalidIdentifier, fc.constant('SPAM')) },
  requestGuidance: {
    text: defineField('I lied to my sister.', blankText, generateOverlongText(10_000)),
    requestId: defineField(VALID_UUID, invalidIdentifier),
    theme: defineOptionalField('anger', invalidIdentifier, fc.constant('toString')),
    variant: defineOptionalField(0, fc.integer({ max: -1 }), fc.constantFrom(0.5, 1e300)),
  },
  submitPost: {
    id: defineField(VALID_UUID, invalidIdentifier),
    summary: defineField(
      ORDINARY_SUMMARY,
      blankText,
      fc.string({ unit: 'binary', maxLength: 9 }),
      generateOverlongText(280)
    ),
    approved: defineField(true, fc.constant(false)),
  },
  syncEntitlement: { proof: defineField('proof', fc.constant(''), generateOverlongText(32_000)) },
  withdrawPost: { postId },
};

export function buildValidRequest(callableName) {
  const fields = Object.entries(FIELDS_BY_CALLABLE[callableName]);
  return Object.fromEntries(fields.map(([name, { validValue }]) => [name, validValue]));
}

/** A value that is not an object, or a valid request with one invalid field. */
export function generateMalformedRequest(callableName) {
  const nonObject = fc.oneof(anyText, fc.double(), fc.boolean(), fc.array(jsonValue));
  const requestsWithInvalidField = Object.entries(FIELDS_BY_CALLABLE[callableName]).map(
    ([name, { invalidValue }]) =>
      invalidValue.map((value) => ({ ...buildValidRequest(callableName), [name]: value }))
  );
  return fc.oneof(nonObject, { arbitrary: fc.oneof(...requestsWithInvalidField), weight: 4 });
}
