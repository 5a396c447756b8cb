import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceSeconds, createDrivingPhone, launchSimulation } from '../driving/driveSteps';

beforeEach(() => jest.useFakeTimers());

it.each([
  [568, 'flex-end'],
  [844, 'center'],
])('aligns the manoeuvre icon on a screen %d pt high to %s', async (height, alignSelf) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), height } });

  await launchSimulation(await createDrivingPhone());
  await advanceSeconds(2);

  expect(screen.getByRole('img', { name: /roundabout/ })).toHaveStyle({ alignSelf });
});
