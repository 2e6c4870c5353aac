export { InterfaceVehicleScreen as default } from '../../../../features/interfaceSettings/InterfaceVehicleScreen';
