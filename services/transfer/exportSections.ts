import { planProgress, verseNotes } from '../database/schema/bible';
import { entitlements } from '../database/schema/entitlement';
import { examinationAnswers, keptSteps, pastoralVisits } from '../database/schema/followThrough';
import {
  accounts,
  confessions,
  drafts,
  reflections,
  storedValues,
} from '../database/schema/journal';
import { checkIns } from '../database/schema/peace';
import { ownPosts, postReports, prayerMarks } from '../database/schema/wall';

/** The table behind each section of an export, in file order. The keys are part of the format. */
export const SECTION_TABLES = {
  account: accounts,
  entitlement: entitlements,
  confessions,
  reflections,
  drafts,
  keptSteps,
  examinationAnswers,
  pastoralVisits,
  checkIns,
  verseNotes,
  planProgress,
  posts: ownPosts,
  prayerMarks,
  postReports,
  storedValues,
};
