import { fireEvent, screen } from '@testing-library/react-native';
import type { Route } from '@third-exit/core/api';
import { flushPromises, pressButton } from './renderApp';

const MAP_SIZE = { width: 390, height: 400 };

/** Presses the route's card on the visible screen, and waits for Preview. */
export async function openPreview(route: Route) {
  await pressButton(new RegExp(`^${route.title}\\.`));
  await screen.findByRole('heading', { name: route.title });
}

/** Gives the one visible map a size, since the test renderer computes no layout. */
export async function layOutMap() {
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await flushPromises();
}
