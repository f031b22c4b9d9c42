import {
  connectTunnel,
  getButton,
  getField,
  getRow,
  goBack,
  openTab,
} from '../support/actions';
import { addSampleRules, addSampleServers, SERVER_NAMES } from './sampleData';
import { visitSheet } from './sheets';

const CONFIG_TEXT = `[Proxy Group]
Video = select, ${SERVER_NAMES['shadowsocks-2022']}, DIRECT
Work = fallback, ${SERVER_NAMES.trojan}, Europe

[Rule]
GEOSITE,netflix,Video
DOMAIN-SUFFIX,example.com,Work
DOMAIN-KEYWORD,tracker,REJECT
IP-CIDR,10.8.0.0/16,DIRECT
FINAL,PROXY`;

/** @param {import('.').TourContext} context */
export async function tourRules(context) {
  const { page, visitView } = context;
  await addSampleServers(context);
  await connectTunnel(page);
  await addSampleRules(context);
  await visitView('rules', getRow(page, 'Germany'));
  await visitSheet(context, 'country-picker', getRow(page, 'Germany'));
  await visitSheet(context, 'resolver-picker', getRow(page, 'Resolver'));
  const menuButton = getButton(page, 'Options for github.com');
  await visitSheet(context, 'rule-actions', menuButton);

  await getButton(page, 'Add rule').click();
  await visitView('rule-editor', getField(page, 'Site'));
  await visitSheet(context, 'match-type-picker', getRow(page, 'Match by'));
  await goBack(page);

  await getButton(page, 'Services').click();
  await visitView('services', getRow(page, 'Netflix'));
  await visitSheet(context, 'service', getRow(page, 'Netflix'));
  await goBack(page);

  await getButton(page, 'Where does this go?').click();
  await getField(page, 'Site, link or IP address').fill('www.netflix.com');
  await getButton(page, 'Check').click();
  await visitView('route-check', getButton(page, 'Change where it goes'));
}

/** @param {import('.').TourContext} context */
export async function tourRuleConfig(context) {
  const { page, visitView } = context;
  await addSampleServers(context);
  await openTab(page, 'Rules');
  await getButton(page, 'Advanced').click();
  const urlButton = getButton(page, 'Load from a URL');
  await visitView('config-empty', urlButton);
  await visitSheet(context, 'config-url', urlButton);

  await getButton(page, 'Write or paste a config').click();
  const editor = getField(page, 'Config text');
  await editor.fill(CONFIG_TEXT.replace('KEYWORD', 'KEYWROD'));
  await visitView('config-editor', getRow(page, '1 error'));
  await visitSheet(context, 'config-problems', getRow(page, '1 error'));
  await getButton(page, 'More options').click();
  await visitView('config-actions', getRow(page, 'Find a line'));
  await getRow(page, 'Find a line').click();
  await page.getByRole('searchbox').fill('domain');
  await visitView('config-find', getRow(page, 'Line 7'));
  await getRow(page, 'Line 7').click();

  await editor.fill(CONFIG_TEXT);
  await getButton(page, 'Save').click();
  await visitView('config', getRow(page, 'Video'));
}
