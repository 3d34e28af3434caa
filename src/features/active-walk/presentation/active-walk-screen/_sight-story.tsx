import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { StationId } from '@/features/rail/domain/station';
import { useSight } from '@/features/rail/presentation/use-sight';

interface SightStoryProps {
  readonly stationId: StationId;
}

export function SightStory({ stationId }: SightStoryProps): ReactNode {
  const { name, story } = useSight(stationId);
  const variant = useScreenSize().isShort ? 'caption' : 'subhead';

  return (
    <Column style={styles.story}>
      <AppText variant={variant} weight="semibold">
        {name}
      </AppText>
      <AppText variant={variant} color="textSecondary">
        {story}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  story: { flexGrow: 1, flexShrink: 1 },
});
