import fc from 'fast-check';
import { findContactDetails } from './contactDetails';

const listDetails = (text) =>
  findContactDetails(text).map(({ kind, start, end }) => [kind, text.slice(start, end)]);

describe('findContactDetails', () => {
  test.each([
    ['phone', '07700 900123'],
    ['phone', '+44 (0)20 7946 0958'],
    ['phone', '(415) 555-0134'],
    ['phone', '555.0134'],
    ['phone', '06-12-34-56-78'],
    ['phone', '0 7 7 0 0 9 0 0 1 2 3'],
    ['phone', 'five five five, oh one three four'],
    ['phone', 'oh double seven double oh nine hundred 123'],
    ['phone', '４１５５５５０１３４'],
    ['phone', '415\u200B555\u200B0134'],
    ['phone', '415 555 O134'],
    ['email', 'renée.k+wall@example.co.uk'],
    ['email', 'jo dot king at example dot com'],
    ['email', 'joking [at] example [dot] org'],
    ['email', 'jo @ example . com'],
    ['email', 'joking88 at gmail'],
    ['link', 'https://example.org/a?b=1'],
    ['link', 'www.example.church'],
    ['link', 'example.com/help-us'],
    ['link', 'example.me/fund'],
    ['link', 'example dot com slash fund'],
    ['handle', '@quiet.sparrow'],
    ['handle', 'quiet_sparrow'],
    ['handle', 'u/quietsparrow'],
    ['handle', 'sparrow#4821'],
    ['handle', 'snapchat: quietsparrow'],
    ['handle', 'sparrow88 on instagram'],
    ['address', '14 Alder Road'],
    ['address', '221b baker st'],
    ['address', '9 willow close'],
    ['address', 'forty two alder street'],
    ['address', 'Alder Avenue'],
    ['address', 'PO Box 311'],
    ['address', 'flat 4b'],
    ['address', 'SW1A 2AA'],
    ['address', 'TX 75201'],
    ['address', 'Lindenstraße 12'],
    ['address', '12 rue de la Paix'],
  ])('finds the %s in "%s"', (kind, detail) => {
    expect(listDetails(`Please 🙏 send it to ${detail}, thank you.`)).toEqual([[kind, detail]]);
  });

  test.each([
    'Holding on to Psalm 119:105-112 and 1 John 1:9.',
    'I read Psalms 23 91 121 every night.',
    'Surgery is on 12/03/2027 at 10:30.',
    'The hearing is on 2027-03-12.',
    'The years 2019-2023 were the worst.',
    'We owe £1,250,000 and $12000.50 more.',
    'I owe 2500000 naira.',
    'I have said sorry 1000000 times.',
    'My children are 3, 5, 11, 14 and 17.',
    'They are nine, eleven, fourteen, sixteen and twenty.',
    'It is a 5 hour drive and 2 years down the road.',
    'I have 3 family court dates.',
    'I lost my flat 2 years ago.',
    'I am at home.Me and my son are ill.',
    'My instagram is addictive.',
    'I am on tiktok at midnight.',
    'The scan is @5pm and I am @work.',
    'I need a Damascus Road moment.',
    'I called 999 and then 116 123.',
    'oh oh oh oh oh oh oh Lord',
  ])('finds nothing in "%s"', (text) => {
    expect(listDetails(text)).toEqual([]);
  });

  test('finds a mobile number under any separator', () => {
    const digits = fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 9, maxLength: 9 });
    fc.assert(
      fc.property(digits, fc.constantFrom('', ' ', '-', '.', ' - '), (tail, separator) => {
        const number = [0, 7, ...tail].join(separator);
        expect(listDetails(`Ring ${number} please`)).toEqual([['phone', number]]);
      })
    );
  });

  test('returns ordered, disjoint, non-empty spans inside the text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom('a@example.com', ' 5550134 ', '@sparrow', ' 1 Elm St', '½', ' dot com')
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const text = fragments.join('');
        let previousEnd = 0;
        for (const { start, end } of findContactDetails(text)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
        expect(previousEnd).toBeLessThanOrEqual(text.length);
      })
    );
  });
});
