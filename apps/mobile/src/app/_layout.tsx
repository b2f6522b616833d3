export { CrashScreen as ErrorBoundary } from '../shell/crash-screen';
export { RootLayout as default } from '../shell/root-layout';

// A link into a full-screen route opens with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
