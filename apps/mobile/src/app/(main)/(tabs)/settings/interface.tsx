export { InterfaceScreen as default } from '../../../../features/connection/InterfaceScreen';
