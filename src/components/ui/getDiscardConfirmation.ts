import type { Localizer } from '@/i18n/localizer';

import type { Confirmation } from './ConfirmDialog';

export function getDiscardConfirmation({ t }: Localizer): Confirmation {
  return {
    title: t('common:discard.title'),
    message: t('common:discard.message'),
    confirmLabel: t('common:discard.confirm'),
    cancelLabel: t('common:discard.cancel'),
    isDestructive: true,
  };
}
