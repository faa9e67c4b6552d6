import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { ANALYSIS_TYPES } from '@/helpers/analyses/analysisMethods';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MethodHeading } from './MethodHeading';
import { MethodTopics } from './MethodTopics';
import { PageScrollView } from './PageScrollView';

export function MethodsScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen>
      <TitleBar title={t('methods:title')} onBackPress={navigateBack} />
      <PageScrollView contentKind="prose">
        {ANALYSIS_TYPES.map((type) => (
          <Card key={type} className="gap-3">
            <MethodHeading type={type} />
            <MethodTopics type={type} topics={['formula', 'norm', 'source']} textVariant="body" />
          </Card>
        ))}
        <Banner message={t('methods:rounding')} />
      </PageScrollView>
    </Screen>
  );
}
