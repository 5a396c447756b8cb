import { screen, waitFor } from '@testing-library/react-native';
import { createCompanionLink, createUser } from '../support/fixtures';
import {
  createSignedInPhone,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  pressControl,
  setSliderValue,
} from '../support/renderApp';

jest.useFakeTimers();

const learner = createUser();
const companion = createUser({ role: 'companion', displayName: 'Test Companion' });
const link = createCompanionLink(learner, companion);

async function openSettings({ user = learner, links = [link] } = {}) {
  const phone = await createSignedInPhone({ user });
  phone.api.setReply('GET /companion-links', links);
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

it('plays the sample at the chosen voice speed', async () => {
  const phone = await openSettings();

  await setSliderValue('Voice speed', 85);
  await pressButton('Play a sample');

  await waitFor(() => expect(phone.speech.utterances).toMatchObject([{ rate: 0.85 }]));
});

it('keeps the settings after a restart', async () => {
  const phone = await openSettings();
  await setSliderValue('Voice speed', 110);
  await pressControl('switch', 'Basics reminder');

  await restartApp(phone);
  await pressButton('Settings');

  expect(await screen.findByText('10% faster')).toBeVisible();
  expect(screen.getByLabelText('Basics reminder')).not.toBeChecked();
});

it("shows the learner's new code and no companion after the link is removed", async () => {
  const phone = await openSettings();
  await pressButton('Remove Test Companion');
  phone.api.setReply(`DELETE /companion-links/${link.id}`);
  phone.api.setReply('GET /companion-links', []);
  phone.api.setReply('GET /me', { ...learner, linkCode: 'W9RT3C' });

  await pressButton('Remove link');

  expect(await screen.findByText('W9RT3C')).toBeVisible();
  expect(await screen.findByText(/No one yet/)).toBeVisible();
});

it('lists a learner after the companion enters their code', async () => {
  const phone = await openSettings({ user: companion, links: [] });
  await pressButton('Link with a learner');
  phone.api.setReply('POST /companion-links', link);
  phone.api.setReply('GET /companion-links', [link]);

  await fillField("Learner's link code", learner.linkCode);
  await pressButton('Link');

  expect(await screen.findByText('Test Learner')).toBeVisible();
});

it('lets a learner who became a reviewer remove an earlier link', async () => {
  await openSettings({ user: { ...learner, role: 'reviewer' } });

  expect(await screen.findByRole('button', { name: 'Remove Test Companion' })).toBeEnabled();
});

it.each([
  ['Safety notice', 'Always drive accompanied'],
  ['Data credits', /OpenStreetMap contributors/],
])('opens %s', async (rowName, expectedText) => {
  await openSettings();

  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeVisible();
});
