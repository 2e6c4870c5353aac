export { OwnDriveScreen as default } from '../../../../features/driveActions/OwnDriveScreen';
