import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from './useServices';

/** Like every query, it is read again when the worker comes back from settings. */
export function useAlarmPermissions() {
  const { notifications } = useDevice();
  const { data: permissions, refetch } = useQuery({
    queryKey: ['alarmPermissions'],
    queryFn: () => notifications.getPermissions(),
    meta: { isSaved: false },
  });

  const askToNotify = useCallback(async () => {
    await notifications.requestPermission();
    return (await refetch()).data?.notifications;
  }, [notifications, refetch]);

  return { permissions, askToNotify };
}
