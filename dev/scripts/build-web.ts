import { exportBrowserBuild } from './expo-cli';

console.log('Building the app for the browser…');
console.log(`Built ${exportBrowserBuild()}`);
