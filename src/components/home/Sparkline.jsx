import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { RATE_HISTORY_MS } from '../../store/rates';

const HEIGHT = 56;
const STROKE_WIDTH = 2;
const BASELINE = HEIGHT - STROKE_WIDTH;
/** Bytes per second. Keeps idle traffic from filling the chart. */
const MIN_SCALE = 10_000;

/** The last minute of rates: download as an area, upload as a dashed line. */
export default function Sparkline() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const samples = useFocusedSelector(state => state.rates);
  const [width, setWidth] = useState(0);

  const scale = Math.max(
    MIN_SCALE,
    ...samples.flatMap(({ upRate, downRate }) => [upRate, downRate]),
  );
  const getX = ({ sampledAt }) =>
    width * (1 - (samples.at(-1).sampledAt - sampledAt) / RATE_HISTORY_MS);
  const getY = rate => BASELINE - (rate / scale) * (BASELINE - STROKE_WIDTH);
  const getPoints = rateKey =>
    samples.map(sample => `${getX(sample)},${getY(sample[rateKey])}`).join(' ');
  const lineProps = {
    fill: 'none',
    strokeLinejoin: 'round',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      aria-label={t('home.rates.history')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      role="img"
      style={styles.chart}>
      <Svg height={HEIGHT} width={width}>
        <Line
          stroke={colors.outlineVariant}
          x1={0}
          x2={width}
          y1={BASELINE}
          y2={BASELINE}
        />
        {samples.length > 1 && (
          <>
            <Polygon
              fill={colors.primary}
              fillOpacity={0.16}
              points={`${getX(samples[0])},${BASELINE} ${getPoints('downRate')} ${width},${BASELINE}`}
            />
            <Polyline
              points={getPoints('downRate')}
              stroke={colors.primary}
              {...lineProps}
            />
            <Polyline
              points={getPoints('upRate')}
              stroke={colors.tertiary}
              strokeDasharray="4 4"
              {...lineProps}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
