export { SafetyNoticeScreen as default } from '../features/safety/SafetyNoticeScreen';
