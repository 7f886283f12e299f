import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createRiders } from '@shuttle/dev/testing/people';
import { createRouteRequest } from '@shuttle/domain/contract/requests';
import { execa } from 'execa';
import { NETWORK_ERROR, test } from './support/browser-test';
import {
  chooseDays,
  expectScreen,
  expectText,
  getButton,
  getTimetableRows,
  searchJourney,
  tapButton,
} from './support/user-actions';

function requestJourney(rider, index) {
  const journey = {
    origin_lat: -30.1 + index / 2000,
    origin_lng: -51.1,
    dest_lat: -30.05,
    dest_lng: -51.1,
  };
  return rider.call(createRouteRequest, {
    body: { ...journey, id: randomUUID(), arrive_by: '08:30', weekdays: [1, 2, 3, 4, 5] },
  });
}

async function fillRequestForm({ server, rider, openApp }) {
  await server.runAsOperator(
    `insert into place (address, lat, lng) values ('Rua do Lago, 5', -30.1, -51.1), ('Torre Norte', -30.05, -51.1)`,
  );
  const page = await openApp(rider);
  await searchJourney(page, 'lago', 'torre');
  await tapButton(page, 'Request this route');
  await page.getByRole('textbox', { name: 'Arrive by' }).fill('8h30');
  await page.getByRole('textbox', { name: 'Note' }).fill('I carry a folding bike');
  return page;
}

test('a request becomes a route, and then a ticket', async ({
  server,
  rider,
  openApp,
}, testInfo) => {
  await Promise.all((await createRiders(server, 5)).map(requestJourney));
  const page = await fillRequestForm({ server, rider, openApp });
  await chooseDays(page, ['Tue', 'Thu']);
  await tapButton(page, 'Send request');
  await expectText(page, '5 others asked for a similar journey');

  const env = { DATABASE_URL: server.settings.DATABASE_URL };
  await execa({
    env,
  })`npm run ops -- plan-routes --vans 1 --html ${testInfo.outputPath('plan.html')}`;
  await server.runAsOperator(`
    update proposal_stop set name = 'Lake stop ' || seq;
    update proposal set name = 'Lake Line', status = 'planned'`);
  await expectText(page, 'Planned');
  await server.runAsOperator('select ops.open_proposal(id, 30) from proposal');

  for (const name of ['Back', 'Back', /^Inbox/, /Your route is open/]) await tapButton(page, name);
  await expectScreen(page, 'Lake Line');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Tue', 'Thu']);
  await tapButton(page, 'Reserve');
  await expectScreen(page, 'My Trips');
  await getTimetableRows(page).first().click();
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('a sixth request is accepted once another is withdrawn', async ({
  server,
  rider,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  for (let index = 0; index < 5; index++) await requestJourney(rider, index);
  const page = await fillRequestForm({ server, rider, openApp });
  await tapButton(page, 'Send request');
  await expectText(page, 'You already have 5 open requests');

  await getButton(page, /^Withdraw/)
    .first()
    .click();
  await expect(getButton(page, /^Withdraw/)).toHaveCount(4);
  await tapButton(page, 'Send request');

  await expectText(page, 'Request sent');
});

test('keeps a typed note after leaving the screen', async ({ server, rider, openApp }) => {
  const page = await fillRequestForm({ server, rider, openApp });

  await tapButton(page, 'Back');
  await tapButton(page, 'Request this route');

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('I carry a folding bike');
});
