import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { chooseStride } from '@/domain/volume/chooseStride';
import { listStudyNotices, type StudyNotice } from '@/helpers/studies/studyText';
import type { Study } from '@/hooks/dicomViewer/seriesQueries';
import type { RequestDiscard } from '@/hooks/measurements/useDraftGuard';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import type { SceneLoadStore } from '@/stores/sceneLoadStore';

import { FlipButton } from './FlipButton';

interface StudyNoticesProps {
  study: Study;
  loadStore: SceneLoadStore;
  requestDiscard?: RequestDiscard;
}

/** A dismissed banner returns when the study is opened again. */
export function StudyNotices({ study, loadStore, requestDiscard }: StudyNoticesProps): ReactNode {
  const localizer = useLocalizer();
  const { totalMemoryBytes } = useDependencies();
  const maxTextureSide = useStore(loadStore, (state) => state.maxTextureSide);
  const [dismissedNames, setDismissedNames] = useState<StudyNotice['name'][]>([]);
  const { series } = study;
  const stride = useMemo(
    () => chooseStride(series, { totalMemoryBytes, maxTextureSide }),
    [series, totalMemoryBytes, maxTextureSide],
  );
  const notices = listStudyNotices(localizer, series, stride).filter(
    ({ name }) => !dismissedNames.includes(name),
  );
  if (notices.length === 0) return null;

  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      className="mb-2 max-h-[40%] grow-0"
      contentContainerClassName="gap-1"
    >
      {notices.map(({ name, message }) => (
        <Banner
          key={name}
          tone={name === 'downsampled' ? 'neutral' : 'warning'}
          message={message}
          className="py-1 pr-0"
        >
          {name === 'unknownDirection' && (
            <FlipButton study={study} requestDiscard={requestDiscard} />
          )}
          <Button
            isIconOnly
            variant="plain"
            icon={X}
            label={localizer.t('dicomViewer:dismissNotice')}
            onPress={() => setDismissedNames([...dismissedNames, name])}
            className="-my-1 -ml-2"
          />
        </Banner>
      ))}
    </ScrollView>
  );
}
