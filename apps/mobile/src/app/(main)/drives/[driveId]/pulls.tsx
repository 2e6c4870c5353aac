export { ComparePullsScreen as default } from '../../../../features/drives/pulls/ComparePullsScreen';
