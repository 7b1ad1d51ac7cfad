import AudioLines from 'lucide-react-native/icons/audio-lines';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Fragment } from 'react';
import styled from 'styled-components/native';
import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { CarerFrame } from '../../components/CarerFrame';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { strings } from '../../i18n/strings';
import { CreditRow } from './CreditRow';
import { Tag } from './Tag';

const NOTICES = [
  { name: 'medical', Icon: Stethoscope, tone: 'warning' },
  { name: 'callBell', Icon: BellRing, tone: 'warning' },
  { name: 'privacy', Icon: ShieldCheck },
  { name: 'voice', Icon: AudioLines },
  { name: 'language', Icon: Languages },
];

const Heading = styled.View`
  align-items: center;
  gap: 8px;
  padding: 12px 0 4px;
`;

const AppIcon = styled.Image`
  width: 88px;
  height: 88px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: 20px;
`;

export function AboutScreen() {
  const labels = strings.about;

  return (
    <CarerFrame title={labels.title}>
      <Heading>
        <AppIcon source={require('../../assets/appIcon.png')} />
        <AppText isBold size={28} align="center">
          {strings.common.appName}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {labels.tagline}
        </AppText>
        <Tag text={labels.formatVersion(appConfig.expo.version)} />
      </Heading>

      <SectionLabel>{labels.noticesLabel}</SectionLabel>
      <Card>
        {NOTICES.map(({ name, Icon, tone }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow Icon={Icon} tone={tone} {...labels.notices[name]} />
          </Fragment>
        ))}
      </Card>

      <SectionLabel>{labels.creditsLabel}</SectionLabel>
      <Card>
        {labels.credits.map((credit, index) => (
          <Fragment key={credit.source}>
            {index > 0 && <Divider />}
            <CreditRow {...credit} />
          </Fragment>
        ))}
      </Card>
    </CarerFrame>
  );
}
