import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '../../data/trip-repository';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ProgressBar } from '../../ui/progress-bar';
import { SPACE, useTheme } from '../../ui/theme';
import { useTripExport } from './use-trip-export';

export function ExportButton({ trip }: { trip: TripSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate, isPending, progress } = useTripExport(trip);
  const [isErrorShown, setIsErrorShown] = useState(false);

  // The dialog stays open during a retry: iOS cannot present a share sheet from a closing modal.
  function startExport(): void {
    mutate(undefined, { onSettled: (_, error) => setIsErrorShown(error !== null) });
  }

  return (
    <View>
      <Button label={t('export.button')} icon={Share} isBusy={isPending} onPress={startExport} />
      {progress !== null && (
        <View
          style={[StyleSheet.absoluteFill, styles.progress, { backgroundColor: colors.background }]}
        >
          <ProgressBar label={t('export.progress')} fraction={progress} />
        </View>
      )}
      {isErrorShown && (
        <Dialog
          title={t('export.failed')}
          message={t('common.saveFailed.detail')}
          confirmLabel={t('common.retry')}
          isBusy={isPending}
          onConfirm={startExport}
          onCancel={() => setIsErrorShown(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', paddingHorizontal: SPACE.xs },
});
