import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/card';
import { ButtonRow, Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BackUpButton } from './back-up-button';
import { DeleteAllButton } from './delete-all-button';
import { type Outcome, OutcomeBanner } from './outcome-banner';
import { RestoreButton } from './restore-button';
import { useResetOtherTabs } from './use-reset-other-tabs';

/** `onDataDeleted` clears the state that is held outside the database and the screens. */
export function DataSection({ onDataDeleted }: { onDataDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const resetOtherTabs = useResetOtherTabs();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function resetApp(): void {
    setOutcome({ kind: 'deleted' });
    resetOtherTabs();
    onDataDeleted();
  }

  return (
    <Card title={t('backup.title')}>
      <Text variant="caption" color="secondary">
        {t('backup.explanation')}
      </Text>
      {/* Above the buttons, it appears where the user has just tapped and is never off screen. */}
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ButtonRow>
        <BackUpButton onOutcome={setOutcome} />
        <RestoreButton onOutcome={setOutcome} />
      </ButtonRow>
      <Divider />
      <DeleteAllButton onDeleted={resetApp} />
    </Card>
  );
}
