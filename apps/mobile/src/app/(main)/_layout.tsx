export { StackLayout as default } from '../../features/navigation/StackLayout';
