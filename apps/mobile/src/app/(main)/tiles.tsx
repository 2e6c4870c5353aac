export { TileEditorScreen as default } from '../../features/dashboard/tileEditor/TileEditorScreen';
