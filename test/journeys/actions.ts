import { SITE } from '../support/jobs';
import { licenseFile } from '../support/photos';

// What several journeys do in the app, step by step as a member would.

export const standingAt = ({ lat, lng } = SITE) => ({
  geolocation: { accuracy: 8, latitude: lat, longitude: lng },
  permissions: ['geolocation'],
});

async function dropPin(phone, label) {
  await phone.tap('Use my location');
  await phone.page.getByRole('img', { name: 'Pin' }).waitFor();
  await phone.page
    .getByRole('group', { name: `${label} map` })
    .click({ position: { x: 205, y: 110 } });
}

export async function choose(phone, label, search, option) {
  await phone.tap(new RegExp(`^${label}`));
  await phone.fill('Search', search);
  await phone.select(option);
}

export async function pickPhoto(phone, file?) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose from the gallery'),
  ]);
  await chooser.setFiles(file ?? (await licenseFile()));
}

export async function onboardContractor(phone, name, rate = '$25') {
  await phone.tap(/^I am a contractor/);
  await phone.fill('Full name', name);
  await phone.fill('Region', 'Los Angeles');
  await phone.fill('Hourly rate', rate);
  await phone.select('Access control');
  await dropPin(phone, 'Home area');
  await phone.tap('Apply to join');
  await phone.see('Pending review');
}

export async function fillCredential(
  phone,
  { expiry = '2029-06-16', number = 'G1234567', type = 'Unarmed guard' } = {},
) {
  await phone.tap('Add a credential');
  await phone.tap(/^License type/);
  await phone.select(type);
  await phone.fill('Issuing authority', 'California BSIS');
  await choose(phone, 'Issued in', 'calif', 'California (US-CA)');
  await phone.fill('License number', number);
  await phone.pickDate('Expiry date', expiry);
  await phone.tap('Add a photo');
  await pickPhoto(phone);
  await phone.see('Change the photo');
}

export async function beginJob(phone, { city = 'Los Angeles', rate = '30', title }) {
  await phone.tap('Post a job');
  await phone.fill('Title', title);
  await dropPin(phone, 'Site');
  await phone.fill('Address', '900 Main Street');
  await phone.fill('City', city);
  await phone.fill('Hourly rate', rate);
  await phone.fill('Role name', 'Door');
}

/** Keeps the button down until the app says that an alert exists. */
export async function holdDuress(phone) {
  await phone.button(/^Duress\. Hold/).hover();
  await phone.page.mouse.down();
  await phone.see(/^Alert (delivered|not sent yet)/);
  await phone.page.mouse.up();
}

export async function goOffline(phone) {
  await phone.page.context().setOffline(true);
  await phone.see('Offline');
}

export async function goOnline(phone) {
  await phone.page.context().setOffline(false);
  await phone.gone('Offline');
}

/** Waits until the phone has saved these words, then starts the app again with no server. */
export async function restartUnreachable(phone, cordon, saved) {
  const { page } = phone;
  while (!JSON.stringify(await page.context().storageState({ indexedDB: true })).includes(saved)) {
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  await page.route(`${cordon.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}
