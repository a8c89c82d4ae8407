import type { Point } from '@buurtbaken/schemas/geo';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { MapCanvasProps } from './canvas-props';
import type { createWebMap, WebMap } from './web-engine';
import { WebMarker } from './web-marker';

const FILL = { position: 'absolute', inset: 0 } as const;
const loadEngine = (): Promise<typeof import('./web-engine')> => import('./web-engine');

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { ref, label, scheme, tiles, shapes, markers, mode } = props;
  const container = useRef<HTMLDivElement>(null);
  const startTarget = useRef(props.initialTarget);
  const [map, setMap] = useState<WebMap | null>(null);

  const fail = useEffectEvent(() => props.onFail());
  const tell = useEffectEvent((handler: 'onPress' | 'onLongPress', { lat, lng }: Point) =>
    props[handler]?.({ lat, lng }),
  );
  const reportViewport = useEffectEvent(({ gl }: WebMap) => {
    const bounds = gl.getBounds();
    props.onViewportChange?.({
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom: gl.getZoom(),
    });
  });
  const create = useEffectEvent((factory: typeof createWebMap, element: HTMLElement) =>
    factory(element, { mode, label, initialTarget: startTarget.current }),
  );

  useEffect(() => {
    let created: WebMap | undefined;
    let isMounted = true;
    loadEngine()
      .then((engine) => {
        if (!isMounted || !container.current) return;
        const opened = create(engine.createWebMap, container.current);
        opened.gl.on('moveend', () => reportViewport(opened));
        opened.gl.on('contextmenu', ({ lngLat }) => tell('onLongPress', lngLat));
        opened.gl.on('click', ({ lngLat, originalEvent }) => {
          if (originalEvent.target === opened.gl.getCanvas()) tell('onPress', lngLat);
        });
        created = opened;
        setMap(opened);
        reportViewport(opened);
      })
      .catch(() => fail());
    return () => {
      isMounted = false;
      created?.gl.remove();
    };
  }, []);

  useEffect(() => map?.draw({ scheme, tiles, shapes }), [map, scheme, tiles, shapes]);

  useImperativeHandle(ref, () => ({
    moveTo(target) {
      startTarget.current = target;
      map?.moveTo(target);
    },
  }));

  return (
    <div ref={container} data-testid="map" style={FILL}>
      {map && markers.map((marker) => <WebMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
