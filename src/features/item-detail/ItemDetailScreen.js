import {AudioPanel} from '../../components/audio-panel';
import FavoriteButton from '../../components/FavoriteButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {getSpokenForm} from '../../domain/spokenForm';
import ItemContent from './ItemContent';
import Pager from './Pager';
import SwipeArea from './SwipeArea';
import {useFormSwitch} from './useFormSwitch';
import {useItemSequence} from './useItemSequence';

const ItemDetailScreen = ({route}) => {
  const {item, title, direction, onPrevious, onNext} = useItemSequence(
    route.params,
  );
  const {isFeminine, switchForm} = useFormSwitch(item);
  const form = getSpokenForm(item, isFeminine);

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={title} trailing={<FavoriteButton item={item} />} />
      <SwipeArea
        key={item.id}
        direction={direction}
        onPrevious={onPrevious}
        onNext={onNext}>
        <ItemContent
          item={item}
          form={form}
          isFeminine={isFeminine}
          onSwitchForm={switchForm}
        />
      </SwipeArea>
      <Pager onPrevious={onPrevious} onNext={onNext} />
      <AudioPanel item={item} form={form} />
    </Screen>
  );
};

export default ItemDetailScreen;
