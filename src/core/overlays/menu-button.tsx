import MoreIcon from 'lucide-static/icons/ellipsis.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/icon-button';
import { MenuSheet, type MenuSheetProps } from './menu-sheet';

/** A header's More button, with the menu that it opens. */
export function MenuButton(
  menuProps: Omit<MenuSheetProps, 'onClose'>
): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={MoreIcon}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
