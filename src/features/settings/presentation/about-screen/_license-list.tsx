import LicenseIcon from 'lucide-static/icons/scale.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { ListSection } from '@/core/components/list-section';
import { Sheet } from '@/core/overlays/sheet';

type License = (typeof licenses)[number];

export function LicenseList(): ReactNode {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <ListSection title={t('about.licensesTitle')}>
      {licenses.map((license) => (
        <ListRow
          key={license.name}
          icon={LicenseIcon}
          label={license.name}
          hint={license.licenseName}
          onPress={() => setOpenLicense(license)}
        />
      ))}
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <AppText variant="footnote" color="textSecondary">
            {openLicense.text}
          </AppText>
        </Sheet>
      )}
    </ListSection>
  );
}
