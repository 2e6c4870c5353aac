export { TileEditorScreen as default } from '../../features/dashboard/TileEditorScreen';
