import { serverInfo, type ServerInfo } from '@buurtbaken/schemas/server-info';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

export function useServerInfo(): ServerInfo | undefined {
  return useQuery({
    queryKey: ['server-info'],
    queryFn: ({ signal }) => api.get('/server-info', serverInfo, { signal }),
    staleTime: Infinity,
  }).data;
}
