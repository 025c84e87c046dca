export function SosControls() {
  return null;
}
