import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface ReadFailureNoticeProps {
  /** What could not be read, in the player's words: "notes". */
  subject: string;
  onRetry: () => void;
}

export function ReadFailureNotice({ subject, onRetry }: ReadFailureNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      message={`The ${subject} couldn’t be read.`}
      action={<Button label="Try again" variant="plain" isCompact onPress={onRetry} />}
    />
  );
}
