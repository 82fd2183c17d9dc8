import {useDimensions} from '../theme';

/**
 * `isNarrow`: at the learner's text size, two columns of text do not fit.
 * `isShort`: decorative artwork must shrink to keep the controls in view.
 */
export const useLayout = () => {
  const {width, height, fontScale} = useDimensions();
  return {isNarrow: width / fontScale < 290, isShort: height / fontScale < 700};
};
