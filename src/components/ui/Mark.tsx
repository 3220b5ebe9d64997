import Svg, { Path } from 'react-native-svg';

import { MARK_PATH } from '../../theme/mark';
import { usePalette } from '../../theme/themeContext';

export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={usePalette().accentText} />
    </Svg>
  );
}
