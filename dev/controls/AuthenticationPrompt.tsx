export function AuthenticationPrompt() {
  return null;
}
