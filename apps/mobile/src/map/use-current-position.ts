import type { Position } from '@seasick/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/services';

export interface PositionFailure {
  message: string;
  /** What the user can do about it. */
  detail: string;
  openSettings?: () => void;
}

interface CurrentPosition {
  /** `onFix` is not called after unmounting, `cancelRequest` or a newer request. */
  requestPosition: (onFix: (position: Position) => void) => void;
  /** Also clears `failure`. */
  cancelRequest: () => void;
  isPending: boolean;
  /** Translated; `LocationFailureBanner` shows it. */
  failure: PositionFailure | null;
}

export function useCurrentPosition(): CurrentPosition {
  const { t } = useTranslation();
  const { locationSource } = useServices();
  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: () => locationSource.getCurrentPosition(),
  });
  const reason = data?.ok === false ? data.failure : null;
  const isPermissionFailure = reason === 'denied' || reason === 'approximate';

  return {
    requestPosition: (onFix) =>
      mutate(undefined, {
        onSuccess: (result) => {
          if (result.ok) onFix(result.position);
        },
      }),
    cancelRequest: reset,
    isPending,
    failure: reason && {
      message: t(`map.location.${reason}.title`),
      detail: t(`map.location.${reason}.detail`),
      openSettings: isPermissionFailure ? locationSource.openSettings : undefined,
    },
  };
}
