import styled from 'styled-components/native';
import { Touchable } from './Touchable';

export const TouchableCard = styled(Touchable)`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 14px ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
