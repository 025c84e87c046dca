export function ChatControls() {
  return null;
}
