export { PassagesScreen as default } from '../../../features/plan/passage/passages-screen';
