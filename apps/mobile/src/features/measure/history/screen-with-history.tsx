import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { deleteMeasurement } from '../../../data/measurement-repository';
import { useMeasurements } from '../../../services/use-measurements';
import { DeleteDialog } from '../../../ui/delete-dialog';
import { Column } from '../../../ui/layout';
import { QueryState } from '../../../ui/query-state';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../ui/screen';
import { Heading, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { HistoryRow } from './history-row';

interface ScreenWithHistoryProps {
  footer: ReactNode;
  /** Shown above the saved measurements, and scrolls with them. */
  children: ReactNode;
}

export function ScreenWithHistory({ footer, children }: ScreenWithHistoryProps): ReactNode {
  const { t } = useTranslation();
  const query = useMeasurements();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  return (
    <Screen title={t('common.tabs.measure')} layout="fill" footer={footer}>
      <FlatList
        tabIndex={0}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        data={query.data}
        renderItem={({ item }) => <HistoryRow measurement={item} onDelete={setIdToDelete} />}
        ListHeaderComponent={
          <Column gap="m">
            {children}
            <Heading style={styles.heading}>{t('measure.history.title')}</Heading>
          </Column>
        }
        ListEmptyComponent={
          query.isSuccess ? (
            <Text color="secondary">{t('measure.history.empty')}</Text>
          ) : (
            <QueryState query={query} />
          )
        }
      />
      {idToDelete !== null && (
        <DeleteDialog
          title={t('measure.history.deleteTitle')}
          message={t('measure.history.deleteMessage')}
          deleteRecord={(database) => deleteMeasurement(database, idToDelete)}
          scopes={['measurements', 'logbook']}
          onDeleted={() => setIdToDelete(null)}
          onCancel={() => setIdToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.s } });
