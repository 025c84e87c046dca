export function CalendarControls() {
  return null;
}
