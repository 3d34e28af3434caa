import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { announceText } from '../device/announce-text';
import type { AppError } from '../errors/app-error';
import { Notice } from './notice';

interface FormErrorProps {
  readonly error: AppError;
}

/** Shows and announces why a form's values are refused. */
export function FormError({ error }: FormErrorProps): ReactNode {
  const { t } = useTranslation();
  const message = t(`errors.${error.code}`, { detail: error.detail });

  useEffect(() => announceText(message), [message]);

  return <Notice icon={AlertIcon} message={message} isError />;
}
