/** Parses comma-separated groups of words. Each group starts with its regularly inflected form. */
export function parseWordGroups(text: string): string[][] {
  return text.split(',').map((group) => group.trim().split(/\s+/));
}

/** Forms that suffix rules cannot relate. Journal search and Bible search both use them. */
export const IRREGULAR_GROUPS = parseWordGroups(`
  anger angry, anxious anxiety anxieties, baptize baptism baptisms, begin began begun,
  believe belief beliefs, break broke broken, bring brought, build built,
  child children childrens, choose chose chosen, come came, draw drew drawn, drink drank,
  drunk drunken drunkard drunkards drunkenness, eat ate eaten, fall fell fallen, fight fought,
  find found, flee fled, forget forgot forgotten, forgive forgave forgiven,
  forsake forsook forsaken, give gave given, greed greedy, grieve grief griefs, guilt guilty,
  hear heard, hide hid hidden, jealous jealousy, keep kept, know knew known, lead led, make made,
  man men, obey obedience obedient, overcome overcame, patient patience, pray prayer prayers,
  pride proud, rise risen, see saw seen, seek sought, send sent, shame ashamed,
  sin sinner sinners, sing sang sung, sleep slept, speak spoke spoken, stand stood,
  steal stole stolen, swear swore sworn, take took taken, teach taught, tell told,
  tempt temptation temptations, thief thieves, weep wept, wife wives, woman women,
  write wrote written`);
