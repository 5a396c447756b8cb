import { act, screen } from '@testing-library/react-native';
import { HISTORY_PAGE_SIZE } from '@third-exit/core/api';
import { getStoredSession, readStoredSessions } from '../../src/services/sessions/sessionStorage';
import { createCompanionLink, createRoute, createSession, createUser } from '../support/fixtures';
import { createSignedInPhone, fillField, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

const learner = createUser();

async function openHistory(historyReply: object) {
  const phone = await createSignedInPhone({ user: learner });
  phone.api.setReply('GET /history', historyReply);
  phone.api.setReply('POST /sessions', createErrorReply(503, 'service_unavailable'));
  await renderApp(phone);
  await pressButton('History');
  return phone;
}

it("acceptance check 11: lists the learner's sessions for a companion who linked with a code", async () => {
  const phone = await createSignedInPhone({ user: createUser({ role: 'companion', displayName: 'Test Companion' }) });
  const link = createCompanionLink(learner, phone.user);
  phone.api.setReply('POST /companion-links', () => {
    phone.api.setReply('GET /companion-links', [link]);
    phone.api.setReply('GET /history', [createSession(learner)]);
    return link;
  });
  await renderApp(phone);
  await pressButton('Settings');
  await pressButton('Link with a learner');
  await fillField("Learner's link code", learner.linkCode);
  await pressButton('Link');
  await screen.findByText('Test Learner');

  await pressButton('Back');
  await pressButton('History');

  expect(await screen.findByRole('button', { name: /City loop/ })).toHaveTextContent(/Test Learner/);
});

it.each([
  ['drive', /75%.*Real drive · Today/],
  ['simulation', /75%.*Simulated · Today/],
] as const)('shows the date, kind and completion of a %s', async (mode, expectedText) => {
  await openHistory([
    createSession(learner, { mode, startedAt: new Date().toISOString(), pointsPassed: 3, pointsTotal: 4 }),
  ]);

  expect(await screen.findByRole('button', { name: /City loop/ })).toHaveTextContent(expectedText);
});

it('lists a session once, with its latest progress, while its upload is pending', async () => {
  const session = { ...createSession(learner, { pointsPassed: 4 }), routeId: createRoute().id };
  await getStoredSession(session.id).write(session);

  await openHistory([{ ...session, pointsPassed: 1 }, createSession(learner, { routeTitle: 'Harbour loop' })]);
  await screen.findByText('Harbour loop');

  expect(screen.getByRole('button', { name: /City loop/ })).toHaveTextContent(/100%.*Not uploaded yet/);
});

it('returns to Home from an empty history', async () => {
  await openHistory([]);

  await pressButton('Browse routes');

  expect(await screen.findByRole('button', { name: 'Ask for a practice' })).toBeVisible();
});

it('lists a session whose route was removed, with nothing to open', async () => {
  await openHistory([createSession(learner, { routeId: null })]);

  expect(await screen.findByText(/Route removed/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /City loop/ })).toBeNull();
});

it('requests the next page before the oldest session of a full page', async () => {
  const firstPage = Array.from({ length: HISTORY_PAGE_SIZE }, (_, index) =>
    createSession(learner, { startedAt: new Date(Date.UTC(2026, 2, 31 - index)).toISOString() }),
  );
  const phone = await openHistory(firstPage);
  await screen.findByText('Show older');
  phone.api.setReply('GET /history', []);

  await pressButton('Show older');

  expect(phone.api.getRequests('GET /history').map((request) => request.query)).toEqual([
    {},
    { before: firstPage.at(-1)?.startedAt },
  ]);
});

it('says what to do when there are no sessions', async () => {
  await openHistory([]);

  expect(await screen.findByText(/Drive or simulate a route/)).toBeVisible();
});

it("names the learner for a reviewer who is still that learner's companion", async () => {
  const phone = await createSignedInPhone({ user: createUser({ role: 'reviewer', displayName: 'Test Reviewer' }) });
  phone.api.setReply('GET /history', [createSession(learner)]);
  await renderApp(phone);

  await pressButton('History');

  expect(await screen.findByRole('button', { name: /City loop/ })).toHaveTextContent(/Test Learner/);
});

describe('after a restart with no network', () => {
  async function reopenHistoryOffline(phone: Awaited<ReturnType<typeof createSignedInPhone>>) {
    await act(async () => phone.network.setOnline(false));
    await restartApp(phone);
    await pressButton('History');
  }

  it('lists the sessions that were last shown', async () => {
    const phone = await openHistory([createSession(learner)]);
    await screen.findByText('City loop');

    await reopenHistoryOffline(phone);

    expect(await screen.findByText('City loop')).toBeVisible();
  });

  it('lists a session that was uploaded while History was closed', async () => {
    const session = { ...createSession(learner), routeId: createRoute().id };
    await getStoredSession(session.id).write(session);
    const phone = await createSignedInPhone({ user: learner });
    phone.api.setReply('GET /history', [session]);
    await renderApp(phone);
    await screen.findByText(/No routes in this town/);

    await reopenHistoryOffline(phone);

    expect(await screen.findByRole('button', { name: /City loop/ })).not.toHaveTextContent(/Not uploaded/);
  });
});

describe('a session that the server refuses', () => {
  async function openRefusedSession() {
    const session = { ...createSession(learner), routeId: createRoute().id };
    await getStoredSession(session.id).write(session);
    const phone = await createSignedInPhone({ user: createUser({ role: 'companion', displayName: 'Test Companion' }) });
    phone.api.setReply('POST /sessions', createErrorReply(403, 'forbidden'));
    await renderApp(phone);
    await pressButton('History');
    await pressButton(/Can't be uploaded/);
  }

  it('names the removed link as the cause', async () => {
    await openRefusedSession();

    expect(await screen.findByText(/no longer linked with Test Learner/)).toBeVisible();
  });

  it('can be removed from the phone', async () => {
    await openRefusedSession();

    await pressButton('Remove session');

    expect(await screen.findByText('No practice yet')).toBeVisible();
    expect(await readStoredSessions()).toEqual([]);
  });
});
