export default function EmergencyOverlays() {
  return null;
}
