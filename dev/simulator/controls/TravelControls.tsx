export function TravelControls() {
  return null;
}
