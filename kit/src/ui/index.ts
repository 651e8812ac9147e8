export { Badge } from './content/badge';
export { Card } from './content/card';
export { ListGroup, ListRow } from './content/list-row';
export { Avatar, Photo, type AvatarProps, type PhotoProps } from './content/photo';
export { PriceLines } from './content/price-lines';
export { Rating, Stars } from './content/rating';
export { TitleBlock } from './content/title-block';
export { Button, type ButtonProps } from './controls/button';
export { Chip, ChipRow } from './controls/chip';
export { ChipGroup, MultiChipGroup } from './controls/chip-groups';
export { Field, FieldError, type FieldProps } from './controls/field';
export { IconButton } from './controls/icon-button';
export { MonthCalendar } from './controls/month-calendar';
export { createOptions, type Option, type OptionValue } from './controls/option';
export { StarInput } from './controls/star-input';
export { Stepper, StepperRow } from './controls/stepper';
export { SegmentedControl, Tabs } from './controls/tabs';
export { SearchField, TextField, type TextFieldProps } from './controls/text-field';
export { TextLink } from './controls/text-link';
export { Checkbox, RadioRow, SwitchRow } from './controls/toggles';
export { Touchable } from './controls/touchable';
export { announceMessage, clearAnnouncement } from './feedback/announce-message';
export { EmptyState, ErrorState } from './feedback/empty-state';
export { LiveRegion } from './feedback/live-region';
export { ErrorNotice, Notice } from './feedback/notice';
export { Skeleton, SkeletonCards, SkeletonGrid, Spinner } from './feedback/skeleton';
export { useAnnouncement } from './feedback/use-announcement';
export { Icon } from './icon';
export { Columns, Divider, Row, Section, Stack } from './layout';
export { useConfirm } from './overlays/confirm-dialog';
export { OverlayHost, useFrozenWhileSheetOpen } from './overlays/overlay-host';
export { Sheet } from './overlays/sheet';
export { showErrorToast, showToast } from './overlays/toast';
export { List, type ListProps, type ListRef } from './screen/list';
export { ActionBar, Screen, type ScreenProps } from './screen/screen';
export { navigateBack } from './screen/screen-header';
export { TabPanel } from './screen/tab-panel';
export { IsLaidOutContext } from './screen/use-is-laid-out';
export { Heading, Text } from './text';
export {
  createThemedStyles,
  HeadingFontContext,
  IsDarkThemeContext,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_PADDING,
  useColors,
  useIsDesktop,
  type Tone,
} from './theme';
