import { act, screen } from '@testing-library/react-native';
import { getStoredSession, readStoredSessions } from '../../src/services/sessions/sessionStorage';
import { getStoredKeys } from '../../src/services/storage/storedValue';
import { createRoute, createSession, createUser } from '../support/fixtures';
import {
  createSignedInPhone,
  ISSUED_TOKEN,
  pressButton,
  renderApp,
  pressControl,
  STORED_TOKEN,
} from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/stubApi';
import { submitSignIn } from './signInSteps';

jest.useFakeTimers();

/** Opens Settings on a phone that has stored a route list, a tile and a setting. */
async function openSettingsWithStoredData() {
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  await renderApp(phone);
  await screen.findByText('City loop');
  await phone.tileStore.writeTile('pack', 'tile', new Uint8Array(1));
  await pressButton('Settings');
  await pressControl('switch', 'Basics reminder');
  return phone;
}

async function launchWithPendingSession(uploadReply: () => Response) {
  const phone = await createSignedInPhone();
  const session = { ...createSession(phone.user), routeId: createRoute().id };
  await getStoredSession(session.id).write(session);
  phone.api.setReply('POST /sessions', ({ token }) => (token === STORED_TOKEN ? uploadReply() : session));
  await renderApp(phone);
  return phone;
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Mobile number');
}

describe('Sign out', () => {
  it('revokes the token', async () => {
    const phone = await openSettingsWithStoredData();

    await confirmSignOut();

    expect(phone.api.getRequests('POST /auth/logout')).toMatchObject([{ token: STORED_TOKEN }]);
  });

  it('removes the token, stored values and tiles, even with no network', async () => {
    const phone = await openSettingsWithStoredData();
    phone.network.isOnline = false;

    await confirmSignOut();

    expect(phone.credentials.plainToken).toBeNull();
    expect(await getStoredKeys('user')).toEqual([]);
    expect(phone.tileStore.listPackIds()).toEqual([]);
  });

  it('leaves no cached query for the next user', async () => {
    const phone = await openSettingsWithStoredData();
    await confirmSignOut();
    phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: createUser() });
    phone.api.setReply('GET /routes', PENDING_REPLY);

    await submitSignIn();
    await screen.findByText('Change town');

    expect(screen.queryByText('City loop')).toBeNull();
  });

  it('does not store a response that arrives afterwards', async () => {
    const phone = await createSignedInPhone();
    let sendResponse = () => {};
    phone.api.setReply('GET /companion-links', () => new Promise((resolve) => (sendResponse = () => resolve([]))));
    await renderApp(phone);
    await pressButton('Settings');
    await confirmSignOut();

    await act(async () => sendResponse());

    expect(await getStoredKeys('user')).toEqual([]);
  });

  it('does not suggest connecting for a session that the server refused', async () => {
    await launchWithPendingSession(createErrorReply(403, 'forbidden'));

    await pressButton('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText("You'll lose 1 practice session not uploaded yet.")).toBeVisible();
  });

  it('warns about a session that is not uploaded', async () => {
    await launchWithPendingSession(createErrorReply(503, 'service_unavailable'));

    await pressButton('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText(/You'll lose 1 practice session not uploaded yet/)).toBeVisible();
  });
});

describe('Delete my data', () => {
  it("removes the user's data from the phone once the server has the request", async () => {
    const phone = await openSettingsWithStoredData();
    const { id, createdAt } = phone.user;
    phone.api.setReply('POST /deletion-requests', { id, userId: id, requestedAt: createdAt, state: 'received' });

    await pressButton('Delete my data');
    await pressButton('Delete everything');
    await screen.findByText(/Your account is closed/);

    expect(phone.credentials.plainToken).toBeNull();
    expect(await getStoredKeys('user')).toEqual([]);
    expect(phone.tileStore.listPackIds()).toEqual([]);
  });

  it("removes the user's data from the phone when the request gets a 401", async () => {
    const phone = await openSettingsWithStoredData();
    phone.api.setReply('POST /deletion-requests', createErrorReply(401, 'unauthenticated'));

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    expect(await screen.findByText(/couldn't confirm that your data was deleted/)).toBeVisible();
    expect(await getStoredKeys('user')).toEqual([]);
  });

  it('sends nothing when the user cancels', async () => {
    const phone = await openSettingsWithStoredData();

    await pressButton('Delete my data');
    await pressButton('Keep my account');

    expect(phone.api.getRequests('POST /deletion-requests')).toEqual([]);
  });

  it('shows a failure and stays signed in', async () => {
    const phone = await openSettingsWithStoredData();
    phone.api.setReply('POST /deletion-requests', createErrorReply(503, 'service_unavailable'));

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    expect(await screen.findByText(/isn't available right now/)).toBeVisible();
    expect(phone.credentials.plainToken).toBe(STORED_TOKEN);
  });
});

describe('after a 401', () => {
  const rejectToken = createErrorReply(401, 'unauthenticated');

  it('returns to Sign in and discards the token', async () => {
    const phone = await launchWithPendingSession(rejectToken);

    expect(await screen.findByText('You were signed out. Sign in again to carry on.')).toBeVisible();
    expect(phone.credentials.plainToken).toBeNull();
  });

  it('uploads the pending session when the same user signs in', async () => {
    const phone = await launchWithPendingSession(rejectToken);

    await submitSignIn();
    await screen.findByText(/No routes in this town/);

    expect(phone.api.getRequests('POST /sessions').at(-1)).toMatchObject({ token: ISSUED_TOKEN });
  });

  it('warns another user before it drops the pending session', async () => {
    const phone = await launchWithPendingSession(rejectToken);
    phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: createUser() });

    await submitSignIn();

    expect(await screen.findByText(/has 1 practice session not uploaded yet/)).toBeVisible();
    expect(await readStoredSessions()).toHaveLength(1);
  });

  it('never credits the pending session to another user', async () => {
    const phone = await launchWithPendingSession(rejectToken);
    phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: createUser() });

    await submitSignIn();
    await pressButton('Switch anyway');
    await screen.findByText(/No routes in this town/);

    expect(phone.api.getRequests('POST /sessions').map((request) => request.token)).not.toContain(ISSUED_TOKEN);
  });
});
