export {
  StackLayout as default,
  TAB_STACK_SETTINGS as unstable_settings,
} from '../../../shell/stack-layout';
