import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { sessionBodySchema } from '@third-exit/core/api';
import { getStoredSession, readStoredSessions } from '../../src/services/sessions/sessionStorage';
import { createSession } from '../support/fixtures';
import { createSignedInPhone, flushPromises, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/stubApi';
import { advanceSeconds, createDrivingPhone, type DrivingPhone, launchDrive, launchSimulation } from './driveSteps';

jest.useFakeTimers();

function getUploads({ api }: Pick<DrivingPhone, 'api'>) {
  return api.getRequests('POST /sessions').map(({ body }) => sessionBodySchema.parse(body));
}

async function drivePastFirstPoint() {
  const phone = await createDrivingPhone();
  await launchDrive(phone);
  await phone.car.driveTo(1100);
  await phone.car.standFor(12);
  return phone;
}

/** Leaves storage as it was before the app's cleanup code ran, as when the process is killed. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await flushPromises();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
}

it('uploads a drive when it ends', async () => {
  const phone = await drivePastFirstPoint();

  await pressButton('End');

  expect(getUploads(phone)).toMatchObject([
    {
      routeId: phone.route.id,
      routeTitle: 'City loop',
      mode: 'drive',
      pointsPassed: 1,
      pointsTotal: 4,
      endedAt: new Date().toISOString(),
    },
  ]);
});

it('uploads a finished drive once, through End and a restart', async () => {
  const phone = await drivePastFirstPoint();
  await phone.car.driveTo(4000);

  await pressButton('End');
  await restartApp(phone);
  await advanceSeconds(120);

  expect(getUploads(phone)).toMatchObject([{ pointsPassed: 4, pointsTotal: 4 }]);
});

it('uploads a simulation with the best progress that it reached', async () => {
  const phone = await createDrivingPhone();
  await launchSimulation(phone);
  await advanceSeconds(100);
  await pressButton('Restart');

  await pressButton('Back');

  expect(getUploads(phone)).toMatchObject([{ mode: 'simulation', pointsPassed: 1 }]);
});

it('uploads the progress of a drive in which the app was killed', async () => {
  const { user } = await drivePastFirstPoint();
  await killApp();

  const relaunchedPhone = await createSignedInPhone({ user });
  await renderApp(relaunchedPhone);
  await advanceSeconds(120);

  expect(getUploads(relaunchedPhone)).toMatchObject([{ mode: 'drive', pointsPassed: 1 }]);
});

describe('a drive that ends offline', () => {
  async function endDriveOffline() {
    const phone = await drivePastFirstPoint();
    await act(async () => phone.network.setOnline(false));
    await pressButton('End');
    return phone;
  }

  it('is uploaded when the network returns', async () => {
    const phone = await endDriveOffline();

    await act(async () => phone.network.setOnline(true));

    expect(getUploads(phone)).toHaveLength(1);
  });

  it('is listed in History after a restart', async () => {
    const phone = await endDriveOffline();

    await restartApp(phone);
    await pressButton('History');

    expect(await screen.findByText(/Not uploaded yet/)).toBeVisible();
  });
});

it('repeats an upload whose response was lost with the same id', async () => {
  const phone = await drivePastFirstPoint();
  phone.api.setReply('POST /sessions', PENDING_REPLY);
  await pressButton('End');
  const [{ id }] = getUploads(phone);

  phone.api.setReply('POST /sessions', createSession(phone.user));
  await advanceSeconds(180);

  expect(getUploads(phone)).toMatchObject([{ id }, { id }]);
});

it('keeps a session whose upload gets a 401', async () => {
  const phone = await drivePastFirstPoint();
  phone.api.setReply('POST /sessions', createErrorReply(401, 'unauthenticated'));

  await pressButton('End');

  expect(await readStoredSessions()).toMatchObject([{ pointsPassed: 1 }]);
});

it('keeps a session that the server refuses, and uploads the others', async () => {
  const phone = await createDrivingPhone();
  const refusedSession = {
    ...createSession(phone.user, { startedAt: '2026-03-03T10:00:00.000Z' }),
    routeId: phone.route.id,
  };
  const olderSession = { ...createSession(phone.user), routeId: phone.route.id };
  for (const session of [refusedSession, olderSession]) await getStoredSession(session.id).write(session);
  phone.api.setReply('POST /sessions', ({ body }) =>
    body.id === refusedSession.id ? createErrorReply(403, 'forbidden')() : olderSession,
  );

  await renderApp(phone);
  await advanceSeconds(120);

  expect(getUploads(phone)).toMatchObject([{ id: refusedSession.id }, { id: olderSession.id }]);
  expect(await readStoredSessions()).toEqual([refusedSession]);
});
