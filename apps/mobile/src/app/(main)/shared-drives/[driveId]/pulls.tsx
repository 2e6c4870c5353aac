export { SharedPullsScreen as default } from '../../../../features/sharing/sharedWithMe/SharedPullsScreen';
