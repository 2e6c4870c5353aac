export { VehicleScreen as default } from '../../../../../features/vehicles/VehicleScreen';
