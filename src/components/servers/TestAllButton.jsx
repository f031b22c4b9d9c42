import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ActionButton from '../ActionButton';
import IconAction from '../IconAction';

/** The narrowest header that fits the label in every language, at a font scale of 1. */
const MIN_WIDTH_FOR_LABEL = 375;

export default function TestAllButton({ isTesting, onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const Button =
    width / fontScale < MIN_WIDTH_FOR_LABEL ? IconAction : ActionButton;
  return (
    <Button
      icon={isTesting ? 'stop-circle-outline' : 'speedometer'}
      label={t(isTesting ? 'servers.stopTest' : 'servers.testAll')}
      onPress={onPress}
    />
  );
}
