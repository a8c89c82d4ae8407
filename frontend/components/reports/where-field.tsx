import { approximatePoint, type Point } from '@buurtbaken/schemas/geo';
import { VISIBLE_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import type { ReportCategory } from '@buurtbaken/schemas/report-categories';
import { isInArea, isOnMap } from '@buurtbaken/schemas/report-rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LocationPicker } from '@/components/map/location-picker';
import { FieldFrame } from '@/components/ui/field-frame';
import { Pill } from '@/components/ui/pill';
import { SwitchRow } from '@/components/ui/rows';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useNeighborhoodAt } from '@/hooks/use-region';
import { useReportPins } from '@/hooks/use-reports';
import { useT } from '@/hooks/use-t';
import { useTheme } from '@/hooks/use-theme';
import { ApiError } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { categoryLook, reportLook } from '@/lib/report-looks';

interface WhereFieldProps {
  category: ReportCategory;
  point: Point;
  approximate: boolean;
  isGuessed?: boolean;
  postedSpot?: Point;
  error?: string;
  onMove(point: Point): void;
  onApproximate(approximate: boolean): void;
}

export function WhereField({
  category,
  point,
  approximate,
  isGuessed,
  postedSpot,
  error,
  onMove,
  onApproximate,
}: WhereFieldProps): ReactNode {
  const t = useT();
  const now = useNow();
  const { tones } = useTheme();
  const { neighborhood } = useMe();
  const pins = useReportPins().data?.items;
  const shown = approximate ? approximatePoint(point) : point;
  const place = useNeighborhoodAt(shown).data;
  // An author who has moved house may leave the pin where it is.
  const isMoved = point.lat !== postedSpot?.lat || point.lng !== postedSpot.lng;
  const isOutside =
    isMoved && place && !isInArea(neighborhood, { ...shown, neighborhoodId: place.id });
  const dots = pins
    ?.filter((pin) => isOnMap(pin, '24h', now))
    .map((pin) => ({ lat: pin.lat, lng: pin.lng, color: tones[reportLook(pin).tone].solid }));

  return (
    <FieldFrame label={t('reportForm.where')}>
      <View>
        <LocationPicker
          value={point}
          onChange={onMove}
          look={categoryLook(category)}
          approximate={approximate}
          context={{
            dots,
            area: { center: neighborhood.center, radiusMeters: VISIBLE_RADIUS_METERS },
          }}
          error={isOutside ? errorText(new ApiError('outside_area')) : error}
        />
        {isGuessed && (
          <View pointerEvents="none" role="status" className="absolute left-2 right-14 top-2">
            <Pill
              tone="warning"
              icon="move"
              label={t('reportForm.guessed')}
              maxFontSizeMultiplier={1.3}
            />
          </View>
        )}
      </View>
      <SwitchRow
        label={t('reportForm.approximate')}
        hint={t('reportForm.approximateHint')}
        value={approximate}
        onChange={onApproximate}
        className="py-1"
      />
    </FieldFrame>
  );
}
