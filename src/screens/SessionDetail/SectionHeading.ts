import styled from 'styled-components/native';
import { Text } from '../../components/common/Text';

export const SectionHeading = styled(Text).attrs({ variant: 'heading', role: 'heading' })`
  margin-top: 8px;
`;
