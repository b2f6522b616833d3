export { MeasureScreen as default } from '../../features/measure/measure-screen';
