/** The privacy policy or the terms of use, as titled sections. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/core/components/card';
import { Screen, ScreenBody } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { TextSection } from '@/core/components/text-section';

const SECTION_KEYS = {
  privacy: [
    'privacy.collection',
    'privacy.storage',
    'privacy.photos',
    'privacy.reminders',
    'privacy.sharing',
    'privacy.directions',
    'privacy.purchases',
    'privacy.deletion',
  ],
  terms: [
    'terms.use',
    'terms.safety',
    'terms.estimates',
    'terms.purchases',
    'terms.records',
    'terms.liability',
  ],
} as const;

interface LegalScreenProps {
  readonly page: keyof typeof SECTION_KEYS;
}

export function LegalScreen({ page }: LegalScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t(`${page}.title`)} />
      <ScreenBody>
        {SECTION_KEYS[page].map((key) => (
          <Card key={key}>
            <TextSection title={t(`${key}.title`)} body={t(`${key}.body`)} />
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
