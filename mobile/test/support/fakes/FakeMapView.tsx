import { screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Pressable } from 'react-native';
import type { MapViewProps } from '../../../src/platform/mapView';

/** Renders every marker as a button, and exposes its props to `getMapProps`. */
export function FakeMapView(props: MapViewProps) {
  const markerButtons = props.markers?.map(({ id, accessibilityLabel, isSelected }) => (
    <Pressable
      key={id}
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => props.onMarkerPress?.(id)}
    />
  ));
  return createElement('View', { testID: 'fake-map', mapProps: props }, markerButtons);
}

/** Returns the props of the map on the visible screen. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('fake-map').props.mapProps;
}
