import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { advanceSeconds, createDrivingPhone, launchDrive, mockAppState, PULL_OVER_TEXT } from './driveSteps';

jest.useFakeTimers();
const changeAppState = mockAppState();

const isLocked = () => screen.queryByText(PULL_OVER_TEXT) !== null;

async function openScreen(buttonName: string) {
  const phone = await createDrivingPhone();
  await renderApp(phone);
  await pressButton(buttonName);
  return phone;
}

async function lockSettings() {
  const phone = await openScreen('Settings');
  await phone.car.driveFor(1, { speedKmh: 30 });
  return phone;
}

it.each(['Settings', 'History', 'Saved routes', 'Ask for a practice'])(
  'replaces %s with Pull over at 30 km/h',
  async (buttonName) => {
    const { car } = await openScreen(buttonName);

    await car.driveFor(1, { speedKmh: 30 });

    expect(screen.getByText(PULL_OVER_TEXT)).toBeVisible();
    expect(screen.queryAllByRole('button')).toHaveLength(0);
  },
);

it('does not lock at 8 km/h', async () => {
  const { car } = await openScreen('Settings');

  await car.driveFor(5, { speedKmh: 8 });

  expect(isLocked()).toBe(false);
});

it.each([
  [9, true],
  [11, false],
])('after %d s at a standstill, is locked: %s', async (durationS, isExpectedLocked) => {
  const { car } = await lockSettings();

  await car.standFor(durationS);

  expect(isLocked()).toBe(isExpectedLocked);
});

it('unlocks when fixes stop after the car has stopped', async () => {
  const { car } = await lockSettings();

  await car.standFor(1);
  await advanceSeconds(11);

  expect(isLocked()).toBe(false);
});

it('stays locked when fixes stop while the car is moving', async () => {
  await lockSettings();

  await advanceSeconds(60);

  expect(isLocked()).toBe(true);
});

it('unlocks when location is switched off', async () => {
  const { location } = await lockSettings();

  location.setAccess('disabled');
  await advanceSeconds(3);

  expect(isLocked()).toBe(false);
});

it.each([
  [30, true],
  [600, false],
])('with no fix after %d s in the background, is locked: %s', async (durationS, isExpectedLocked) => {
  await lockSettings();

  await changeAppState('background');
  await advanceSeconds(durationS);
  await changeAppState('active');

  expect(isLocked()).toBe(isExpectedLocked);
});

it('keeps typed text while it is locked', async () => {
  const { car } = await openScreen('Ask for a practice');
  await fillField('What do you want to practise?', 'roundabouts near Douglas');

  await car.driveFor(1, { speedKmh: 30 });
  await car.standFor(11);

  expect(screen.getByDisplayValue('roundabouts near Douglas')).toBeVisible();
});

it('dismisses the keyboard when it locks', async () => {
  const { car } = await openScreen('Ask for a practice');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await car.driveFor(1, { speedKmh: 30 });

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('locks Preview after End in a moving car', async () => {
  const phone = await createDrivingPhone();
  await launchDrive(phone);
  await phone.car.driveTo(100);

  await pressButton('End');

  expect(isLocked()).toBe(true);
});
