export function ExaminationPrompt() {
  return null;
}
