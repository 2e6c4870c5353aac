export { InterfaceVehicleScreen as default } from '../../../../features/connection/InterfaceVehicleScreen';
