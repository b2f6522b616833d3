export { PassageScreen as default } from '../../../features/plan/passage/passage-screen';
