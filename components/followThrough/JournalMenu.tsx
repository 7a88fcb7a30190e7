export function JournalMenu() {
  return null;
}
