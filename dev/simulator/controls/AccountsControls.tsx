export function AccountsControls() {
  return null;
}
