import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { computePainChartGeometry } from '../../domain/painChartGeometry';
import { summarizePainReadings } from '../../domain/painReadings';
import { strings } from '../../i18n/strings';
import { PainPlot } from './PainPlot';
import { TimeAxis } from './TimeAxis';

export const PLOT_HEIGHT = 143;

const { chart } = strings.usageLog.ar;

const PlotArea = styled.View`
  height: ${PLOT_HEIGHT}px;
`;

/** `readings` must not be empty. The height is reserved before the width is known. */
export function PainChart({ readings, range, now }) {
  const [width, setWidth] = useState(null);
  const size = { width, height: PLOT_HEIGHT };
  const geometry = width
    ? computePainChartGeometry({ readings, range, now, ...size })
    : null;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={chart.formatSummary(
        chart.ranges[range],
        summarizePainReadings(readings),
      )}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <PlotArea>
        {geometry && <PainPlot geometry={geometry} {...size} />}
      </PlotArea>
      <TimeAxis timeLabels={geometry?.timeLabels ?? []} range={range} />
    </View>
  );
}
