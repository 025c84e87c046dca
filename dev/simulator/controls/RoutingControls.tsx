export function RoutingControls() {
  return null;
}
