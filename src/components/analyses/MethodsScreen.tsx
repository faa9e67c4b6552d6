import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DashedRule } from '@/components/ui/DashedRule';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { ANALYSIS_TYPES, type AnalysisType } from '@/helpers/analyses/analysisMethods';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MethodHeading } from './MethodHeading';
import { PageScrollView } from './PageScrollView';

const TOPICS = ['formula', 'norm', 'source'] as const;

function Paragraph({ text }: { text: string }): ReactNode {
  const isEquation = text.includes(' = ');
  return (
    <View className={clsx(isEquation && 'rounded-control bg-fill px-3 py-2')}>
      <AppText selectable weight={isEquation ? 'medium' : 'regular'}>
        {text}
      </AppText>
    </View>
  );
}

function MethodCard({ type }: { type: AnalysisType }): ReactNode {
  const { t } = useLocalizer();
  const { isWide } = useWindowLayout();
  return (
    <Card className="gap-3">
      <MethodHeading type={type} />
      {TOPICS.map((topic) => (
        <Fragment key={topic}>
          <DashedRule />
          <View className={clsx('gap-1', isWide && 'flex-row')}>
            <AppText weight="semibold" color="primary" className="w-32">
              {t(`methods:headings.${topic}`)}
            </AppText>
            <View className={clsx('gap-2', isWide && 'flex-1')}>
              {t(`methods:${type}.${topic}`)
                .split('\n')
                .map((paragraph) => (
                  <Paragraph key={paragraph} text={paragraph} />
                ))}
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

export function MethodsScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen>
      <TitleBar title={t('methods:title')} onBackPress={navigateBack} />
      <PageScrollView>
        {ANALYSIS_TYPES.map((type) => (
          <MethodCard key={type} type={type} />
        ))}
        <Banner message={t('methods:rounding')} />
      </PageScrollView>
    </Screen>
  );
}
