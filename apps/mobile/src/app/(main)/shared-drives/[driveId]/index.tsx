export { SharedDriveScreen as default } from '../../../../features/sharing/sharedWithMe/SharedDriveScreen';
