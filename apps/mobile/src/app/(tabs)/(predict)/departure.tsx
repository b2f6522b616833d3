export { DepartureScreen as default } from '../../../features/plan/departure/departure-screen';
