import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NonShrinkingView } from '@/components/viewer/NonShrinkingView';
import type { OrientationEditor } from '@/hooks/modelViewer/useOrientationEditor';
import { useLocalizer } from '@/i18n/useLocalizer';

interface OrientationPromptProps {
  editor: OrientationEditor;
  onClose: () => void;
}

export function OrientationPrompt({ editor, onClose }: OrientationPromptProps): ReactNode {
  const { t } = useLocalizer();

  function closePrompt(): void {
    editor.clearLandmarks();
    onClose();
  }

  return (
    <Card className="w-full max-w-md gap-2">
      <AppText role="heading" weight="semibold">
        {t('modelViewer:orientation.title')}
      </AppText>
      <NonShrinkingView aria-live="polite">
        <AppText color="textMuted">{t(`modelViewer:orientation.${editor.step}`)}</AppText>
      </NonShrinkingView>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('common:actions.cancel')}
          onPress={closePrompt}
          className="grow px-2"
        />
        <Button
          variant="outline"
          label={t('modelViewer:orientation.restart')}
          isDisabled={editor.step === 'firstMolar'}
          onPress={() => editor.clearLandmarks()}
          className="grow px-2"
        />
        <Button
          label={t('common:actions.save')}
          isDisabled={editor.step !== 'review'}
          isBusy={editor.isSaving}
          onPress={() => editor.saveOrientation(closePrompt)}
          className="grow px-2"
        />
      </View>
    </Card>
  );
}
