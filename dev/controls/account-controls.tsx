export function AccountControls(): null {
  return null;
}
