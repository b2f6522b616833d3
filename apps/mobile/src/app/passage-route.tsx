export { RouteEditorScreen as default } from '../features/plan/route-editor/route-editor-screen';
