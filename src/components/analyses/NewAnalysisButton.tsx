import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/i18n/useLocalizer';

import { MethodMenu } from './MethodMenu';

interface NewAnalysisButtonProps {
  patientId: string;
  className?: string;
}

export function NewAnalysisButton({ patientId, className }: NewAnalysisButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Button
        icon={Plus}
        label={t('analyses:new')}
        onPress={() => setIsMenuOpen(true)}
        className={className}
      />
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
