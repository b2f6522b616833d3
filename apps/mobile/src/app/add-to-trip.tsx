export { AddToTripScreen as default } from '../features/logbook/trips/add-to-trip-screen';
