import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import useFormatters from '../../hooks/useFormatters';
import { selectCurrentRates } from '../../store/rates';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';
import Sparkline from './Sparkline';

export default function RatesCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRate } = useFormatters();
  const { downRate, upRate } = useFocusedSelector(selectCurrentRates);

  function renderRate(direction, rate, color) {
    return (
      <View accessible style={styles.rate}>
        <View style={styles.label}>
          <Icon color={color} size={16} source={`arrow-${direction}`} />
          <Text style={{ color }} variant="labelLarge">
            {t(`home.rates.${direction}`)}
          </Text>
        </View>
        <Text
          style={styles.value}
          testID={`${direction}-rate`}
          variant="titleLarge">
          {formatRate(rate)}
        </Text>
      </View>
    );
  }

  return (
    <Panel isPadded>
      <View style={styles.rates}>
        {renderRate('down', downRate, colors.primary)}
        {renderRate('up', upRate, colors.tertiary)}
      </View>
      <Sparkline />
    </Panel>
  );
}

const styles = StyleSheet.create({
  rates: { flexDirection: 'row', gap: SPACING.medium },
  rate: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { fontVariant: ['tabular-nums'] },
});
