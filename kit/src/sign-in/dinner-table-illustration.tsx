import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
import { createThemedStyles, RADII, useColors, useIsDesktop } from '../ui';

/** Food keeps its colours in both themes. */
const FOOD_COLORS = {
  tomato: '#D2502A',
  broth: '#E08F3C',
  noodle: '#F8DC94',
  yolk: '#F2A922',
  cream: '#FFF8EA',
  darkLeaf: '#3E7D45',
  lightLeaf: '#8DB861',
  wood: '#8A5A38',
};

/** Leaves room for the form on a short screen. */
const WINDOW_HEIGHT_SHARES = { phone: 0.28, desktop: 0.42 };

const LEAF_PATH = 'M0 0C-16-10-14-32 0-42C14-32 16-10 0 0Z';
const DUMPLING_PATH = 'M-17-17C-15-40 15-40 17-17C8-12-8-12-17-17ZM-7-32l2 8M0-34v9M7-32l-2 8';
const NOODLE_PATH =
  'M-14 8a5 5 0 0 1 10 0a11 11 0 0 1-22 0a17 17 0 0 1 34 0a23 23 0 0 1-46 0a29 29 0 0 1 58 0a35 35 0 0 1-70 0';

function Plate({ transform, children }: { transform: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Circle cx={3} cy={5} r={84} fill={colors.scrim} opacity={0.16} />
      <Circle r={84} fill={FOOD_COLORS.cream} />
      <Circle r={77} fill="none" stroke={FOOD_COLORS.tomato} strokeWidth={1.5} />
      {children}
    </G>
  );
}

/** Repeats `children` at equal angles around the origin. */
function RadialPattern({ count, children }: { count: number; children: ReactNode }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <G key={index} transform={`rotate(${(360 / count) * index})`}>
      {children}
    </G>
  ));
}

function NoodleSoup(): ReactNode {
  return (
    <>
      <Circle r={66} fill={FOOD_COLORS.broth} />
      <Path
        d={NOODLE_PATH}
        fill="none"
        stroke={FOOD_COLORS.noodle}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d={LEAF_PATH} transform="translate(-2 -22) rotate(-48)" fill={FOOD_COLORS.darkLeaf} />
      <Path d={LEAF_PATH} transform="translate(-2 -20) rotate(-4)" fill={FOOD_COLORS.lightLeaf} />
      <Ellipse rx={18} ry={24} transform="translate(31 -20) rotate(32)" fill={FOOD_COLORS.cream} />
      <Circle cx={29} cy={-17} r={11} fill={FOOD_COLORS.yolk} />
      <G fill="none" stroke={FOOD_COLORS.tomato} strokeWidth={4}>
        <Circle cx={44} cy={22} r={6} />
        <Circle cx={29} cy={40} r={6} />
      </G>
      <Path
        d="M46 96L112-70M60 98L116-62"
        stroke={FOOD_COLORS.wood}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </>
  );
}

function Salad(): ReactNode {
  return (
    <RadialPattern count={7}>
      <Path d={LEAF_PATH} transform="translate(6 -6) scale(1.5)" fill={FOOD_COLORS.darkLeaf} />
      <Path d={LEAF_PATH} transform="translate(-8 -12) rotate(-30)" fill={FOOD_COLORS.lightLeaf} />
      <Circle cx={-26} cy={-16} r={9} fill={FOOD_COLORS.tomato} />
    </RadialPattern>
  );
}

function Dumplings(): ReactNode {
  return (
    <>
      <RadialPattern count={5}>
        <Path
          d={DUMPLING_PATH}
          transform="translate(0 -14) scale(1.5)"
          fill={FOOD_COLORS.noodle}
          stroke={FOOD_COLORS.broth}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </RadialPattern>
      <Circle r={20} fill={FOOD_COLORS.wood} />
    </>
  );
}

function Citrus({ transform, color }: { transform: string; color: string }): ReactNode {
  return (
    <G transform={transform}>
      <Circle r={20} fill={FOOD_COLORS.cream} stroke={color} strokeWidth={4} />
      <RadialPattern count={8}>
        <Path d="M0-3L-5-15Q0-17 5-15Z" fill={color} />
      </RadialPattern>
    </G>
  );
}

export function DinnerTableIllustration(): ReactNode {
  const styles = useStyles();
  const heightShare = WINDOW_HEIGHT_SHARES[useIsDesktop() ? 'desktop' : 'phone'];
  const height = useWindowDimensions().height * heightShare;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Plate transform="translate(34 46) scale(0.72)">
          <Salad />
        </Plate>
        <Plate transform="translate(330 196) scale(0.72)">
          <Dumplings />
        </Plate>
        <Plate transform="translate(172 122)">
          <NoodleSoup />
        </Plate>
        <Citrus transform="translate(44 190)" color={FOOD_COLORS.yolk} />
        <Citrus transform="translate(82 216) scale(0.7)" color={FOOD_COLORS.lightLeaf} />
        <Path d={LEAF_PATH} transform="translate(330 70) rotate(-24)" fill={FOOD_COLORS.darkLeaf} />
        <Path
          d={LEAF_PATH}
          transform="translate(330 70) rotate(36) scale(0.7)"
          fill={FOOD_COLORS.lightLeaf}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.brandFill,
  },
}));
