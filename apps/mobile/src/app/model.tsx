export { ModelScreen as default } from '../features/predict/model-screen';
