import styled from 'styled-components/native';

export function AppMark({ size = 76 }: { size?: number }) {
  return <Mark aria-hidden source={require('@/assets/images/mark.png')} $size={size} />;
}

const Mark = styled.Image<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 4}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;
