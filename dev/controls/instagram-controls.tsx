export function InstagramControls(): null {
  return null;
}
