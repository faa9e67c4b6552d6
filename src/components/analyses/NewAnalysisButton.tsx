import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { ButtonComponent } from '@/components/ui/RoundButton';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MethodMenu } from './MethodMenu';

interface NewAnalysisButtonProps {
  patientId: string;
  component?: ButtonComponent;
}

export function NewAnalysisButton({
  patientId,
  component: Component = Button,
}: NewAnalysisButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Component icon={Plus} label={t('analyses:new')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MethodMenu
          title={t('analyses:new')}
          onSelect={(type) =>
            router.navigate({ pathname: '/analyses/new', params: { type, patientId } })
          }
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
