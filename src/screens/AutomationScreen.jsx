import { useTranslation } from 'react-i18next';
import NoticeCard from '../components/NoticeCard';
import Panel from '../components/Panel';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import SwitchRow from '../components/SwitchRow';
import { CONTROL_COMMANDS, formatControlLink } from '../formats/appLinks';
import useDevice from '../hooks/useDevice';
import useRunThunk from '../hooks/useRunThunk';
import useSetting from '../hooks/useSetting';
import { copyText } from '../store/clipboard';
import { AppError } from '../utils/AppError';

const COMMAND_ICONS = {
  start: 'play',
  stop: 'stop',
  toggle: 'toggle-switch-outline',
};

export default function AutomationScreen() {
  const { t } = useTranslation();
  const { tunnel } = useDevice();
  const runThunk = useRunThunk();
  const [isEnabled, setIsEnabled] = useSetting('automationEnabled');
  const [controlKey] = useSetting('controlKey');

  async function pinShortcut(command) {
    if (!(await tunnel.pinShortcut(command))) {
      throw new AppError('settings.automation.pinUnsupported');
    }
  }

  return (
    <Screen title={t('settings.automation.title')}>
      <ScrollContent>
        <Panel>
          <SwitchRow
            icon="robot-outline"
            onChange={setIsEnabled}
            subtitle={t('settings.automation.allowHint')}
            title={t('settings.automation.allow')}
            value={isEnabled}
          />
        </Panel>

        <SectionTitle title={t('settings.automation.shortcuts')} />
        <Panel>
          {CONTROL_COMMANDS.map(command => (
            <Row
              key={command}
              icon={COMMAND_ICONS[command]}
              onPress={() => runThunk(() => pinShortcut(command))}
              title={t(`settings.automation.pin.${command}`)}
            />
          ))}
        </Panel>
        <NoticeCard message={t('settings.automation.tileHint')} />

        <SectionTitle title={t('settings.automation.links')} />
        <Panel>
          {CONTROL_COMMANDS.map(command => (
            <Row
              key={command}
              icon="content-copy"
              onPress={() =>
                runThunk(copyText(formatControlLink(command, controlKey)))
              }
              title={t(`settings.automation.copy.${command}`)}
            />
          ))}
        </Panel>
        <NoticeCard
          icon="key-outline"
          message={t('settings.automation.linksHint')}
        />
      </ScrollContent>
    </Screen>
  );
}
