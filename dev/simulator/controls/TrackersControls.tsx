export function TrackersControls() {
  return null;
}
