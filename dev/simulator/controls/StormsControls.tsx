export function StormsControls() {
  return null;
}
