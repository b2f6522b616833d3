import type { Backup } from '@seasick/core/backup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter';
import { useDatabaseMutation } from '../../services/database-hooks';
import { Banner } from '../../ui/banner';
import { DetailRow } from '../../ui/detail-row';
import { Dialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { mergeUserData } from '../../data/merge-user-data';

/** Listed even when empty, so that a backup with no logbook is obvious. */
const LOGBOOK_COLLECTIONS = ['trips', 'logEntries'] as const;
const OTHER_COLLECTIONS = ['measurements', 'passages', 'predictions', 'recentSpots'] as const;
const SINGLETONS = ['boat', 'settings'] as const;

interface RestoreDialogProps {
  backup: Backup;
  onRestored: () => void;
  onCancel: () => void;
}

export function RestoreDialog({
  backup: { createdAt, data },
  onRestored,
  onCancel,
}: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { mutate, isPending, isError } = useDatabaseMutation('all', (database) =>
    mergeUserData(database, data),
  );
  const collections = [
    ...LOGBOOK_COLLECTIONS,
    ...OTHER_COLLECTIONS.filter((key) => data[key].length > 0),
  ];

  return (
    <Dialog
      title={t('backup.restore.title')}
      message={t('backup.restore.createdAt', {
        time: formatTime(Date.parse(createdAt), 'dateTime'),
      })}
      confirmLabel={t('backup.restore.button')}
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onRestored })}
      onCancel={onCancel}
    >
      <Column gap="xs">
        {collections.map((key) => (
          <DetailRow
            key={key}
            label={t(`backup.restore.contents.${key}`)}
            value={String(data[key].length)}
          />
        ))}
        {SINGLETONS.filter((key) => data[key] !== null).map((key) => (
          <DetailRow
            key={key}
            label={t(`backup.restore.contents.${key}`)}
            value={t('backup.restore.included')}
          />
        ))}
      </Column>
      <Text variant="caption" color="secondary">
        {t('backup.restore.mergeRule')}
      </Text>
      {isError && (
        <Banner
          tone="error"
          message={t('backup.restore.failed')}
          detail={t('common.saveFailed.detail')}
        />
      )}
    </Dialog>
  );
}
