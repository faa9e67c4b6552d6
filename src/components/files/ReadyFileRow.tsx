import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/PressableCard';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { MediaFile } from '@/domain/media/mediaFile';
import {
  formatMediaType,
  formatStudyIdentity,
  formatStudyWarning,
  getMediaType,
  type MediaType,
} from '@/helpers/files/mediaFileText';
import { joinDetails } from '@/helpers/joinDetails';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FileHeading } from './FileHeading';

const MEDIA_ICONS: Record<MediaType, LucideIcon> = { model: Box, volume: Layers, image: Image };

interface ReadyFileRowProps {
  mediaFile: MediaFile;
  onMenuPress: () => void;
}

export function ReadyFileRow({ mediaFile, onMenuPress }: ReadyFileRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, formatFileSize, formatDate } = localizer;
  const { isExpanded } = useWindowLayout();
  const { id, kind, displayName, sizeBytes, importedAt } = mediaFile;
  const warning = formatStudyWarning(localizer, mediaFile);
  const descriptions = [
    formatMediaType(localizer, mediaFile),
    formatStudyIdentity(localizer, mediaFile),
  ];
  const sizeAndDate = joinDetails([formatFileSize(sizeBytes), formatDate(importedAt)]);

  // The menu button is a sibling of the card, since screen readers do not reach a nested button.
  return (
    <View>
      <PressableCard
        onPress={() => router.navigate(kind === 'stl' ? `/models/${id}` : `/studies/${id}`)}
        className="flex-col items-stretch gap-2"
      >
        <FileHeading
          icon={MEDIA_ICONS[getMediaType(mediaFile)]}
          tone="primary"
          name={displayName}
          captions={isExpanded ? descriptions : [...descriptions, sizeAndDate]}
        >
          {isExpanded && (
            <View className="min-h-touch justify-center">
              <AppText variant="caption" color="textMuted">
                {sizeAndDate}
              </AppText>
            </View>
          )}
          <View className="w-6" />
        </FileHeading>
        {warning !== '' && <Banner tone="warning" message={warning} />}
      </PressableCard>
      <Button
        isIconOnly
        variant="plain"
        icon={Ellipsis}
        label={t('files:row.menu', { name: displayName })}
        onPress={onMenuPress}
        className="absolute right-1 top-3"
      />
    </View>
  );
}
