import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, useRouteParams } from '../../../services/navigation';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { usePassage } from '../passage/use-passage';
import { RouteEditor } from './route-editor';

/** Edits the passage `id`, or draws a new one. */
export function RouteEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useRouteParams<{ id?: string }>();
  const query = usePassage(id);
  if (id === '' || query.data) return <RouteEditor passage={query.data ?? null} />;
  return (
    <Screen title={t('passage.editor.title')} onBack={() => goBack('/passages')}>
      <QueryState query={query} />
    </Screen>
  );
}
