export function PlacesControls() {
  return null;
}
