import styled from 'styled-components/native';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Indicator style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Indicator = styled.View`
  height: 100%;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
