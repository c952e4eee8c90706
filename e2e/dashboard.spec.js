import { expect, test } from './support/fixtures.js';

const ROOM = /^(Maple|Cedar|Willow|Aspen|Birch)/;

test('a phone’s first screen shows three rooms whole, and search finds any', async ({
  phone,
  school,
}) => {
  await phone.open('/', school.principal);
  await expect(phone.button(ROOM).nth(2)).toBeInViewport({ ratio: 1 });
  await phone.tap('Search rooms');
  await expect(phone.field('Search rooms')).toBeFocused();
  await phone.type('Search rooms', 'alvarez');
  await expect(phone.button(ROOM)).toHaveText([/^Maple/]);
  await phone.tap('Close search');
  await expect(phone.button(ROOM)).toHaveCount(5);
});

test('a dashboard figure opens the rooms behind it', async ({ page, phone, school }) => {
  await phone.open('/', school.principal);
  await phone.tap(/^Fidelity/);
  const sheet = phone.sheet('Fidelity (FOI)');
  await expect(sheet).toContainText(/CedarLow Fidelity.*MapleModerate.*WillowHigh.*AspenNo walk/);
  await phone.tap(/^Cedar/, sheet);
  await expect(page).toHaveURL(new RegExp(school.rooms.Cedar));
});

test('the periods keep to the program chosen on the dashboard', async ({ phone, school }) => {
  await phone.open('/', school.principal);
  await phone.choose('NM');
  await phone.tap(/^Children assessed/);
  await phone.tap(/^17 Validated/, phone.card('Winter'));
  await expect(phone.sheet('Validated').getByRole('group')).toHaveText([/^Cedar/, /^Maple/]);
  await phone.tap('Close');
  await phone.choose('All');
  await expect(phone.card('Winter')).toContainText('19Validated');
});
