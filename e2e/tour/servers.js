import { getButton, getField, getRow, goBack } from '../support/actions';
import { getTargetRow, openTargetAction } from '../support/serverActions';
import { expect } from '../support/test';
import { addSampleServers, GROUP_NAME, SUBSCRIPTION_NAME } from './sampleData';
import { closeSheet, visitSheet } from './sheets';

const SERVER_TITLE = 'Amsterdam 01';

async function tourGroup(context) {
  const { page, visitView } = context;
  const membersButton = getButton(page, `Members of ${GROUP_NAME}`);
  await visitSheet(context, 'group-members', membersButton);
  await openTargetAction(page, GROUP_NAME, 'Edit');
  const pickerButton = getButton(page, 'Choose members');
  await visitView('group-editor', pickerButton);
  await visitSheet(context, 'member-picker', pickerButton);
  await goBack(page);
}

async function tourServer(context) {
  const { page, visitView } = context;
  await openTargetAction(page, SERVER_TITLE, 'Share');
  await visitView('share', getButton(page, 'Copy link'));
  await closeSheet(page);
  await openTargetAction(page, SERVER_TITLE, 'Delete');
  await visitView('delete-server', getButton(page, 'Cancel'));
  await getButton(page, 'Cancel').click();

  await openTargetAction(page, SERVER_TITLE, 'Edit');
  await visitView('server-editor', getField(page, 'Port'));
  await visitSheet(context, 'protocol-picker', getRow(page, 'Protocol'));
  await getField(page, 'Port').fill('70000');
  await getButton(page, 'Save').click();
  await visitView('server-editor-error', page.getByText('Enter a port'));
  await goBack(page);
  await visitView('discard-changes', getButton(page, 'Discard'));
  await getButton(page, 'Discard').click();
}

async function tourSubscription({ page, testbed, visitView }) {
  await getButton(page, `Actions for ${SUBSCRIPTION_NAME}`).click();
  await visitView('subscription-actions', getButton(page, 'Edit'));
  await getButton(page, 'Edit').click();
  await visitView('subscription-editor', getField(page, 'Subscription URL'));
  await goBack(page);

  await testbed.serveFile('subscription', { status: 403 });
  await getButton(page, 'Refresh').click();
  await visitView('refresh-failed', getButton(page, 'Fetch directly'));
}

/** @param {import('.').TourContext} context */
export async function tourServers(context) {
  const { page, visitView } = context;
  await addSampleServers(context);
  await getButton(page, 'Test all').click();
  await expect(getTargetRow(page, SERVER_TITLE)).toContainText(/\d+ ms/);
  await visitView('servers', getButton(page, 'Test all'));
  await visitSheet(context, 'add', getButton(page, 'Add'));
  await tourGroup(context);
  await tourServer(context);
  await tourSubscription(context);
}
