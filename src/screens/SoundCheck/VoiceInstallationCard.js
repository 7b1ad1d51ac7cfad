import Download from 'lucide-react-native/icons/download';
import Plane from 'lucide-react-native/icons/plane';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { ActionCard } from '../../components/ActionCard';
import { AppText } from '../../components/AppText';
import { InlineNotice } from '../../components/InlineNotice';
import { Fill, Row } from '../../components/Flex';
import { strings } from '../../i18n/strings';

const StepNumber = styled.View`
  width: 32px;
  height: 32px;
  justify-content: center;
  margin: 0 4px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

export function VoiceInstallationCard() {
  const labels = strings.soundCheck.installation;
  const steps = Platform.OS === 'ios' ? labels.iosSteps : labels.androidSteps;

  return (
    <ActionCard Icon={Download} title={labels.title} subtitle={labels.subtitle}>
      {steps.map((step, index) => (
        <Row accessible key={step} $gap={12}>
          <StepNumber>
            <AppText variant="label" color="primary" align="center">
              {index + 1}
            </AppText>
          </StepNumber>
          <Fill>
            <AppText>{step}</AppText>
          </Fill>
        </Row>
      ))}
      <InlineNotice Icon={Plane} text={labels.flightModeAdvice} />
    </ActionCard>
  );
}
