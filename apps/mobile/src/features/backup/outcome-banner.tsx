import type { BackupError } from '@seasick/core/backup';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';

type Failure =
  | BackupError
  | { kind: 'unreadable' }
  | { kind: 'backupFailed' }
  | { kind: 'backupTooLarge'; maxSizeMb: number };

/** How the latest Back up, Restore or Delete all data ended. */
export type Outcome = Failure | { kind: 'restored' } | { kind: 'deleted' };

export interface OutcomeProps {
  /** Null clears the previous outcome. */
  onOutcome: (outcome: Outcome | null) => void;
}

export function OutcomeBanner({ outcome }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  if (outcome.kind === 'restored')
    return <Banner tone="success" message={t('backup.restore.done')} />;
  if (outcome.kind === 'deleted')
    return <Banner tone="success" message={t('backup.deleteAll.done')} />;
  return <Banner tone="error" {...describeFailure(t, outcome)} />;
}

function describeFailure(t: TFunction, failure: Failure): { message: string; detail: string } {
  switch (failure.kind) {
    case 'backupFailed':
      return { message: t('backup.backUp.failed'), detail: t('common.saveFailed.detail') };
    case 'backupTooLarge':
      return {
        message: t('backup.backUp.failed'),
        detail: t('backup.backUp.tooLarge', { maxSizeMb: failure.maxSizeMb }),
      };
    case 'tooLarge':
      return {
        message: t('backup.errors.tooLarge.title'),
        detail: t('backup.errors.tooLarge.detail', { maxSizeMb: failure.maxSizeMb }),
      };
    case 'damaged':
      return {
        message: t('backup.errors.damaged.title'),
        detail: failure.path
          ? t('backup.errors.damaged.detailWithPath', { path: failure.path })
          : t('backup.errors.damaged.detail'),
      };
    default:
      return {
        message: t(`backup.errors.${failure.kind}.title`),
        detail: t(`backup.errors.${failure.kind}.detail`),
      };
  }
}
