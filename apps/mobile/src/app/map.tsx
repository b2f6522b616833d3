export { MapScreen as default } from '../features/predict/spot/map-screen';
