import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  Heading,
  Icon,
  RADII,
  Row,
  Text,
  Touchable,
  useIsDesktop,
} from '../ui';

/** Five labels must fit side by side on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.2;
const MAX_BADGE_COUNT = 9;

export interface TabDefinition {
  /** The route's file name within the tabs directory. */
  name: string;
  label: string;
  icon: LucideIcon;
  /** The number of items that wait for the user. */
  badgeCount?: number;
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  tab: { label, icon, badgeCount = 0 },
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const color = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={isDesktop ? [styles.sideTab, isSelected && styles.selectedSideTab] : styles.bottomTab}
    >
      <View>
        <Icon icon={icon} size={22} color={color} />
        {badgeCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <Text size="caption" bold color="onBrand" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        size={isDesktop ? 'body' : 'caption'}
        bold={isSelected}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TabBarProps {
  tabs: TabDefinition[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** A bar at the bottom on a phone, and a side bar on a desktop. */
export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={
        isDesktop
          ? [styles.sideBar, { paddingTop: insets.top, marginLeft: insets.left }]
          : [styles.bottomBar, { paddingBottom: insets.bottom }]
      }
    >
      {isDesktop && (
        <Row paddingHorizontal={12} paddingVertical={20}>
          <Icon icon={ChefHat} size={26} color="brand" />
          <Heading size="medium">Chef Hire</Heading>
        </Row>
      )}
      <View role="tablist" style={isDesktop ? styles.sideTabs : styles.bottomTabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  sideBar: {
    width: 224,
    paddingHorizontal: 12,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sideTabs: { gap: 4 },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 12,
    borderRadius: RADII.control,
  },
  selectedSideTab: { backgroundColor: colors.sunken },
  badge: {
    position: 'absolute',
    top: -8,
    end: -14,
    width: 24,
    height: 20,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
}));
