export { NewVehicleScreen as default } from '../../../../features/vehicles/NewVehicleScreen';
