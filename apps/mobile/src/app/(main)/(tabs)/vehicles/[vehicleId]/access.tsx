export { VehicleAccessScreen as default } from '../../../../../features/sharing/access/VehicleAccessScreen';
