export { SavedForecastsScreen as default } from '../../../features/plan/spot/saved-forecasts-screen';
