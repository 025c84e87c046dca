export function HistoryControls() {
  return null;
}
