import { renderApp } from './render-app';

const mockOnModuleLoad = jest.fn();
jest.mock('../../apps/mobile/src/map/map-view', () => mockOnModuleLoad('map-view'));
jest.mock('@mapbox/vector-tile', () => mockOnModuleLoad('@mapbox/vector-tile'));
jest.mock('react-native-reanimated', () => mockOnModuleLoad('react-native-reanimated'));
jest.mock('react-native-gesture-handler', () => mockOnModuleLoad('react-native-gesture-handler'));

test('start-up evaluates neither the map nor its libraries', async () => {
  await renderApp();
  expect(mockOnModuleLoad).not.toHaveBeenCalled();
});

test('start-up does not open the map database', async () => {
  const { openMapDatabase } = await renderApp({ openMapDatabase: jest.fn() });
  expect(openMapDatabase).not.toHaveBeenCalled();
});
