export { SharedHistoryScreen as default } from '../../../../../features/sharing/sharedWithMe/SharedHistoryScreen';
