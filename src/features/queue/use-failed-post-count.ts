export function useFailedPostCount(): number {
  return 0;
}
