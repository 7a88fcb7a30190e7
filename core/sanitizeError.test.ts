import fc from 'fast-check';
import { inspect } from 'node:util';
import { sanitizeError } from './sanitizeError';

const dumpError = (error) => inspect(error, { showHidden: true, depth: null });

test('no message, cause or property survives', () => {
  const fragments = fc.array(fc.constantFrom('\n', '    at ', 'secret', ' (', ':1:2', ')', ' '));
  fc.assert(
    fc.property(fragments, (parts) => {
      const error = Object.assign(new TypeError(parts.join(''), { cause: 'secret' }), {
        params: ['secret'],
      });
      expect(dumpError(sanitizeError(error))).not.toContain('secret');
    }),
    { numRuns: 500 }
  );
});

test('a thrown string is dropped', () => {
  expect(dumpError(sanitizeError('secret'))).not.toContain('secret');
});

test('the type and Hermes frames are kept', () => {
  const frame = '    at saveEntry (address at index.android.bundle:1:84213)';
  const error = Object.assign(new RangeError('secret'), { stack: `RangeError: secret\n${frame}` });
  expect(sanitizeError(error).stack).toBe(`RangeError\n${frame}`);
});
