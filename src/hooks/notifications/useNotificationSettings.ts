import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  saveNotificationSetting,
  type NotificationSetting,
  type NotificationSettings,
} from '../../api/generated';
import { getNotificationSettingsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { showErrorToast } from '../showErrorToast';

const MUTATION_KEY = ['saveNotificationSetting'];

function applySetting(
  { categories }: NotificationSettings,
  setting: NotificationSetting,
): NotificationSettings {
  return {
    categories: categories.map(({ category, channels }) => ({
      category,
      channels: channels.map(({ channel, isEnabled }) => ({
        channel,
        isEnabled:
          category === setting.category && channel === setting.channel ? setting.isEnabled : isEnabled,
      })),
    })),
  };
}

/** The switches with the unsaved changes applied, so that a tap shows at once and a failed save reverts. */
export function useNotificationSettings() {
  const pendingSettings = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as NotificationSetting,
  });
  return useQuery({
    ...getNotificationSettingsOptions(),
    select: (settings) => pendingSettings.reduce(applySetting, settings),
  });
}

export function useSaveNotificationSetting() {
  const queryClient = useQueryClient();
  const { queryKey } = getNotificationSettingsOptions();
  return useMutation({
    mutationKey: MUTATION_KEY,
    meta: { skipsInvalidation: true },
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'notificationSettings' },
    mutationFn: (setting: NotificationSetting) => saveNotificationSetting({ body: setting }),
    async onSuccess(_response, setting) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (settings) => settings && applySetting(settings, setting));
    },
    onError: (error) => showErrorToast(error),
  });
}
