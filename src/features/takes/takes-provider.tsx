import type { PropsWithChildren, ReactNode } from 'react';

export function TakesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
