export { TripsScreen as default } from '../../../features/logbook/trips/trips-screen';
