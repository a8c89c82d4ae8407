// MapLibre Native as plain views. A new map reports a view of about 3 km around its start.
import { createContext, use, useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Until its style has loaded, Android's map ignores the camera's moves. */
export const nativeMap = { isLoading: false };

const ShowView = createContext(null);

function viewOf({ center, bounds, zoom = 14 }) {
  if (bounds) return { bounds, zoom };
  const [lng, lat] = center;
  return { zoom, bounds: [lng - 0.02, lat - 0.015, lng + 0.02, lat + 0.015] };
}

export function Map({ children, ref: _ref, ...props }) {
  const show = (stop) => props.onRegionDidChange({ nativeEvent: viewOf(stop) });
  return (
    <ShowView value={show}>
      <View {...props} onPress={undefined} onMapPress={props.onPress}>
        {children}
      </View>
    </ShowView>
  );
}

export function Camera({ ref, initialViewState }) {
  const show = use(ShowView);
  useImperativeHandle(ref, () => ({ setStop: async (stop) => nativeMap.isLoading || show(stop) }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the first view is used once
  useEffect(() => show(initialViewState), []);
  return null;
}

export const Marker = (props) => <Pressable accessible={false} {...props} />;
export const ViewAnnotation = (props) => <View {...props} />;
export const GeoJSONSource = ({ id, data }) => <View testID={id} data={data} />;
export const Layer = () => null;

export const OfflineManager = {
  getPacks: jest.fn(async () => []),
  createPack: jest.fn(async () => undefined),
  deletePack: jest.fn(async () => undefined),
};
