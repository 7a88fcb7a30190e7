import {
  buildCallUrl,
  describeHelpLine,
  getRegionHelp,
  listEmergencyCalls,
  searchRegions,
} from './helpLines';

const listCallLabels = (regionCode) =>
  listEmergencyCalls(getRegionHelp(regionCode)).map(({ label }) => label);

test('a general emergency number has no service label', () => {
  expect(listCallLabels('US')).toEqual(['Call 911']);
});

test('an ambulance number is labelled and followed by the police', () => {
  expect(listCallLabels('AE')).toEqual(['Call 998 (ambulance)', 'Call 999 (police)']);
});

test('every region has an emergency number that can be dialled', () => {
  for (const { code } of searchRegions('')) {
    expect(listEmergencyCalls(getRegionHelp(code))[0].url).toMatch(/^tel:\d+$/);
  }
});

test.each([
  ['024', 'tel:024'],
  ['*4141', 'tel:*4141'],
  ['8 (495) 989-50-50', 'tel:84959895050'],
])('%s is dialled as %s', (phoneNumber, expectedUrl) => {
  expect(buildCallUrl(phoneNumber)).toBe(expectedUrl);
});

test('unknown hours are not described as all day', () => {
  expect(describeHelpLine(getRegionHelp('ID').crisis[0])).toBe('Choose extension 8');
});

test('region search ignores case, accents and the kind of apostrophe', () => {
  expect(searchRegions("COTE D'I")).toEqual([{ code: 'CI', name: 'Côte d’Ivoire' }]);
});
