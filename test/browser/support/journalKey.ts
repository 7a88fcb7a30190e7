export function removeJournalKey(app) {
  return app.page.evaluate(() => localStorage.removeItem('dev.journal-key'));
}
