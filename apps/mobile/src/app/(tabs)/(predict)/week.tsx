export { WeekScreen as default } from '../../../features/plan/spot/week-screen';
