import Svg, {Line} from 'react-native-svg';
import {MAX_PEAK, PEAK_COUNT} from '../domain/peaks';
import {useColors} from '../theme';

const BAR_WIDTH = 3.5;

/** Draws up to PEAK_COUNT `peaks`. Bars from index `playedCount` on are faded. */
const Waveform = ({peaks, color, playedCount = PEAK_COUNT, height = 38}) => {
  const colors = useColors();

  return (
    <Svg aria-hidden width="100%" height={height}>
      {peaks.map((peak, index) => {
        const x = `${((index + 0.5) / PEAK_COUNT) * 100}%`;
        const amplitude = Math.max(
          0.5,
          ((peak / MAX_PEAK) * (height - BAR_WIDTH)) / 2,
        );
        return (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={height / 2 - amplitude}
            y2={height / 2 + amplitude}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeOpacity={index < playedCount ? 1 : 0.3}
            strokeWidth={BAR_WIDTH}
          />
        );
      })}
    </Svg>
  );
};

export default Waveform;
