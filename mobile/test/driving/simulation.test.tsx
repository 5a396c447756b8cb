import { screen } from '@testing-library/react-native';
import { MESSAGES } from '@third-exit/core/guidance';
import { getMapProps } from '../support/fakes/FakeMapView';
import { pressButton, pressControl } from '../support/renderApp';
import { advanceSeconds, advanceUntil, createDrivingPhone, launchSimulation, mockAppState } from './driveSteps';

jest.useFakeTimers();
const changeAppState = mockAppState();

const ROUNDABOUT_OFFSET_M = 1000;
/** The distance that the simulated car covers between two fixes on the approach to the roundabout. */
const FIX_SPACING_M = 15;

const getCarOffsetM = () => getMapProps().car!.offsetM;

async function startSimulation(speedLabel = '1×') {
  const phone = await createDrivingPhone();
  await launchSimulation(phone);
  await pressControl('radio', speedLabel);
  return phone;
}

describe('approaching a roundabout at 4x', () => {
  it.each([
    [300, 'In 300 metres, at the roundabout, turn right, third exit.'],
    [60, 'Right, third exit.'],
  ])('speaks at %d m: %s', async (expectedDistanceM, text) => {
    const { speech } = await startSimulation('4×');

    await advanceUntil(() => speech.currentText === text);

    expect(Math.abs(ROUNDABOUT_OFFSET_M - getCarOffsetM() - expectedDistanceM)).toBeLessThanOrEqual(FIX_SPACING_M);
  });

  it('increments the progress within 25 m of the point', async () => {
    await startSimulation('4×');

    await advanceUntil(() => screen.queryByText('1 of 4') !== null);

    expect(Math.abs(ROUNDABOUT_OFFSET_M - getCarOffsetM())).toBeLessThanOrEqual(25);
    expect(screen.getByRole('progressbar', { name: 'Points passed' })).toHaveAccessibilityValue({ now: 25 });
  });
});

it('speaks the same transcript at 1x and 4x', async () => {
  const { speech } = await startSimulation('1×');
  await advanceSeconds(400);
  const normalTranscript = speech.spokenTexts.splice(0);

  await pressControl('radio', '4×');
  await pressButton('Restart');
  await advanceSeconds(150);

  expect(normalTranscript.at(-1)).toBe(MESSAGES.finished);
  expect(speech.spokenTexts).toEqual(normalTranscript);
});

describe('the controls', () => {
  it('Pause stops the car', async () => {
    await startSimulation();
    await advanceSeconds(10);

    await pressButton('Pause');
    const pausedOffsetM = getCarOffsetM();
    await advanceSeconds(10);

    expect(getCarOffsetM()).toBe(pausedOffsetM);
  });

  it('Play continues from the paused position', async () => {
    await startSimulation();
    await advanceSeconds(20);
    await pressButton('Pause');
    const pausedOffsetM = getCarOffsetM();

    await pressButton('Play');

    expect(getCarOffsetM()).toBeCloseTo(pausedOffsetM + FIX_SPACING_M, 0);
  });

  it('Skip speaks the first prompt of each next point', async () => {
    const { speech } = await startSimulation();

    await pressButton('Skip to the next point');
    await pressButton('Skip to the next point');

    expect(speech.spokenTexts).toEqual([
      MESSAGES.opening,
      expect.stringContaining('roundabout'),
      expect.stringContaining('traffic lights'),
    ]);
  });

  it('Restart resets the progress', async () => {
    await startSimulation('4×');
    await advanceSeconds(150);
    expect(screen.getByText('4 of 4')).toBeVisible();

    await pressButton('Restart');

    expect(screen.getByText('0 of 4')).toBeVisible();
  });
});

describe('speech stops and stays stopped', () => {
  const STOPPED_DURING_OPENING = {
    spokenTexts: [MESSAGES.opening],
    stoppedTexts: [MESSAGES.opening],
    isDucking: false,
  };

  it('when the real car moves off', async () => {
    const { car, speech } = await startSimulation();

    await car.driveFor(1, { speedKmh: 30 });
    await car.standFor(90);

    expect(speech).toMatchObject(STOPPED_DURING_OPENING);
  });

  it('when the app goes to the background', async () => {
    const { speech } = await startSimulation();

    await changeAppState('background');
    await advanceSeconds(90);

    expect(speech).toMatchObject(STOPPED_DURING_OPENING);
  });

  it('when the user goes back', async () => {
    const { speech } = await startSimulation();

    await pressButton('Back');
    await advanceSeconds(90);

    expect(speech).toMatchObject(STOPPED_DURING_OPENING);
  });
});

it('runs with location denied', async () => {
  const phone = await createDrivingPhone({ access: 'denied' });
  await launchSimulation(phone);

  await advanceSeconds(90);

  expect(phone.speech.spokenTexts).toContain('Right, third exit.');
});

it('says when the phone cannot speak', async () => {
  const phone = await createDrivingPhone();
  phone.speech.hasVoice = false;

  await launchSimulation(phone);

  expect(screen.getByText(/can't speak the prompts/)).toBeVisible();
});
