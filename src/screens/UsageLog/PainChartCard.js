import { useState } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EnglishLine } from '../../components/EnglishLine';
import { Column, Fill, Row } from '../../components/Flex';
import {
  PAIN_RANGES,
  selectDefaultRange,
  summarizePainReadings,
} from '../../domain/painReadings';
import { strings } from '../../i18n/strings';
import { PainChart, PLOT_HEIGHT } from './PainChart';

const { formatLatestReadings } = strings.usageLog;
const ar = strings.usageLog.ar.chart;
const en = strings.usageLog.en.chart;

const RANGE_OPTIONS = PAIN_RANGES.map(range => ({
  value: range,
  label: ar.ranges[range],
  labelEn: en.ranges[range],
}));

const Container = styled(Card)`
  gap: 8px;
  padding: 12px;
`;

const Title = styled(Fill)`
  margin-start: 4px;
`;

const Placeholder = styled.View`
  min-height: ${PLOT_HEIGHT}px;
  justify-content: center;
`;

/** States the order in words, because an English reader expects time to run left to right. */
function LatestReadings({ readings, now }) {
  const summary = summarizePainReadings(readings);
  return (
    <Column>
      <AppText variant="caption" isBold align="center">
        {formatLatestReadings(summary, now, 'ar')}
      </AppText>
      <EnglishLine color="onSurface" align="center">
        {formatLatestReadings(summary, now, 'en')}
      </EnglishLine>
    </Column>
  );
}

export function PainChartCard({ painReadings, now }) {
  const [range, setRange] = useState(selectDefaultRange(painReadings));
  const readings = painReadings[range];

  return (
    <Container testID="pain-chart">
      <Row>
        <Title>
          <AppText accessibilityRole="header" variant="title">
            {ar.title}
          </AppText>
          <EnglishLine>{en.title}</EnglishLine>
        </Title>
        <ChipGroup
          layout="inline"
          label={ar.rangeGroup}
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      </Row>
      {readings.length > 0 ? (
        <>
          <LatestReadings readings={readings} now={now} />
          <PainChart readings={readings} range={range} now={now} />
        </>
      ) : (
        <Placeholder>
          <AppText align="center">{ar.formatEmpty(ar.ranges[range])}</AppText>
          <EnglishLine align="center">
            {en.formatEmpty(en.ranges[range])}
          </EnglishLine>
        </Placeholder>
      )}
    </Container>
  );
}
