export { InterfaceScreen as default } from '../../../../features/interfaceSettings/InterfaceScreen';
