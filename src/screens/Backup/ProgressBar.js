import styled from 'styled-components/native';

const Track = styled.View`
  height: 8px;
  flex-direction: row;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.outline};
`;

const Indicator = styled.View`
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }) {
  const percent = Math.round(progress * 100);
  return (
    <Track
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Indicator style={{ width: `${percent}%` }} />
    </Track>
  );
}
