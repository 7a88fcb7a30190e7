export function KeptSteps() {
  return null;
}
