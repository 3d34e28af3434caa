import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { OptionCard } from '@/core/components/option-card';
import { RadioIcon } from '@/core/components/radio-icon';
import { formatDate, formatDateTime } from '@/core/format/dates';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { listRecords } from '@/features/challenges/domain/walk';
import { getStopAfter } from '@/features/rail/domain/route';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { countLosses, getLastUpdatedAt } from '../../domain/compare-versions';
import {
  VERSION_SOURCES,
  type VersionSource,
} from '../../domain/match-versions';
import type { Conflict } from '../../domain/restore-backup';

const LOSS_KINDS = ['legs', 'times', 'notes', 'photos'] as const;

interface ConflictOptionsProps {
  readonly conflict: Conflict;
  readonly selectedSource: VersionSource;
  readonly onSelect: (source: VersionSource) => void;
}

interface VersionOptionProps extends ConflictOptionsProps {
  readonly source: VersionSource;
}

function VersionOption({
  conflict,
  source,
  selectedSource,
  onSelect,
}: VersionOptionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSelected = source === selectedSource;
  const walks = conflict[source];
  const { status } = getItem(walks, walks.length - 1).challenge;
  const losses = countLosses(conflict, source);
  const lossTexts = LOSS_KINDS.filter((kind) => losses[kind] > 0).map((kind) =>
    t(`backup.loss.${kind}`, { count: losses[kind] })
  );

  const title = t(`backup.source.${source}`);
  const summary = joinPhrases([
    t('units.legs', { count: listRecords(walks).length }),
    t(`challenge.status.${status}`),
  ]);
  const changed = t('backup.changedAt', {
    time: formatDateTime(getLastUpdatedAt(walks), language),
  });
  const effect =
    lossTexts.length > 0
      ? t(`backup.effect.${source}`, {
          items: lossTexts.join(t('backup.listSeparator')),
        })
      : t('backup.effect.none');

  return (
    <OptionCard
      label={[title, summary, changed, effect].join(', ')}
      isSelected={isSelected}
      onSelect={() => onSelect(source)}
    >
      <Row justify="space-between" style={styles.titleRow}>
        <Row gap="sm">
          <RadioIcon isSelected={isSelected} />
          <AppText variant="subhead" weight="bold">
            {title}
          </AppText>
        </Row>
        <AppText variant="subhead">{summary}</AppText>
      </Row>
      <AppText variant="footnote" color="textSecondary">
        {changed}
      </AppText>
      <AppText
        variant="footnote"
        weight="semibold"
        color={source === 'backup' && lossTexts.length > 0 ? 'danger' : 'text'}
      >
        {effect}
      </AppText>
    </OptionCard>
  );
}

/** One challenge that differs, with its two versions as a radio group. */
export function ConflictOptions(props: ConflictOptionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getLineName, getStationName } = useRailNames();
  const { challenge } = getItem(props.conflict.local, 0);
  const { line, station } = getStopAfter(challenge, 0);

  return (
    <Column gap="sm" style={styles.group}>
      <Row gap="md">
        <LineBadge line={line} />
        <Column flex={1}>
          <AppText role="heading" weight="semibold">
            {getLineName(line)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {joinPhrases([
              t('backup.fromStation', { station: getStationName(station.id) }),
              formatDate(challenge.createdAt, language),
            ])}
          </AppText>
        </Column>
      </Row>
      <Column role="radiogroup" aria-label={getLineName(line)} gap="sm">
        {VERSION_SOURCES.map((source) => (
          <VersionOption key={source} source={source} {...props} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xl },
  titleRow: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
