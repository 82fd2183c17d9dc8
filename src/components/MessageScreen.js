import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenBody from './ScreenBody';

/** A screen that shows only an optional `header` and an EmptyState. */
const MessageScreen = ({header, ...emptyStateProps}) => (
  <Screen>
    {header}
    <ScreenBody>
      <EmptyState {...emptyStateProps} />
    </ScreenBody>
  </Screen>
);

export default MessageScreen;
