import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapCanvas } from '@/components/map/map-canvas';
import { queryClient } from '@/services/query-client';
import { nativeMap } from './support/maplibre';

test('a move that comes while the map is loading is made once it has loaded', async () => {
  const map = createRef();
  const onViewportChange = jest.fn();
  const center = { lat: 52.09, lng: 5.12 };
  nativeMap.isLoading = true;
  await render(
    <QueryClientProvider client={queryClient}>
      <MapCanvas
        ref={map}
        scheme="light"
        tiles={null}
        shapes={{}}
        markers={[]}
        initialTarget={{ center, zoom: 12 }}
        onViewportChange={onViewportChange}
      />
    </QueryClientProvider>,
  );
  const canvas = await screen.findByTestId('map');
  await act(() => map.current.moveTo({ center, zoom: 16 }));

  nativeMap.isLoading = false;
  await fireEvent(canvas, 'didFinishLoadingStyle');

  expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 16 }));
});

afterEach(() => queryClient.clear());
