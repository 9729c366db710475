import type { PropsWithChildren, ReactNode } from 'react';

export function EntitlementGate({ children }: PropsWithChildren<{ inTab: boolean }>): ReactNode {
  return children;
}
