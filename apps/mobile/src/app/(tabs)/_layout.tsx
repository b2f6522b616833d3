import type { ReactNode } from 'react';

import { SeaFormProvider } from '../../features/predict/sea-form-context';
import { TabsLayout } from '../../shell/tabs-layout';

export default function TabsRoute(): ReactNode {
  return (
    <SeaFormProvider>
      <TabsLayout />
    </SeaFormProvider>
  );
}
