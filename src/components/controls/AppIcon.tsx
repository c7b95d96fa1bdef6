import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListRestart from 'lucide-react-native/icons/list-restart';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { DirectionContext } from '../appContext';

const ICONS = {
  account: User,
  add: Plus,
  alert: TriangleAlert,
  back: ArrowLeft,
  backup: Archive,
  camera: Camera,
  check: Check,
  chevron: ChevronRight,
  close: X,
  collapseAll: ChevronsDownUp,
  copy: Copy,
  delete: Trash2,
  deleteAccount: UserX,
  download: CloudDownload,
  expandAll: ChevronsUpDown,
  hide: EyeOff,
  history: History,
  import: Download,
  indent: ListIndentIncrease,
  link: ExternalLink,
  missingImage: ImageOff,
  more: EllipsisVertical,
  move: FolderInput,
  offline: CloudOff,
  outdent: ListIndentDecrease,
  pin: Pin,
  redo: Redo2,
  reset: ListRestart,
  restore: RotateCcw,
  retry: RotateCw,
  search: Search,
  settings: Settings,
  share: Share,
  show: Eye,
  signIn: LogIn,
  signOut: LogOut,
  sync: RefreshCw,
  undo: Undo2,
  unpin: PinOff,
  zoom: ZoomIn,
};

export type AppIconName = keyof typeof ICONS;

/** The icons that point along the reading direction. */
const DIRECTIONAL_ICONS = new Set<AppIconName>([
  'back',
  'chevron',
  'indent',
  'move',
  'outdent',
  'redo',
  'reset',
  'signIn',
  'signOut',
  'undo',
]);

interface AppIconProps {
  name: AppIconName;
  color?: ColorName;
  size?: number;
}

export default function AppIcon({
  name,
  color = 'onSurface',
  size = 24,
}: AppIconProps): ReactElement {
  const palette = usePalette();
  const isMirrored =
    use(DirectionContext) === 'rtl' && DIRECTIONAL_ICONS.has(name);
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <LucideIcon color={palette[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
