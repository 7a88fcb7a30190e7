import { parseEntry } from './grammar/parseEntry';
import { readPerson } from './readPerson';

test.each([
  ['lying', 'I lied to my wife.', 'your wife'],
  ['lying', 'Lied to Mum about the money.', 'your mum'],
  ['lying', 'I told my boss I was ill and went fishing.', 'your boss'],
  ['lying', 'I can’t stop lying to my parents.', 'your parents'],
  ['lying', 'My sister asked where I had been and I lied to her.', 'your sister'],
  ['anger', 'I shouldn’t have shouted at my little brother.', 'your brother'],
  ['anger', 'I SNAPPED AT MY MOTHER-IN-LAW', 'your mother-in-law'],
  ['parenting', 'I yelled at my 6-year-old.', 'your child'],
  ['envy', 'I am so jealous of a colleague.', 'your colleague'],
  ['gossip', 'I gossiped about my neighbour with my sister.', 'your neighbour'],
  ['unfaithfulness', 'I kissed my coworker. My husband has no idea.', 'your husband'],
  ['resentment', 'I cannot forgive my ex-husband.', 'your ex-husband'],
  ['grief', 'My dad died in May and my mum is not coping.', 'your dad'],
  ['grief', 'We buried my best friend on Friday.', 'your friend'],
  ['estrangement', 'My son hasn’t spoken to me since my wife died.', 'your son'],
  ['strained_marriage', 'My husband and I argue about my mother.', 'your husband'],
  ['betrayal', 'My wife has been lying to me about my brother.', 'your wife'],
  ['bullying', 'My manager keeps humiliating me.', 'your manager'],
  ['gratitude', 'So thankful for my daughter today.', 'your daughter'],
])('%s: "%s" concerns %s', (theme, text, expected) => {
  expect(readPerson(parseEntry(text), theme)).toBe(expected);
});

test.each([
  ['the writer is the one wronged', 'lying', 'My wife lied to me.'],
  ['somebody else did it', 'anger', 'My husband shouted at my son.'],
  ['a named person did it', 'anger', 'Tom shouted at my son.'],
  ['the act is denied', 'violence', 'I have never hit my wife.'],
  ['the act is only imagined', 'violence', 'I wanted to hit my brother.'],
  ['the act nearly happened', 'violence', 'I nearly slapped my daughter.'],
  ['only a name is given', 'lying', 'I lied to Sarah.'],
  ['two people were wronged', 'lying', 'I lied to my wife. I lied to my boss.'],
  ['two people are joined by "and"', 'lying', 'I lied to my wife and my boss.'],
  ['the relation is somebody else’s', 'grief', 'My friend’s mum died.'],
  ['the relation is somebody else’s, without an apostrophe', 'grief', 'my friends mum died'],
  ['the person only owns the object', 'anger', 'I shouted at my son’s teacher.'],
  ['the owner is typed without an apostrophe', 'anger', 'i shouted at my sons teacher'],
  ['somebody else is bereaved', 'grief', 'My sister lost her husband.'],
  ['the person is still alive', 'grief', 'My dad is dying.'],
  ['the death is feared', 'grief', 'I am scared of losing my mum.'],
  ['the listener heard the truth', 'lying', 'I told my wife that I lied at work.'],
  ['a pronoun has two antecedents', 'anger', 'My mum rang my sister and I shouted at her.'],
  ['a pronoun may be a named person', 'anger', 'My mum brought Anna and I shouted at her.'],
  ['"her" is a possessive', 'violence', 'My wife came in and I kicked her chair.'],
  ['the person has since died', 'broken_promises', 'I promised my late friend I would visit.'],
  ['"ex" modifies another noun', 'resentment', 'I hate my ex best friend.'],
  ['the relation has ended', 'resentment', 'I resent my former boss.'],
  ['the victim is not the writer', 'bullying', 'My son was bullied by my nephew.'],
  ['the person is the victim', 'bullying', 'My son is being bullied.'],
  ['the person is inside the subject', 'grief', 'A friend of my dad died.'],
])('names nobody when %s', (_reason, theme, text) => {
  expect(readPerson(parseEntry(text), theme)).toBeNull();
});
