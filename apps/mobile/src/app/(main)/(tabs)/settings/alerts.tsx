export { AlertSettingsScreen as default } from '../../../../features/alerts/settings/AlertSettingsScreen';
