import type { ReactElement } from 'react';

import { Page } from '@/components/templates';

export function OnboardingScreen(): ReactElement {
  return <Page title="Onboarding">{null}</Page>;
}
