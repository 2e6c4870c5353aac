export { ConnectScreen as default } from '../../features/pairing/ConnectScreen';
