// Replaces react-native-maps. The helpers read and operate the map that was mounted last.
import { act, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { toCoordinate, toPoint } from '../../src/components/map/native/conversions';

const PANNED_SPAN_DEG = 0.2;

export default function MapView({ ref, initialCamera, onMapReady, children, ...props }) {
  const [camera, setCamera] = useState(initialCamera);
  const onMapReadyRef = useRef(onMapReady);
  useImperativeHandle(ref, () => ({
    setCamera,
    animateCamera: (next) => setCamera(next),
    getCamera: async () => camera,
  }));
  useEffect(() => onMapReadyRef.current(), []);
  return (
    <View testID="native-map" nativeProps={{ ...props, camera }}>
      {children}
    </View>
  );
}

export function Polyline(props) {
  return <View testID="native-polyline" nativeProps={props} />;
}

export function Marker({ ref, children, ...props }) {
  const [animatedCoordinate, setAnimatedCoordinate] = useState(null);
  const [redraw] = useState(() => jest.fn());
  useImperativeHandle(ref, () => ({ setCoordinates: setAnimatedCoordinate, redraw }));
  return (
    <View
      testID="native-marker"
      nativeProps={{ ...props, redraw, coordinate: animatedCoordinate ?? props.coordinate }}
    >
      {children}
    </View>
  );
}

function getMapElement() {
  return screen.getAllByTestId('native-map', { includeHiddenElements: true }).at(-1);
}

/** The props given to each 'map', 'polyline' or 'marker' of react-native-maps. */
export function getNativeProps(componentName) {
  return getMapElement()
    .findAll(
      ({ type, props }) => typeof type === 'string' && props.testID === `native-${componentName}`,
    )
    .map(({ props }) => props.nativeProps);
}

/** Polylines whose props object is new, which means that they rendered again. */
export function listRenderedPolylines(earlierPolylines) {
  return getNativeProps('polyline').filter((props) => !earlierPolylines.includes(props));
}

function getMarkerProps(id) {
  return getNativeProps('marker').find(({ identifier }) => identifier === id);
}

/** The lines without their casings. */
export function getMapLines() {
  return getNativeProps('polyline')
    .filter(({ testID }) => testID)
    .map(({ testID, coordinates, strokeColor, strokeWidth, lineDashPattern }) => ({
      id: testID,
      points: coordinates.map(toPoint),
      color: strokeColor,
      width: strokeWidth,
      isDashed: Boolean(lineDashPattern),
    }));
}

export function getMapMarkers() {
  return getNativeProps('marker').map(({ identifier, coordinate, opacity, draggable }) => ({
    id: identifier,
    ...toPoint(coordinate),
    opacity,
    isDraggable: draggable,
  }));
}

/** `zoom` is the app's, which is one less than that of Google Maps. */
export function getMapCamera() {
  const [{ camera }] = getNativeProps('map');
  return {
    center: toPoint(camera.center),
    headingDeg: camera.heading,
    pitchDeg: camera.pitch,
    zoom: camera.zoom - 1,
  };
}

export function pressMap(point) {
  const [{ onPress }] = getNativeProps('map');
  act(() => {
    onPress({ nativeEvent: { coordinate: toCoordinate(point) } });
  });
}

export function pressMarker(id) {
  act(() => {
    getMarkerProps(id).onPress();
  });
}

export function dragMarker(id, point) {
  act(() => {
    getMarkerProps(id).onDragEnd({ nativeEvent: { coordinate: toCoordinate(point) } });
  });
}

export function panMap(center = getMapCamera().center) {
  const region = {
    ...toCoordinate(center),
    latitudeDelta: PANNED_SPAN_DEG,
    longitudeDelta: PANNED_SPAN_DEG,
  };
  act(() => getNativeProps('map')[0].onPanDrag());
  act(() => getNativeProps('map')[0].onRegionChangeComplete(region, {}));
}
