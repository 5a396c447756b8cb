import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { CORK, createCompanionLink, createUser } from '../support/fixtures';
import { createSignedInPhone, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

async function chooseRole(roleName: RegExp) {
  const phone = await createSignedInPhone({ user: createUser({ role: null, townId: null, town: null }) });
  phone.api.setReply('GET /towns', [CORK]);
  await renderApp(phone);
  await pressControl('radio', roleName);
  await pressButton('Continue');
  return phone;
}

it("shares a learner's own code", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { user } = await chooseRole(/^Learner/);

  await pressButton('Share code');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(user.linkCode) });
});

it('asks a new learner for a town before Home', async () => {
  const phone = await chooseRole(/^Learner/);
  await screen.findByText(phone.user.linkCode);
  phone.api.setReply('PATCH /me', { ...phone.user, role: 'learner', townId: CORK.id, town: CORK });

  await pressButton('Continue');
  await pressButton(/Cork/);

  expect(await screen.findByText('Change town')).toBeVisible();
});

it('links a companion with a code in any case and spacing', async () => {
  const phone = await chooseRole(/^Companion/);
  phone.api.setReply('POST /companion-links', createCompanionLink(createUser(), phone.user));

  await fillField("Learner's link code", ' k7m 4px');
  await pressButton('Link');
  await screen.findByText('Choose your town');

  expect(phone.api.getRequests('POST /companion-links')).toMatchObject([{ body: { linkCode: 'K7M4PX' } }]);
});

it('explains a code that matches no learner', async () => {
  const phone = await chooseRole(/^Companion/);
  phone.api.setReply('POST /companion-links', createErrorReply(404, 'invalid_link_code'));

  await fillField("Learner's link code", 'AAAAAA');
  await pressButton('Link');

  expect(await screen.findByText(/That code doesn't match a learner/)).toBeVisible();
});

it('lets a companion link later', async () => {
  await chooseRole(/^Companion/);

  await pressButton("I'll do this later");

  expect(await screen.findByText('Choose your town')).toBeVisible();
});
