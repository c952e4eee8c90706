import { expect, test } from './support/fixtures.js';

test('a reload keeps a room’s tab and the Behavior list', async ({ page, phone, school }) => {
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.tab('Observations');
  await expect(page).toHaveURL(/tab=Observations/);
  await page.reload();
  await expect(phone.heading('No observations yet')).toBeVisible();

  await phone.open('/behavior');
  await phone.choose('Incidents');
  await expect(page).toHaveURL(/list=Incidents/);
  await page.reload();
  await expect(phone.heading('No incidents')).toBeVisible();
});

test('the browser’s Back stays in the app after a tap on the side rail', async ({
  page,
  phone,
  school,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await phone.open('/', school.principal);
  await phone.tap(/^Maple/);
  await phone.tap(/^Mateo Ruiz/, phone.group('Below 50'));
  await phone.tab('Behavior');
  await expect(page).toHaveURL(/\/behavior$/);
  await page.goBack();
  await expect(phone.heading('Dashboard')).toBeVisible();
});

test('a screen whose script didn’t arrive says so, and opens on Retry', async ({
  page,
  phone,
  school,
}) => {
  await page.route(/innerScreens/, (route) => route.abort());
  const refused = () =>
    page.waitForEvent('requestfailed', (request) => request.url().includes('innerScreens'));
  await Promise.all([refused(), phone.open('/', school.principal)]);
  await Promise.all([refused(), phone.tap(/^Maple/)]);
  await expect(phone.heading('This couldn’t be loaded')).toBeVisible();
  await page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.card('Growth')).toContainText('+11.5%');
});
