import { getButton, getRow, openTab } from '../support/actions';
import { getSessionRows } from '../support/ruleActions';
import {
  addSampleRules,
  addSampleServers,
  sendSampleTraffic,
} from './sampleData';
import { closeSheet, visitSheet } from './sheets';

/** @param {import('.').TourContext} context */
export async function tourHomeAndData(context) {
  const { page, visitView } = context;
  await addSampleServers(context);
  await addSampleRules(context);
  await sendSampleTraffic(context);
  await visitView('home', page.getByText('Exit IP · Netherlands'));

  await openTab(page, 'Data');
  const sessionRow = getSessionRows(page, 'en.wikipedia.org');
  await visitView('data', sessionRow);
  await sessionRow.click();
  const pickerRow = getRow(page, 'Always proxy through…');
  await visitView('connection', pickerRow);
  await visitSheet(context, 'target-picker', pickerRow);
  await closeSheet(page);
  await getButton(page, 'Clear the list').click();
  await visitView('clear-connections', getButton(page, 'Clear'));
}
