import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { lightColors } from '../constants/colors';

/** The native launch screens draw the 108-unit canvas at 288 points. This is its central half. */
const SIZE = 144;

/** assets/icon/mark.svg, at the scale of the native launch screens. */
export function LaunchMark() {
  return (
    <View accessible role="img" aria-label="Tabaway">
      <Svg width={SIZE} height={SIZE} viewBox="27 27 54 54">
        <G transform="rotate(-7 54 54)">
          <Path
            d="M37.5 32.5l5.5 3.4 5.5-3.4 5.5 3.4 5.5-3.4 5.5 3.4 5.5-3.4v43l-5.5-3.4-5.5 3.4-5.5-3.4-5.5 3.4-5.5-3.4-5.5 3.4z"
            fill={lightColors.highlight}
            stroke={lightColors.highlight}
            strokeWidth={2.4}
            strokeLinejoin="round"
          />
          <Path
            d="M44 45h12.5M62 45h2M44 54h8M62 54h2M44 63h10.5M62 63h2"
            stroke={lightColors.header}
            strokeWidth={3.4}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
