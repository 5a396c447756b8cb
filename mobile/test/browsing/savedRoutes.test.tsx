import { screen } from '@testing-library/react-native';
import type { Route } from '@third-exit/core/api';
import { createRoute, createUser } from '../support/fixtures';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

const learner = createUser();

async function openSavedRoutes(route: Route, user = learner) {
  const phone = await createSignedInPhone({ user });
  phone.api.setReply('GET /saved-routes', [{ ...route, savedById: learner.id, savedByName: learner.displayName }]);
  phone.api.setReply(`DELETE /saved-routes/${route.id}`, () => phone.api.setReply('GET /saved-routes', []));
  await renderApp(phone);
  await pressButton('Saved routes');
  return phone;
}

it('removes a public route at once', async () => {
  await openSavedRoutes(createRoute());

  await pressButton('Remove City loop');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

it('deletes a private route only after confirmation', async () => {
  const phone = await openSavedRoutes(createRoute({ visibility: 'private' }));

  await pressButton('Remove City loop');
  expect(phone.api.getRequests('DELETE /saved-routes/*')).toEqual([]);
  await pressButton('Delete route');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

it('shows a failed removal and keeps the route', async () => {
  const phone = await openSavedRoutes(createRoute());
  phone.api.setReply('DELETE /saved-routes/*', createErrorReply(503, 'service_unavailable'));

  await pressButton('Remove City loop');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByText('City loop')).toBeVisible();
});

it("shows a companion their learner's route, with no way to remove it", async () => {
  await openSavedRoutes(createRoute(), createUser({ role: 'companion' }));

  expect(await screen.findByText('Saved by Test Learner')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove City loop' })).toBeNull();
});
