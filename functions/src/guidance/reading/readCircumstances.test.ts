import { parseEntry } from './grammar/parseEntry';
import { readCircumstances } from './readCircumstances';

test.each([
  ['again', 'drink_and_drugs', 'I got drunk again.'],
  ['again', 'lying', 'I keep lying to my wife.'],
  ['again', 'anger', 'I shouted at him. That is the third time this week.'],
  ['hidden', 'gambling', 'I bet the rent. Nobody knows.'],
  ['hidden', 'after_abortion', 'I had an abortion and I’ve never told anyone.'],
  ['hidden', 'unfaithfulness', 'I had an affair. My wife has no idea.'],
  ['admitted', 'anger', 'I shouted at her. I apologised afterwards.'],
  ['long_ago', 'stealing', 'Twenty years ago I stole from my aunt.'],
  ['long_ago', 'stealing', 'Twenty years ago, I stole from my aunt.'],
])('finds %s for %s in "%s"', (circumstance, theme, text) => {
  expect(readCircumstances(parseEntry(text), theme)).toEqual([circumstance]);
});

test.each([
  ['"again" is about the future', 'grief', 'Mum died and I will never hear her voice again.'],
  ['"again" is about something else', 'lying', 'It rained again, and I lied to my boss.'],
  ['somebody else repeats the act', 'anger', 'He keeps shouting, and today I shouted back.'],
  ['the apology was not made', 'anger', 'I shouted and I have not apologised.'],
  ['the apology is only considered', 'anger', 'I shouted at her. Should I apologise?'],
  ['the apology is wished for', 'anger', 'I shouted at her. I wish I had said sorry.'],
  ['the event is recent', 'grief', 'Dad died two years ago.'],
  ['the date belongs to another event', 'lying', 'We married ten years ago. Today I lied to her.'],
  ['what nobody knows is not a secret', 'illness', 'I am in pain and nobody knows why.'],
  ['it is both hidden and admitted', 'lying', 'I owned up to my boss. My wife has no idea.'],
])('finds nothing when %s', (_reason, theme, text) => {
  expect(readCircumstances(parseEntry(text), theme)).toEqual([]);
});
