import { router } from 'expo-router';
import LockIcon from 'lucide-static/icons/lock.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { ChallengeActivator } from '@/features/challenges/presentation/challenge-activator';
import type { Line } from '@/features/rail/domain/line';
import { getFullRoute } from '@/features/rail/domain/route';

import { RoutePicker } from './_route-picker';

interface StartButtonProps {
  readonly line: Line;
}

export function StartButton({ line }: StartButtonProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLineLocked(line);
  const [route, setRoute] = useState(getFullRoute(line, 'forward'));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isLocked) {
    return (
      <Button
        label={t('lineDetail.unlock')}
        icon={LockIcon}
        onPress={() => router.navigate('/unlock')}
      />
    );
  }

  return (
    <>
      <Button
        label={t('lineDetail.start')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChallengeActivator line={line}>
        {({ requestStart }) =>
          isPickerOpen && (
            <RoutePicker
              line={line}
              route={route}
              onChange={setRoute}
              onStart={async () => {
                await requestStart(route);
                setIsPickerOpen(false);
              }}
              onClose={() => setIsPickerOpen(false)}
            />
          )
        }
      </ChallengeActivator>{' '}
    </>
  );
}
