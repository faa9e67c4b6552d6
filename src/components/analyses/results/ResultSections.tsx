import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { ValueRow } from '@/components/ui/ValueRow';
import type { ResultSection } from '@/helpers/analyses/resultSection';

import { NormGauge } from './NormGauge';
import { QuantityText } from './QuantityText';
import { ResultTableView } from './ResultTableView';
import { ResultTiles } from './ResultTiles';
import { VerdictBadge } from './VerdictBadge';

function SectionCard({
  section,
  className,
}: {
  section: ResultSection;
  className: string;
}): ReactNode {
  const { isWide, isTextEnlarged } = useWindowLayout();
  const canPairTables = isWide && !isTextEnlarged;
  const { title, verdict, figure, gauge, tiles, rows, tables, note } = section;
  return (
    <Card role="group" aria-label={title} className={clsx('gap-1.5', className)}>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText role="heading" weight="semibold" color="textMuted" className="shrink">
          {title}
        </AppText>
        {verdict && <VerdictBadge {...verdict} />}
      </View>
      {figure && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <QuantityText quantity={figure} size="large" />
          <AppText variant="caption" color="textMuted">
            {figure.caption}
          </AppText>
        </View>
      )}
      {gauge && <NormGauge gauge={gauge} tone={verdict?.tone} />}
      {tiles && <ResultTiles tiles={tiles} />}
      {rows && (
        <View className="-mb-2.5">
          {rows.map((row, index) => (
            <ValueRow key={index} {...row} />
          ))}
        </View>
      )}
      {tables && (
        <View className={clsx('-mx-2 gap-4', canPairTables && 'flex-row flex-wrap')}>
          {tables.map((table, index) => (
            <View key={index} className={clsx(canPairTables && 'w-2/5 min-w-80 grow')}>
              <ResultTableView {...table} />
            </View>
          ))}
        </View>
      )}
      {note !== undefined && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

interface ResultSectionsProps {
  sections: ResultSection[];
  /** Stacks the cards and stretches them to the height of the chart that they are beside. */
  isBesideChart?: boolean;
}

export function ResultSections({ sections, isBesideChart }: ResultSectionsProps): ReactNode {
  const { isWide } = useWindowLayout();
  if (sections.length === 0) return null;

  function getCardClassName({ tables }: ResultSection): string {
    if (isBesideChart) return 'grow';
    return isWide && !tables ? 'w-2/5 min-w-72 grow' : 'w-full';
  }

  return (
    <View className={clsx('gap-3', isBesideChart ? 'grow' : 'flex-row flex-wrap')}>
      {sections.map((section) => (
        <SectionCard key={section.title} section={section} className={getCardClassName(section)} />
      ))}
    </View>
  );
}
