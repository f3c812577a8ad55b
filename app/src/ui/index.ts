export { mix } from 'color2k';
export { Avatar } from './avatar';
export { Badge } from './badge';
export { Banner } from './banner';
export { type Action, Button } from './button';
export { Card, useInCard } from './card';
export { CenteredPage } from './centered-page';
export { Chip, ChipRow, Chips } from './chips';
export type { Option } from './choice';
export { ChoiceRows } from './choice-rows';
export { type Colors, readableOn, tintOf, type Tone } from './colors';
export { Confirm, ConfirmBody } from './confirm';
export { Divider } from './divider';
export { EmptyState } from './empty-state';
export { SearchField, TextField } from './fields';
export { Icon, IconDisc, type IconShape } from './icon';
export { IconButton } from './icon-button';
export { Inline, Stack } from './layout';
export { ListScreen } from './list-screen';
export { type ImageView, Picture, PictureSource } from './picture';
export { ProgressBar } from './progress-bar';
export { Row } from './row';
export { Screen } from './screen';
export { type Frame, ScreenFrame } from './screen-frame';
export { Section } from './section';
export { Segments } from './segments';
export { Sheet, SheetPanel } from './sheet';
export { Skeleton } from './skeleton';
export { LiveText, Status, useAnnounce } from './status';
export { SwitchRow } from './switch-row';
export { Tappable } from './tappable';
export { Text } from './text';
export {
  COLUMN_WIDTH,
  radius,
  space,
  ThemeProvider,
  TOUCH_TARGET,
  useColors,
  useIsWide,
  useTheme,
} from './theme';
export { toast, Toasts } from './toast';
