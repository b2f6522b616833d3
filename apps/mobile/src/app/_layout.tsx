import type { ReactNode } from 'react';

import { SeaFormProvider } from '../features/predict/sea-form-context';
import { RootLayout } from '../shell/root-layout';

export { CrashScreen as ErrorBoundary } from '../shell/crash-screen';

// A link into a full-screen route opens with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute(): ReactNode {
  return (
    <SeaFormProvider>
      <RootLayout />
    </SeaFormProvider>
  );
}
