import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';

import { ArrivalButtons } from '../../_arrival-buttons';
import { ArrivalDetails, type ArrivalDetailsProps } from './_arrival-details';

/** The last arrival, above its fixed buttons. */
export function ArrivalCard({
  walk,
  record,
  onOpen,
}: ArrivalDetailsProps): ReactNode {
  const { isShort } = useScreenSize();
  // The content follows the first render, so that it does not delay the next station.
  const isFirstRender = useDeferredValue(false, true);

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {!isFirstRender && (
        <>
          <ArrivalDetails walk={walk} record={record} onOpen={onOpen} />
          <View style={isShort ? styles.shortButtons : styles.buttons}>
            <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
              <ArrivalButtons walk={walk} onOpen={onOpen} />
            </TextScaleLimit>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  shortCard: { marginVertical: 0 },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  shortButtons: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
