import type { ReactElement } from 'react';
import styled from 'styled-components/native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Fill = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
