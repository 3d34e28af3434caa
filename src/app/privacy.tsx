import type { ReactNode } from 'react';

import { LegalScreen } from '@/features/settings/presentation/legal-screen';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen page="privacy" />;
}
