import { screen } from '@testing-library/react-native';
import { createRoute } from '../support/fixtures';
import { layOutMap } from '../support/openPreview';
import { createSignedInPhone, renderApp } from '../support/renderApp';
import { setTileReplies } from '../support/tileReplies';

beforeEach(() => jest.useFakeTimers());

it('draws tiles in the thumbnail of a card', async () => {
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  setTileReplies(phone);
  await renderApp(phone);
  await screen.findByText('City loop');

  await layOutMap();

  const [tile] = await screen.findAllByTestId('map-tile');
  expect(tile.props.source.uri).toContain('/tiles/preview/');
});

it('renders only the cards near the viewport when a town has 200 routes', async () => {
  const routes = Array.from({ length: 200 }, (_, index) => createRoute({ title: `Loop ${index}` }));
  await renderApp(await createSignedInPhone({ routes }));

  await screen.findByText('Loop 5');

  expect(screen.getAllByTestId('map-frame').length).toBeLessThan(20);
});
