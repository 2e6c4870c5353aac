export { SharedVehiclesScreen as default } from '../../../../../features/sharing/sharedWithMe/SharedVehiclesScreen';
