import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createRoute } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, fillField, pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const route = createRoute();

/** Returns whether the app handled the press. Android leaves the app otherwise. */
function pressHardwareBack() {
  const [, handleBackPress] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
  return act(async () => handleBackPress());
}

describe("Android's back button", () => {
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await renderApp(await createSignedInPhone({ routes: [route] }));
  });

  it('leaves the app from Home', async () => {
    expect(await pressHardwareBack()).toBe(false);
  });

  it('returns from the full-screen map to Preview', async () => {
    await openPreview(route);
    await pressButton('Full screen map');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Full screen map' })).toBeVisible();
  });

  it('asks before it discards typed text', async () => {
    await pressButton('Ask for a practice');
    await fillField('What do you want to practise?', 'roundabouts');

    await pressHardwareBack();

    expect(screen.getByText('Leave this screen?')).toBeVisible();
  });
});
