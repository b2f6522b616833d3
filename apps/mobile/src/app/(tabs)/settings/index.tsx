import type { ReactNode } from 'react';

import { DataSection } from '../../../features/backup/data-section';
import { GuideFontSetting } from '../../../features/guide/font/guide-font-setting';
import { useSeaForm } from '../../../features/predict/sea-form-context';
import { SettingsScreen } from '../../../features/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  const [, dispatch] = useSeaForm();
  return (
    <SettingsScreen>
      <GuideFontSetting />
      <DataSection onDataDeleted={() => dispatch({ type: 'reset' })} />
    </SettingsScreen>
  );
}
