import { act, screen } from '@testing-library/react-native';
import { MESSAGES } from '@third-exit/core/guidance';
import { BackHandler } from 'react-native';
import { storedSettings } from '../../src/context/SettingsContext';
import { FakeMapView, getMapProps } from '../support/fakes/FakeMapView';
import { pressButton } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';
import { advanceSeconds, createDrivingPhone, launchDrive } from './driveSteps';

jest.useFakeTimers();

const ROUNDABOUT_PROMPT = 'In 300 metres, at the roundabout, turn right, third exit.';

async function startDrive() {
  const phone = await createDrivingPhone();
  await launchDrive(phone);
  return phone;
}

describe('speech', () => {
  it('speaks every prompt of the route once, in order', async () => {
    const { car, speech } = await startDrive();

    await car.driveTo(4000);

    expect(speech.spokenTexts).toEqual([
      MESSAGES.opening,
      ROUNDABOUT_PROMPT,
      'Mirrors, signal, position.',
      'Right, third exit.',
      'In 150 metres, at the traffic lights, turn right.',
      'Mirrors, signal, position.',
      'Turn right.',
      'In 150 metres, at the end of the road, turn right.',
      'Mirrors, signal, position.',
      'Turn right.',
      'The route ends in 150 metres.',
      MESSAGES.finished,
    ]);
  });

  it('neither overlaps nor cuts off any utterance', async () => {
    const { car, speech } = await startDrive();

    await car.driveFor(150, { speedKmh: 100 });

    expect(speech.spokenTexts).toContain(MESSAGES.finished);
    expect(speech).toMatchObject({ overlapCount: 0, stoppedTexts: [] });
  });

  it('speaks the off-route message once after 20 s at 60 m from the path', async () => {
    const { car, speech } = await startDrive();
    await car.driveTo(200);

    await car.driveFor(20, { sidewaysM: 60 });

    expect(speech.spokenTexts).toEqual([
      MESSAGES.opening,
      "You've left the route. Continue safely; the app will rejoin when you can.",
    ]);
  });

  it('speaks a long loss of GPS once', async () => {
    const { car, speech } = await startDrive();
    await car.driveTo(200);

    await advanceSeconds(120);

    expect(speech.spokenTexts).toEqual([MESSAGES.opening, MESSAGES.gps_lost]);
  });

  it('speaks at the set voice speed', async () => {
    await storedSettings.write({ speechRate: 1.2, isReminderEnabled: true });

    const { speech } = await startDrive();

    expect(speech.utterances).toMatchObject([{ rate: 1.2 }]);
  });

  it('omits the reminder when it is switched off', async () => {
    await storedSettings.write({ speechRate: 1, isReminderEnabled: false });
    const { car, speech } = await startDrive();

    await car.driveTo(900);

    expect(speech.spokenTexts).toEqual([MESSAGES.opening, ROUNDABOUT_PROMPT]);
  });

  it('speaks nothing for a point that a late batch of fixes has already passed', async () => {
    const { car, speech, location } = await startDrive();
    await car.driveTo(500);
    const delayedFixes = await car.recordFixesTo(1030);

    await act(async () => location.emitFixes(delayedFixes));
    await car.driveTo(1100);

    expect(speech.spokenTexts).toEqual([MESSAGES.opening, MESSAGES.gps_lost, MESSAGES.gps_restored]);
  });
});

describe('the screen', () => {
  it('has End as its only control and its only text', async () => {
    const { car } = await startDrive();

    await car.driveTo(100);

    expect(screen.getByRole('button')).toHaveAccessibleName('End');
    expect(screen.getByText(/./)).toHaveTextContent('End');
  });

  it('shows the icon of the next manoeuvre', async () => {
    const { car } = await startDrive();

    await car.driveTo(1100);

    expect(screen.getByRole('img')).toHaveAccessibleName('At the traffic lights, turn right.');
  });

  it('shows no icon off the route', async () => {
    const { car } = await startDrive();
    await car.driveTo(200);

    await car.driveFor(20, { sidewaysM: 60 });

    expect(screen.queryByRole('img')).toBeNull();
  });

  it("gives the map the car's position and heading", async () => {
    const { car } = await startDrive();

    await car.driveTo(1100);

    expect(getMapProps().car).toMatchObject({
      offsetM: expect.closeTo(1100, 0),
      bearingDeg: expect.closeTo(90, 0),
      isOnRoute: true,
    });
  });

  it('stays awake', async () => {
    const { keepAwake } = await startDrive();

    expect(keepAwake.isScreenAwake).toBe(true);
  });

  it("ignores Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await startDrive();
    const [, handleBackPress] = addEventListener.mock.lastCall!;

    const wasHandled = await act(async () => handleBackPress());

    expect(wasHandled).toBe(true);
    expect(screen.getByRole('button', { name: 'End' })).toBeVisible();
  });
});

