import {useOpenRoute} from '../hooks/useAccess';
import Button from './Button';
import ScreenFooter from './ScreenFooter';

const PracticeFooter = ({categoryId}) => {
  const openRoute = useOpenRoute();

  return (
    <ScreenFooter>
      <Button
        icon="extension-puzzle"
        label="Practice"
        onPress={() => openRoute('Practice', {categoryId})}
      />
    </ScreenFooter>
  );
};

export default PracticeFooter;
