import { getButton } from '../support/actions';

/** Taps the backdrop of the topmost sheet. */
export async function closeSheet(page) {
  await getButton(page, 'Close')
    .last()
    .click({ position: { x: 8, y: 8 } });
}

/** Visits the sheet that a tap on `trigger` opens, and closes it. */
export async function visitSheet({ page, visitView }, viewName, trigger) {
  await trigger.click();
  await visitView(viewName, page.getByRole('dialog').last());
  await closeSheet(page);
}
