import CircleIcon from 'lucide-static/icons/circle.svg';
import CheckIcon from 'lucide-static/icons/circle-check.svg';
import type { ReactNode } from 'react';

import { Icon } from './icon';

interface RadioIconProps {
  readonly isSelected: boolean;
}

export function RadioIcon({ isSelected }: RadioIconProps): ReactNode {
  return (
    <Icon
      source={isSelected ? CheckIcon : CircleIcon}
      color={isSelected ? 'accent' : 'textSecondary'}
    />
  );
}
