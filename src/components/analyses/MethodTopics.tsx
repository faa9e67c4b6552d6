import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DashedRule } from '@/components/ui/DashedRule';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { AnalysisType } from '@/helpers/analyses/analysisMethods';
import { useLocalizer } from '@/i18n/useLocalizer';

interface MethodTopicsProps {
  type: AnalysisType;
  topics: ('formula' | 'norm' | 'source')[];
  textVariant: 'body' | 'caption';
}

/** The method's reference texts, each below a dashed divider. */
export function MethodTopics({ type, topics, textVariant }: MethodTopicsProps): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();

  function renderParagraph(text: string): ReactNode {
    const isEquation = text.includes(' = ');
    return (
      <View key={text} className={clsx(isEquation && 'rounded-control bg-fill px-3 py-2')}>
        <AppText selectable variant={textVariant} weight={isEquation ? 'medium' : 'regular'}>
          {text}
        </AppText>
      </View>
    );
  }

  return topics.map((topic) => (
    <Fragment key={topic}>
      <DashedRule />
      <View className={clsx('gap-1', isWide && 'flex-row')}>
        <AppText variant={textVariant} weight="semibold" color="primary" className="min-w-28">
          {t(`methods:headings.${topic}`)}
        </AppText>
        <View className={clsx('gap-2', isWide && 'flex-1')}>
          {t(`methods:${type}.${topic}`).split('\n').map(renderParagraph)}
        </View>
      </View>
    </Fragment>
  ));
}
