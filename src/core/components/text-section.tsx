import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Column } from './flex';

interface TextSectionProps {
  readonly title: string;
  readonly body: string;
}

export function TextSection({ title, body }: TextSectionProps): ReactNode {
  return (
    <Column gap="xs">
      <AppText role="heading" weight="semibold">
        {title}
      </AppText>
      <AppText variant="subhead" color="textSecondary">
        {body}
      </AppText>
    </Column>
  );
}
