export function NativeControls() {
  return null;
}
