import FilePlus from 'lucide-react-native/icons/file-plus';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { ButtonComponent } from '@/components/ui/RoundButton';
import { useFileImport } from '@/hooks/files/useFileImport';
import { useLocalizer } from '@/i18n/useLocalizer';

import { IdentityComparison } from './IdentityComparison';

interface ImportFileButtonProps {
  patientId: string;
  component?: ButtonComponent;
  className?: string;
}

export function ImportFileButton({
  patientId,
  component: Component = Button,
  className,
}: ImportFileButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const startImport = useFileImport(patientId, (patient, details) => (
    <IdentityComparison patient={patient} details={details} />
  ));

  const menuItems: MenuItem[] = [
    {
      label: t('files:import.files'),
      description: t('files:import.filesDescription'),
      icon: Files,
      onPress: () => startImport('file'),
    },
    {
      label: t('files:import.directory'),
      description: t('files:import.directoryDescription'),
      icon: FolderOpen,
      onPress: () => startImport('directory'),
    },
  ];

  return (
    <>
      <Component
        variant="soft"
        icon={FilePlus}
        label={t('files:import.action')}
        onPress={() => setIsMenuOpen(true)}
        className={className}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('files:import.action')}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
