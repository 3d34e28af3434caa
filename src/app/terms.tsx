import type { ReactNode } from 'react';

import { LegalScreen } from '@/features/settings/presentation/legal-screen';

export default function TermsRoute(): ReactNode {
  return <LegalScreen page="terms" />;
}
