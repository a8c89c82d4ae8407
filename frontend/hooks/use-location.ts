import type { Point } from '@buurtbaken/schemas/geo';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { translate } from '@/lib/i18n';
import { currentLocation, locationPermission } from '@/services/location';
import { showToast } from '@/store/toast';

const permissionKey = ['location-permission'];

interface DeviceLocation {
  /** Once permission is denied, "Use current location" is hidden. */
  isDenied: boolean;
  isLocating: boolean;
  /** Null when there is no position; the user has then been told why. */
  locate(): Promise<Point | null>;
}

export function useLocation(): DeviceLocation {
  const queryClient = useQueryClient();
  const permission = useQuery({
    queryKey: permissionKey,
    queryFn: locationPermission,
    meta: { persist: false },
  });
  const search = useMutation({ mutationFn: currentLocation });

  return {
    isDenied: permission.data === 'denied',
    isLocating: search.isPending,
    async locate() {
      const result = await search.mutateAsync();
      if (result.status === 'found') return result.point;
      if (result.status === 'denied') queryClient.setQueryData(permissionKey, 'denied');
      showToast(translate(`location.${result.status}`), 'warning');
      return null;
    },
  };
}
