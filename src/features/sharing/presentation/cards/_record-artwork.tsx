import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { Column, Row } from '@/core/components/flex';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';
import { getSegmentIndex } from '@/features/rail/domain/route';
import { isWideLine } from '@/features/rail/presentation/diagram/projection';
import { RouteDiagram } from '@/features/rail/presentation/diagram/route-diagram';

import { RecordStamp } from './_record-stamp';

const STAMP_SIZE = 156;
const WIDE_DIAGRAM_HEIGHT = 84;
const TALL_DIAGRAM_HEIGHT = 200;

interface RecordArtworkProps {
  readonly walk: Walk;
  /** The legs of `walk` to highlight. */
  readonly records: readonly SegmentRecord[];
}

/** The stamp of the last station reached, and the walked track on the whole line. */
export function RecordArtwork({
  walk,
  records,
}: RecordArtworkProps): ReactNode {
  const line = getLine(walk.challenge.lineId);
  const lastRecord = getItem(records, records.length - 1);
  const recordIds = walk.records.map(({ id }) => id);
  const segmentIndices = records.map(({ id }) =>
    getSegmentIndex(walk.challenge, recordIds.indexOf(id))
  );
  const isWide = isWideLine(line);
  const Container = isWide ? Column : Row;

  return (
    <Container align="center">
      <RecordStamp record={lastRecord} size={STAMP_SIZE} />
      <RouteDiagram
        line={line}
        walkedSegmentIndices={new Set(segmentIndices)}
        markedStop={getStopByStationId(line, lastRecord.toStationId)}
        isCompact
        style={isWide ? styles.wideDiagram : styles.tallDiagram}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  wideDiagram: { alignSelf: 'stretch', height: WIDE_DIAGRAM_HEIGHT },
  tallDiagram: { flex: 1, height: TALL_DIAGRAM_HEIGHT },
});
