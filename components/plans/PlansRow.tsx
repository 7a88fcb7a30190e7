export function PlansRow() {
  return null;
}
