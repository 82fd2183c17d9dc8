import AppText from './AppText';
import ProgressBar from './ProgressBar';
import ScreenHeader from './ScreenHeader';

/** The header of a session that is at the zero-based `index` of `count` steps. */
const ProgressHeader = ({index, count}) => (
  <ScreenHeader
    isModal
    trailing={
      <AppText isCompact variant="calloutBold" color="textSecondary">
        {index + 1} / {count}
      </AppText>
    }>
    <ProgressBar label="Progress" fraction={(index + 1) / count} />
  </ScreenHeader>
);

export default ProgressHeader;