describe('prompts continue', () => {
  it('with the screen locked', async () => {
    const { car, speech, location } = await startDrive();

    location.isScreenLocked = true;
    await car.driveTo(720);

    expect(speech.spokenTexts).toContain(ROUNDABOUT_PROMPT);
  });

  it('when background tracking cannot start', async () => {
    const phone = await createDrivingPhone();
    phone.location.trackPosition = (_onFixes, onError) => {
      onError(new Error('Foreground service cannot start'));
      return () => true;
    };
    await launchDrive(phone);

    await phone.car.driveTo(720);

    expect(phone.speech.spokenTexts).toContain(ROUNDABOUT_PROMPT);
  });

  it.each([
    ['a 401', createErrorReply(401, 'unauthenticated')],
    ['a 404 for the route', createErrorReply(404, 'not_found')],
  ])('after a lost network and then %s', async (_description, reply) => {
    const { car, speech, network, api } = await startDrive();
    const initialRequestCount = api.getRequests('GET /routes/*').length;
    await act(async () => network.setOnline(false));
    await car.driveTo(400);

    api.setReply('GET /routes/*', reply);
    await act(async () => network.setOnline(true));
    await car.driveTo(500);
    await car.driveTo(720);

    expect(api.getRequests('GET /routes/*').length).toBeGreaterThan(initialRequestCount);
    expect(speech.spokenTexts).toEqual([MESSAGES.opening, ROUNDABOUT_PROMPT]);
  });

  it('after a phone call interrupts one', async () => {
    const { car, speech } = await startDrive();
    await car.driveTo(600);

    speech.isInterrupted = true;
    await car.driveTo(750);
    speech.isInterrupted = false;
    await car.driveTo(990);

    expect(speech.stoppedTexts).toEqual([ROUNDABOUT_PROMPT]);
    expect(speech.spokenTexts.at(-1)).toBe('Right, third exit.');
  });

  it('when the map fails to render', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await createDrivingPhone();
    phone.MapView = (props) => {
      if (props.tileStyle === 'drive') throw new Error('The map failed to render');
      return <FakeMapView {...props} />;
    };
    await launchDrive(phone);

    await phone.car.driveTo(720);

    expect(phone.speech.spokenTexts).toContain(ROUNDABOUT_PROMPT);
    consoleError.mockRestore();
  });
});

describe('End', () => {
  it('cuts off the prompt and restores other audio', async () => {
    const { car, speech } = await startDrive();
    await car.driveTo(710);

    await pressButton('End');
    await car.driveTo(1000);

    expect(speech).toMatchObject({
      spokenTexts: [MESSAGES.opening, ROUNDABOUT_PROMPT],
      stoppedTexts: [ROUNDABOUT_PROMPT],
      isDucking: false,
    });
  });

  it('stops background location and lets the screen sleep', async () => {
    const { location, keepAwake } = await startDrive();

    await pressButton('End');

    expect(location.isTracking()).toBe(false);
    expect(keepAwake.isScreenAwake).toBe(false);
  });

  it('returns to Preview', async () => {
    await startDrive();

    await pressButton('End');

    expect(screen.getByRole('button', { name: 'Start drive' })).toBeEnabled();
  });
});

it('stops background location at the finish', async () => {
  const { car, location } = await startDrive();

  await car.driveTo(4000);

  expect(location.isTracking()).toBe(false);
});
