import type { ReactNode } from 'react';

import { AppText } from './AppText';

/** A longer title, which holds the name of a patient or a file, is set one size smaller. */
const MAX_SHORT_TITLE_LENGTH = 50;

export function DialogTitle({
  title,
  className,
}: {
  title: string;
  className?: string;
}): ReactNode {
  return (
    <AppText
      role="heading"
      variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'body' : 'heading'}
      weight="semibold"
      className={className}
    >
      {title}
    </AppText>
  );
}
