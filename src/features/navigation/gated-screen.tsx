import type { ReactElement } from 'react';

import { EntitlementGate } from '@/features/subscription/entitlement-gate';

/** Every other signed-in route needs a subscription. The tabs are gated one by one. */
const UNGATED_ROUTES = [
  '(tabs)',
  'onboarding',
  'settings',
  'settings/passkeys',
  'settings/subscription',
  'settings/delete-account',
];

const TAB_ROUTES = ['index', 'queue'];

export function renderGatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (UNGATED_ROUTES.includes(route.name)) return children;
  return <EntitlementGate inTab={TAB_ROUTES.includes(route.name)}>{children}</EntitlementGate>;
}
