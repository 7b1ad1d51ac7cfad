import styled from 'styled-components/native';
import { AppText } from './AppText';

export const SectionLabel = styled(AppText).attrs({
  accessibilityRole: 'header',
  color: 'primary',
  variant: 'label',
})`
  margin: 8px 4px 0;
`;
