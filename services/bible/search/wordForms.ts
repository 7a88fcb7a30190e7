import { stem } from 'porter2';

// Forms that suffix stripping cannot relate. The first word of each group supplies the stem.
const IRREGULAR_GROUPS = [
  'anger angry',
  'anxious anxiety anxieties',
  'baptize baptism baptisms',
  'begin began begun',
  'believe belief',
  'break broke broken',
  'bring brought',
  'build built',
  'child children childrens',
  'choose chose chosen',
  'come came',
  'draw drew drawn',
  'drink drank',
  'drunk drunken drunkard drunkards drunkenness',
  'eat ate eaten',
  'fall fell fallen',
  'fight fought',
  'find found',
  'flee fled',
  'forget forgot forgotten',
  'forgive forgave forgiven',
  'forsake forsook forsaken',
  'give gave given',
  'greed greedy',
  'grieve grief griefs',
  'guilt guilty',
  'hear heard',
  'hide hid hidden',
  'jealous jealousy',
  'keep kept',
  'know knew known',
  'lead led',
  'make made',
  'man men',
  'obey obedience obedient',
  'overcome overcame',
  'patient patience',
  'pray prayer prayers',
  'pride proud',
  'rise risen',
  'see saw seen',
  'seek sought',
  'send sent',
  'shame ashamed',
  'sin sinner sinners',
  'sing sang sung',
  'sleep slept',
  'speak spoke spoken',
  'stand stood',
  'steal stole stolen',
  'swear swore sworn',
  'take took taken',
  'teach taught',
  'tell told',
  'tempt temptation temptations',
  'thief thieves',
  'weep wept',
  'wife wives',
  'woman women',
  'write wrote written',
];

const BASE_FORMS = new Map(
  IRREGULAR_GROUPS.flatMap((group) => {
    const [baseForm = '', ...forms] = group.split(' ');
    return forms.map((form) => [form, baseForm] as const);
  })
);

/** Returns a key that is equal for the forms of one word: "forgive", "forgave", "forgiveness". */
export function getWordStem(word: string): string {
  return stem(BASE_FORMS.get(word) ?? word);
}

/** The translation is American, so "neighbour" must find "neighbor". Not every result is a word. */
export function toAmericanSpelling(word: string): string {
  return word
    .replace(/(\w\w)our/, '$1or')
    .replace(/is(e|es|ed|er|ing)$/, 'iz$1')
    .replace(/ence(s?)$/, 'ense$1')
    .replace(/tre(s?)$/, 'ter$1')
    .replace(/([lp])\1(ed|ing|[eo]rs?)$/, '$1$2')
    .replace(/^judgement/, 'judgment')
    .replace(/^fulfil(ment)?$/, 'fulfill$1')
    .replace(/^plough/, 'plow')
    .replace(/^grey/, 'gray');
}
