import type { PropsWithChildren, ReactNode } from 'react';

export function ExportProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
