import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { mix, useTheme } from '../../ui';

const SUN_COLOR = '#F6C453';

/** A generic campus in tints of the brand colour. It scales down to fit its parent. */
export const CampusSkyline = memo(function CampusSkyline(): ReactNode {
  const { colors, dark } = useTheme();
  const getTint = (weight: number): string => mix(colors.page, colors.brand, dark ? weight * 0.6 : weight);
  const windowColor = dark ? SUN_COLOR : colors.card;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 184 80" preserveAspectRatio="xMaxYMax meet">
        {dark ? (
          <Path d="M156 8a9 9 0 1 0 9 12 8 8 0 0 1-9-12z" fill={SUN_COLOR} />
        ) : (
          <Circle cx={150} cy={28} r={13} fill={SUN_COLOR} />
        )}
        {/* The distant halls. */}
        <Path d="M20 80V52l15-12 15 12v-6h14v34zm104 0V38l10-7h22l10 7v42z" fill={getTint(0.14)} />
        {/* The main hall and its tower, then their roofs. */}
        <Path d="M52 80V54h84v26z" fill={getTint(0.3)} />
        <Path d="M83 80V23h22v57z" fill={getTint(0.46)} />
        <Path
          d="m80 24 14-22 14 22zM48 55l8-11h27v11zm57-11h27l8 11h-35zM89 80V69a5 5 0 0 1 10 0v11z"
          fill={getTint(0.85)}
        />
        {/* The windows and the clock. */}
        <Path
          d="M59 62h5v10h-5zm12 0h5v10h-5zm41 0h5v10h-5zm12 0h5v10h-5zM92 48h4v9h-4z"
          fill={windowColor}
        />
        <Circle cx={94} cy={35} r={6.5} fill={windowColor} />
        <Path d="M94 31v4h3" fill="none" stroke={getTint(0.85)} strokeWidth={1.4} strokeLinecap="round" />
        {/* The trees. */}
        <Circle cx={11} cy={66} r={8} fill={getTint(0.3)} />
        <Circle cx={35} cy={63} r={11} fill={getTint(0.46)} />
        <Circle cx={174} cy={66} r={8} fill={getTint(0.3)} />
        <Circle cx={155} cy={61} r={12} fill={getTint(0.46)} />
        <Path
          d="M11 80V68m24 12V65m120 15V63m19 17V68"
          stroke={getTint(0.85)}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
